import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type {ReactElement} from 'react';
import {useColors} from '@/hooks/useColors';
import type {ColorToken} from '@/theme/colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the surrounding text or control carries the accessible name. */
export function Icon({name, size = 22, color = 'foreground'}: IconProps): ReactElement {
  const colors = useColors();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
