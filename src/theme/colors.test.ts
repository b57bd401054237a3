import {getColorChannels} from './colorChannels';
import {COLORS, type ColorToken} from './colors';

const SPORT_COLORS: ColorToken[] = [
  'run',
  'trail',
  'walk',
  'bike',
  'mountainBike',
  'skate',
  'other',
];

const TEXT_PAIRS: [ColorToken, ColorToken][] = [
  ['foreground', 'canvas'],
  ['muted', 'canvas'],
  ['muted', 'card'],
  ['muted', 'field'],
  ['onPrimary', 'primary'],
  ['onHighlight', 'highlight'],
  ['success', 'successTint'],
  ['warning', 'warningTint'],
  ['danger', 'dangerTint'],
  ['danger', 'field'],
  ['card', 'danger'],
  ...SPORT_COLORS.map((color): [ColorToken, ColorToken] => [color, 'card']),
];

function getLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = getColorChannels(hexColor)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors: [string, string]): number {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))('%s scheme', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast ratio of at least 4.5', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
