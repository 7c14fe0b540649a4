import { exportPreview } from '../../dev/scripts/preview';
import { createTemplateDatabase } from './templateDatabase';

/** Exports the app and creates the run's template database. Returns the teardown. */
export default function setUpRun(): () => void {
  exportPreview();
  return createTemplateDatabase();
}
