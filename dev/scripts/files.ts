import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './environment';

/** Lists the files under `directory`. All paths in this module are relative to the project root. */
export function listFiles(directory: string): string[] {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(ROOT_DIRECTORY, path.join(entry.parentPath, entry.name)));
}

export function hashFiles(filePaths: string[]): string {
  const hash = createHash('sha256');
  for (const filePath of [...filePaths].sort()) {
    hash.update(filePath).update(readFileSync(path.join(ROOT_DIRECTORY, filePath)));
  }
  return hash.digest('hex');
}
