/** Fails when the OpenAPI file, the API client or the migrations do not match the server's code. */
import { execFileSync } from 'node:child_process';

import { prepareDatabase, runPython } from './database';
import { loadEnvironment, ROOT_DIRECTORY } from './environment';
import { hashFiles, listFiles } from './files';
import { runScript, SetupError } from './script';

function hashApiFiles(): string {
  return hashFiles(['server/openapi.yaml', ...listFiles('src/services/api/generated')]);
}

void runScript(() => {
  const previousHash = hashApiFiles();
  execFileSync('npm', ['run', 'generate:api'], { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
  if (hashApiFiles() !== previousHash) {
    throw new SetupError('The OpenAPI file or the API client was stale: commit the new version.');
  }

  const environment = loadEnvironment();
  prepareDatabase(environment);
  runPython(['manage.py', 'makemigrations', '--check', '--no-input'], environment);
});
