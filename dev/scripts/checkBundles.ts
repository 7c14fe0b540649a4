/** Exports the iOS and Android bundles, and fails when either holds a module from dev/. */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { loadEnvironment, ROOT_DIRECTORY } from './environment';
import { listFiles } from './files';
import { runScript, SetupError } from './script';

const BUNDLE_DIRECTORY = '.output/bundles';
const PLATFORMS = ['ios', 'android'];
const DEV_SOURCE_PATTERN = /^\/?(dev|e2e)\//;

function exportBundles(): void {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeArgs = process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      ...platformArgs,
      ...bytecodeArgs,
      '--source-maps',
      '--output-dir',
      BUNDLE_DIRECTORY,
    ],
    {
      cwd: ROOT_DIRECTORY,
      env: loadEnvironment({ EXPO_PUBLIC_API_URL: 'https://api.example.test' }),
      stdio: 'inherit',
    },
  );
}

function listBundledSources(platform: string): string[] {
  return listFiles(`${BUNDLE_DIRECTORY}/_expo/static/js/${platform}`)
    .filter((filePath) => filePath.endsWith('.map'))
    .map((filePath) => readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);
}

void runScript(() => {
  exportBundles();
  for (const platform of PLATFORMS) {
    const sources = listBundledSources(platform);
    // Without this, a change in the path format would let every bundle pass.
    if (!sources.includes('/src/App.tsx')) {
      throw new SetupError(`The ${platform} source map does not list /src/App.tsx.`);
    }
    const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
    if (devSources.length > 0) {
      throw new SetupError(`The ${platform} bundle holds ${devSources.join(', ')}.`);
    }
    console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/.`);
  }
});
