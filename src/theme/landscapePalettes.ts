import {COLORS} from './colors';

export interface LandscapePalette {
  sky: string;
  sun: string;
  peaks: string;
  hills: string;
  ground: string;
  trail: string;
}

const welcome: LandscapePalette = {
  sky: '#0F3D2E',
  sun: COLORS.dark.highlight,
  peaks: '#2B6E54',
  hills: '#1B5640',
  ground: '#0A2A20',
  trail: COLORS.dark.highlight,
};

function createDaylightPalette(
  sky: string,
  peaks: string,
  hills: string,
  ground: string,
): LandscapePalette {
  return {sky, peaks, hills, ground, sun: '#FFF9E0', trail: '#FFF9E0'};
}

export const LANDSCAPE_PALETTES = {
  welcome,
  premium: {...welcome, ground: COLORS.dark.canvas},
  emptyLight: createDaylightPalette('#DCEBE0', '#A9CDB8', '#74AC90', '#3F8465'),
  emptyDark: {...welcome, sky: '#16302A', ground: '#123B2D'},
  forest: createDaylightPalette('#BFE0CF', '#7DB59A', '#4A8F6F', '#1F6248'),
  lake: createDaylightPalette('#CBE3F4', '#8FB9DC', '#558EBF', '#245C8F'),
  canyon: createDaylightPalette('#FBDDBF', '#EBAA7C', '#CF7848', '#964620'),
  heather: createDaylightPalette('#E8D7EF', '#BF9FD1', '#946BAE', '#5F3A7C'),
  glacier: createDaylightPalette('#D3EEF0', '#93CCD2', '#52A1AB', '#1E6B78'),
  meadow: createDaylightPalette('#F3EDC4', '#CFCB7E', '#9BA54C', '#5A7029'),
  dusk: createDaylightPalette('#FBDDDD', '#E5A3AB', '#BD6B80', '#7D3552'),
} satisfies Record<string, LandscapePalette>;
