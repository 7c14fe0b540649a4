import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import { PYTHON_PATH } from './environment';
import { SetupError } from './script';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function requireServerPackages(): void {
  if (spawnSync(PYTHON_PATH, ['-c', 'import django, psycopg']).status !== 0) {
    throw new SetupError(
      "Install the server's packages with `poetry -C server install`, which needs Python 3.11 or later and Poetry 2.",
    );
  }
}

export async function requireFreePort(port: number, variableName: string): Promise<void> {
  const server = createServer().listen(port);
  try {
    await once(server, 'listening');
  } catch (cause) {
    throw new SetupError(
      `Stop the program on port ${port}, or set ${variableName} to a free port.`,
      {
        cause,
      },
    );
  }
  await once(server.close(), 'close');
}

export function findChromium(): string {
  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : CHROMIUM_COMMANDS.flatMap((command) =>
        directories.map((directory) => path.join(directory, command)),
      );
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new SetupError('Install Chromium, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}
