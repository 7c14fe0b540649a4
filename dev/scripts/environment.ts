import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.output');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

// Expo then needs no account or network, and downloads no debugger.
const EXPO_DEFAULTS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export type Environment = NodeJS.ProcessEnv;

/** Returns dev.env's values, overridden by `defaults` and then by the process's environment. */
export function loadEnvironment(defaults: Record<string, string> = {}): Environment {
  return {
    ...parseEnv(readFileSync(path.join(DEV_DIRECTORY, 'dev.env'), 'utf8')),
    ...EXPO_DEFAULTS,
    ...defaults,
    ...process.env,
    DJANGO_SETTINGS_MODULE: 'config.settings',
    PYTHONPATH: [SERVER_DIRECTORY, DEV_DIRECTORY].join(path.delimiter),
    PYTHONUNBUFFERED: '1',
  };
}
