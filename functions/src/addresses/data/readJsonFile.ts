import {readFileSync} from 'node:fs';

/** Unvalidated: the data directory holds only what the project's own build and import write. */
export function readJsonFile<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}
