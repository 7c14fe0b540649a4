import { prepareDatabase, runPython, withDatabaseSuffix } from '../../dev/scripts/database';
import { loadEnvironment } from '../../dev/scripts/environment';
import { ADMIN } from './staff';

/** Creates the database that this run's servers copy. Returns the function that drops them all. */
export function createTemplateDatabase(): () => void {
  const environment = withDatabaseSuffix(loadEnvironment(), `e2e_${process.pid}`);
  prepareDatabase(environment);
  runPython(
    ['manage.py', 'create_admin', '--email', ADMIN.email, '--display-name', ADMIN.displayName],
    { ...environment, ADMIN_PASSWORD: ADMIN.password },
  );
  // Playwright's workers inherit this process's environment.
  process.env.TEMPLATE_DATABASE_URL = environment.DATABASE_URL;

  return () => runPython(['-m', 'e2e_server', 'drop'], environment);
}
