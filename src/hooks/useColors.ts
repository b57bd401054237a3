import {COLORS, type Colors} from '@/theme/colors';
import {useColorScheme} from './useColorScheme';

export function useColors(): Colors {
  return COLORS[useColorScheme()];
}
