import {copyFileSync, mkdtempSync, readdirSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const BUNDLED_DATA_DIRECTORY = path.join(__dirname, '../../functions/data');

/** A temporary copy of the committed address data, without any streets imported on this machine. */
export function copyAddressData(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'sillage-addresses-'));
  for (const name of readdirSync(BUNDLED_DATA_DIRECTORY).filter((file) => file.endsWith('.json'))) {
    copyFileSync(path.join(BUNDLED_DATA_DIRECTORY, name), path.join(directory, name));
  }
  return directory;
}
