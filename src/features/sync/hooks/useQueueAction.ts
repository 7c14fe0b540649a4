import { useState } from 'react';

import { useToast } from '../../../components/feedback';
import { i18n } from '../../../i18n';
import { useDevice } from '../../../services/device';

interface QueueAction {
  /** True while the action waits for the disk, or for a request on the same record. */
  isBusy: boolean;
  run: (action: () => Promise<void>, successMessage?: string) => Promise<void>;
}

/** Runs a change to the stored queue, and tells the user when it could not be stored. */
export function useQueueAction(): QueueAction {
  const toast = useToast();
  const { crashReporter } = useDevice();
  const [isBusy, setIsBusy] = useState(false);

  async function run(action: () => Promise<void>, successMessage?: string): Promise<void> {
    setIsBusy(true);
    try {
      await action();
      if (successMessage) toast.showSuccess(successMessage);
    } catch (error) {
      crashReporter.reportError(error);
      toast.showError(i18n.t('errors.storage'));
    }
    setIsBusy(false);
  }

  return { isBusy, run };
}
