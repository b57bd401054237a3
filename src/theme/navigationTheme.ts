import type {Theme} from '@react-navigation/native';
import {COLORS, type ColorScheme} from './colors';
import {FONT_FAMILIES} from './fontFamilies';

function createNavigationTheme(scheme: ColorScheme): Theme {
  const colors = COLORS[scheme];
  return {
    dark: scheme === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.canvas,
      card: colors.canvas,
      text: colors.foreground,
      border: colors.border,
      notification: colors.run,
    },
    // The family carries the weight: any other fontWeight makes Android use the system font.
    fonts: {
      regular: {fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal'},
      medium: {fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal'},
      bold: {fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal'},
      heavy: {fontFamily: FONT_FAMILIES.extrabold, fontWeight: 'normal'},
    },
  };
}

export const NAVIGATION_THEMES: Record<ColorScheme, Theme> = {
  light: createNavigationTheme('light'),
  dark: createNavigationTheme('dark'),
};
