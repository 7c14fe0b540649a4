import { prepareDatabase, runPython, withDatabaseSuffix } from '../../dev/scripts/database';
import { loadEnvironment } from '../../dev/scripts/environment';
import { exportPreview } from '../../dev/scripts/preview';
import { ADMIN } from './staff';

/** Exports the app and creates the run's template database. Returns the teardown. */
export default function setUpRun(): () => void {
  exportPreview();

  const environment = withDatabaseSuffix(loadEnvironment(), `e2e_${process.pid}`);
  prepareDatabase(environment);
  runPython(
    ['manage.py', 'create_admin', '--email', ADMIN.email, '--display-name', ADMIN.displayName],
    { ...environment, ADMIN_PASSWORD: ADMIN.password },
  );
  // Workers inherit this process's environment.
  process.env.TEMPLATE_DATABASE_URL = environment.DATABASE_URL;

  return () => runPython(['-m', 'e2e_server', 'drop'], environment);
}
