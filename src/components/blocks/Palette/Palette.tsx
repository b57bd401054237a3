import {kebabCase, mapValues} from 'es-toolkit';
import {vars} from 'nativewind';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {getColorChannels} from '@/theme/colorChannels';
import {COLORS, type ColorScheme} from '@/theme/colors';
import {ColorSchemeContext} from '@/theme/ColorSchemeContext';

const VARIABLES = mapValues(COLORS, (colors) =>
  vars(
    Object.fromEntries(
      Object.entries(colors).map(([token, color]) => [
        `--color-${kebabCase(token)}`,
        getColorChannels(color).join(' '),
      ]),
    ),
  ),
);

interface PaletteProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Fills its parent, and resolves the colour classes and `useColors` of its subtree to `scheme`. */
export function Palette({scheme, children}: PaletteProps): ReactElement {
  return (
    <ColorSchemeContext value={scheme}>
      <View className="flex-1 bg-canvas" style={VARIABLES[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
