export type ColorScheme = 'light' | 'dark';

const lightColors = {
  canvas: '#F5F4EF',
  card: '#FFFFFF',
  field: '#EBEAE3',
  border: '#E1E0D8',
  foreground: '#14201A',
  muted: '#566159',
  primary: '#14513C',
  onPrimary: '#FFFFFF',
  highlight: '#D7F26B',
  onHighlight: '#14201A',
  success: '#17633C',
  successTint: '#E1F1E5',
  warning: '#7A4A00',
  warningTint: '#FCF0D5',
  danger: '#B42318',
  dangerTint: '#FDECEA',
  run: '#C2410C',
  trail: '#92560F',
  walk: '#27753A',
  bike: '#1864AB',
  mountainBike: '#0B7285',
  skate: '#862E9C',
  other: '#475569',
};

export type ColorToken = keyof typeof lightColors;
export type Colors = Record<ColorToken, string>;

const darkColors: Colors = {
  canvas: '#0E1512',
  card: '#18211D',
  field: '#232E29',
  border: '#2B3731',
  foreground: '#F1F4F0',
  muted: '#A3B0A8',
  primary: '#D7F26B',
  onPrimary: '#14201A',
  highlight: '#D7F26B',
  onHighlight: '#14201A',
  success: '#86DBA5',
  successTint: '#15321F',
  warning: '#F5C66B',
  warningTint: '#382A0E',
  danger: '#FF9B8F',
  dangerTint: '#3A1A17',
  run: '#FF9F6B',
  trail: '#E5B56F',
  walk: '#86DBA5',
  bike: '#84BEF7',
  mountainBike: '#6AD2E2',
  skate: '#DCA1F0',
  other: '#B6C2D1',
};

export const COLORS: Record<ColorScheme, Colors> = {light: lightColors, dark: darkColors};
