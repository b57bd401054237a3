import type {BuildOptions} from 'esbuild';

import {dependencies} from '../functions/package.json';

/** Bundles `domain`. The packages that deployment installs stay external. */
export function getFunctionsBuildOptions(entryFile: string, outputFile: string): BuildOptions {
  return {
    entryPoints: [entryFile],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: Object.keys(dependencies),
  };
}
