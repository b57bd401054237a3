import boldLatin from '@assets/map/glyphs/PlusJakartaSans-Bold/0-255.pbf';
import boldExtended from '@assets/map/glyphs/PlusJakartaSans-Bold/256-511.pbf';
import boldPunctuation from '@assets/map/glyphs/PlusJakartaSans-Bold/8192-8447.pbf';
import mediumLatin from '@assets/map/glyphs/PlusJakartaSans-Medium/0-255.pbf';
import mediumExtended from '@assets/map/glyphs/PlusJakartaSans-Medium/256-511.pbf';
import mediumPunctuation from '@assets/map/glyphs/PlusJakartaSans-Medium/8192-8447.pbf';

import type {FontStack, GlyphRange} from './mapConstants';

export const GLYPH_ASSETS: Record<FontStack, Record<GlyphRange, number>> = {
  'PlusJakartaSans-Medium': {
    '0-255': mediumLatin,
    '256-511': mediumExtended,
    '8192-8447': mediumPunctuation,
  },
  'PlusJakartaSans-Bold': {
    '0-255': boldLatin,
    '256-511': boldExtended,
    '8192-8447': boldPunctuation,
  },
};
