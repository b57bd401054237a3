import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';

import {range as encodeRange} from 'fontnik';

import type {FontStack, GlyphRange} from '@/adapters/map/mapConstants';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/map/glyphs');

const GLYPH_RANGES: GlyphRange[] = ['0-255', '256-511', '8192-8447'];

const FONT_FILES: Record<FontStack, string> = {
  'PlusJakartaSans-Medium': '500Medium/PlusJakartaSans_500Medium.ttf',
  'PlusJakartaSans-Bold': '700Bold/PlusJakartaSans_700Bold.ttf',
};

async function buildGlyphs(): Promise<void> {
  for (const [fontStack, fontFile] of Object.entries(FONT_FILES)) {
    const font = readFileSync(require.resolve(`@expo-google-fonts/plus-jakarta-sans/${fontFile}`));
    const directory = path.join(OUTPUT_DIRECTORY, fontStack);
    mkdirSync(directory, {recursive: true});
    for (const range of GLYPH_RANGES) {
      const [start = 0, end = 0] = range.split('-').map(Number);
      writeFileSync(
        path.join(directory, `${range}.pbf`),
        await promisify(encodeRange)({font, start, end}),
      );
    }
  }
}

void buildGlyphs();
