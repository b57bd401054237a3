import {useContext} from 'react';
import type {ColorScheme} from '@/theme/colors';
import {ColorSchemeContext} from '@/theme/ColorSchemeContext';

export function useColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}
