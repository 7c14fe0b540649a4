import { useRef, useState } from 'react';

import { ApiError } from '../../../services/api';
import { useDevice } from '../../../services/device';
import { markQueriesStale } from '../../../services/offline';
import type { ImportChoices, ImportResult, ImportSource } from '../utils/types';
import { uploadImport } from '../utils/uploadImport';

type RunState =
  | { status: 'idle' }
  | { status: 'running'; uploadedFraction: number }
  | { status: 'failed'; error: unknown }
  | { status: 'done'; result: ImportResult };

/** The import that stores the rows, after the admin confirms the preview. */
export function useImportRun(
  source: ImportSource,
  choices: ImportChoices,
): { run: RunState; startImport: () => Promise<void> } {
  const { crashReporter, haptics } = useDevice();
  const [run, setRun] = useState<RunState>({ status: 'idle' });
  // A ref, because the second tap of a double tap arrives before the next render.
  const isRunning = useRef(false);

  function showProgress(uploadedFraction: number): void {
    // Axios throttles progress events, so the last one can arrive after the response.
    if (isRunning.current) setRun({ status: 'running', uploadedFraction });
  }

  async function startImport(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    showProgress(0);
    try {
      const result = await uploadImport(source, {
        ...choices,
        dryRun: false,
        onUploadProgress: ({ progress = 0 }) => showProgress(progress),
      });
      haptics.notifySuccess();
      setRun({ status: 'done', result });
    } catch (error) {
      if (!(error instanceof ApiError)) crashReporter.reportError(error);
      haptics.notifyError();
      setRun({ status: 'failed', error });
    } finally {
      isRunning.current = false;
      // The server also stores the rows when its response is lost.
      markQueriesStale();
    }
  }

  return { run, startImport };
}
