import { spawnSync } from 'node:child_process';

import { type Environment, PYTHON_PATH, SERVER_DIRECTORY } from './environment';
import { requireServerPackages } from './prerequisites';
import { SetupError } from './script';

/** Runs the server's Python with `args`. Both server/ and dev/ are on its module path. */
export function runPython(args: string[], environment: Environment): void {
  const { status, stdout, stderr } = spawnSync(PYTHON_PATH, args, {
    cwd: SERVER_DIRECTORY,
    env: environment,
    encoding: 'utf8',
  });
  if (status !== 0) {
    throw new SetupError(
      stderr?.trim() || `python ${args.join(' ')} exited with ${status}:\n${stdout}`,
    );
  }
}

/** Returns `environment` with `_<suffix>` appended to the database name in DATABASE_URL. */
export function withDatabaseSuffix(environment: Environment, suffix: string): Environment {
  const url = new URL(environment.DATABASE_URL ?? '');
  url.pathname += `_${suffix}`;
  return { ...environment, DATABASE_URL: url.href };
}

/** Creates the database at DATABASE_URL if it is missing, and applies the migrations. */
export function prepareDatabase(environment: Environment): void {
  requireServerPackages();
  runPython(['-m', 'databases', 'create'], environment);
  runPython(['manage.py', 'migrate', '--no-input', '--skip-checks'], environment);
}

/** Loads the demo data, unless the database already has staff or outlets. */
export function loadDemoData(environment: Environment): void {
  runPython(['-m', 'demo_data'], environment);
}
