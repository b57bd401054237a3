import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import {SPORT_IDS} from '@sillage/domain/sports/sports';

import {MARKER_PIXEL_RATIO} from '@/adapters/map/mapConstants';
import {MAP_PALETTES} from '@/adapters/map/mapPalette';
import {COLORS, type ColorScheme} from '@/theme/colors';
import {getSportAppearance} from '@/theme/sportAppearance';

import {writePng} from './writePng';

const ICON_FONT_FILE =
  require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf');
const COLOR_SCHEMES: ColorScheme[] = ['light', 'dark'];
const PIN_SIZE = 46;
const COUNT_MARKER_SIZE = 50;

function drawPin(sport: string, colorScheme: ColorScheme): string {
  const {icon, color} = getSportAppearance(sport);
  const colors = COLORS[colorScheme];
  return `<filter id="blur" x="-50%" y="-50%" width="200%" height="200%">
      <feGaussianBlur stdDeviation="1.4"/>
    </filter>
    <circle cy="1.2" r="18.5" opacity="0.3" filter="url(#blur)"/>
    <circle r="19" fill="${MAP_PALETTES[colorScheme].markerOutline}"/>
    <circle r="16.8" fill="${colors[color]}"/>
    <text y="7.9" font-size="21" text-anchor="middle" fill="${colors.onPrimary}"
      >&#${glyphMap[icon]};</text>`;
}

function drawCountMarker(colorScheme: ColorScheme): string {
  const {primary} = COLORS[colorScheme];
  return `<circle r="24.5" fill="${primary}" opacity="0.22"/><circle r="19.5" fill="${primary}"/>`;
}

function writeMarker(file: string, content: string, size: number): void {
  writePng({
    file: `map/markers/${file}.png`,
    content,
    viewBoxSize: size,
    pixelSize: size * MARKER_PIXEL_RATIO,
    fontFiles: [ICON_FONT_FILE],
  });
}

for (const colorScheme of COLOR_SCHEMES) {
  for (const sport of [...SPORT_IDS, 'other']) {
    writeMarker(`${colorScheme}/${sport}`, drawPin(sport, colorScheme), PIN_SIZE);
  }
  writeMarker(`${colorScheme}/count`, drawCountMarker(colorScheme), COUNT_MARKER_SIZE);
}
