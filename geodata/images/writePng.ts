import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {Resvg} from '@resvg/resvg-js';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../../assets');

interface SquareImage {
  /** Relative to `assets/`. */
  file: string;
  /** SVG elements, in a square of `viewBoxSize` units whose centre is the origin. */
  content: string;
  viewBoxSize: number;
  pixelSize: number;
  fontFiles?: string[];
}

export function writePng({file, content, viewBoxSize, pixelSize, fontFiles}: SquareImage): void {
  const viewBox = [-viewBoxSize / 2, -viewBoxSize / 2, viewBoxSize, viewBoxSize].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
  const renderer = new Resvg(svg, {
    fitTo: {mode: 'width', value: pixelSize},
    font: {loadSystemFonts: false, fontFiles},
  });
  const outputFile = path.join(ASSETS_DIRECTORY, file);
  mkdirSync(path.dirname(outputFile), {recursive: true});
  writeFileSync(outputFile, renderer.render().asPng());
}
