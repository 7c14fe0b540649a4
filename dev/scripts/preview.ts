import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { DEV_DIRECTORY, loadEnvironment, OUTPUT_DIRECTORY } from './environment';
import { hashFiles, listFiles } from './files';
import { SetupError } from './script';

export const PREVIEW_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'preview');
const SOURCE_HASH_PATH = path.join(PREVIEW_DIRECTORY, 'source-hash.txt');
const SOURCE_DIRECTORIES = ['src', 'assets', 'dev'];
const SOURCE_FILES = ['package-lock.json', 'babel.config.js'];
const UNBUNDLED_PATTERN = /\.test\.tsx?$|\.pyc?$|\/\.|^dev\/(scripts|node_modules)\//;

function hashSources(): string {
  const filePaths = SOURCE_DIRECTORIES.flatMap(listFiles).filter(
    (filePath) => !UNBUNDLED_PATTERN.test(filePath),
  );
  return hashFiles([...SOURCE_FILES, ...filePaths]);
}

/** Exports the dev entry as static files into PREVIEW_DIRECTORY, unless they are up to date. */
export function exportPreview(): void {
  const sourceHash = hashSources();
  if (existsSync(SOURCE_HASH_PATH) && readFileSync(SOURCE_HASH_PATH, 'utf8') === sourceHash) {
    return;
  }
  console.log('Exporting the browser preview…');
  const { status, stdout, stderr } = spawnSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY],
    { cwd: DEV_DIRECTORY, env: loadEnvironment(), encoding: 'utf8' },
  );
  if (status !== 0) {
    throw new SetupError(`expo export exited with ${status}:\n${stdout}${stderr}`);
  }
  writeFileSync(SOURCE_HASH_PATH, sourceHash);
}
