import {execFileSync} from 'node:child_process';
import {readdir, readFile, stat} from 'node:fs/promises';
import path from 'node:path';

import {build} from 'esbuild';
import {z} from 'zod';

import {assertProductionSources} from './assertProductionSources';
import {getFunctionsBuildOptions} from './functionsBuildOptions';

const FUNCTIONS_BUNDLE = 'functions/lib/index.js';
const PLATFORMS = ['ios', 'android'];

const sourceMapSchema = z.object({sources: z.array(z.string())});

async function printSize(bundleName: string, file: string): Promise<void> {
  const {size} = await stat(file);
  console.log(`${bundleName.padEnd(10)}${(size / 1e6).toFixed(2).padStart(6)} MB  ${file}`);
}

async function buildFunctions(): Promise<void> {
  const {metafile} = await build({
    ...getFunctionsBuildOptions('functions/src/index.ts', FUNCTIONS_BUNDLE),
    metafile: true,
  });
  assertProductionSources('functions', Object.keys(metafile.inputs));
  await printSize('functions', FUNCTIONS_BUNDLE);
}

async function checkAppBundle(platform: string): Promise<void> {
  const directory = `dist/_expo/static/js/${platform}`;
  const bundleNames = (await readdir(directory)).filter((name) => !name.endsWith('.map'));
  for (const bundleFile of bundleNames.map((name) => path.join(directory, name))) {
    const sourceMap: unknown = JSON.parse(await readFile(`${bundleFile}.map`, 'utf8'));
    assertProductionSources(platform, sourceMapSchema.parse(sourceMap).sources);
    await printSize(platform, bundleFile);
  }
}

async function buildApp(): Promise<void> {
  // The Hermes compiler has no Linux build for Arm.
  const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';
  const args = [
    'export',
    '--source-maps',
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ];
  execFileSync('expo', args, {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
  });
  for (const platform of PLATFORMS) {
    await checkAppBundle(platform);
  }
}

const BUILDERS = new Map([
  ['functions', buildFunctions],
  ['app', buildApp],
]);

async function buildTargets(targets: string[]): Promise<void> {
  for (const target of targets) {
    const buildTarget = BUILDERS.get(target);
    if (!buildTarget) {
      throw new Error(`Unknown target "${target}"; expected ${[...BUILDERS.keys()].join(' or ')}`);
    }
    console.log(`Building ${target}…`);
    await buildTarget();
  }
}

const targets = process.argv.slice(2);
buildTargets(targets.length > 0 ? targets : [...BUILDERS.keys()]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
