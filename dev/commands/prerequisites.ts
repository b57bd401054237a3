import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {createServer} from 'node:net';
import path from 'node:path';

import {HOST} from '@dev/backend/endpoints';

import {CommandError} from './CommandError';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutable(name: string): string | undefined {
  const searchPath: string = process.env.PATH ?? '';
  return searchPath
    .split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find((file) => existsSync(file));
}

export function assertInstalled(name: string, remedy: string): void {
  if (!findExecutable(name)) {
    throw new CommandError(`"${name}" is not on PATH. ${remedy}`);
  }
}

export function getChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ?? CHROMIUM_NAMES.map(findExecutable).find(Boolean);
  if (!chromiumPath || !existsSync(chromiumPath)) {
    throw new CommandError(
      `Chromium was not found in ${chromiumPath ?? 'PATH'}. Install it, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return chromiumPath;
}

export async function assertPortsFree(portsByName: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(portsByName)) {
    const server = createServer().listen(port, HOST);
    try {
      await once(server, 'listening');
    } catch {
      throw new CommandError(`Port ${port} (${name}) is in use. Stop the process that holds it.`);
    }
    await once(server.close(), 'close');
  }
}
