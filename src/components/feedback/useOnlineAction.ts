import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '../../i18n/describeError';
import { useIsOnline } from '../../stores/connectivity';
import { useToast } from './Toast';

/**
 * Returns a runner for an online-only action outside a form. It says so when the phone is offline,
 * ignores a second tap, and shows a failure as a toast.
 */
export function useOnlineAction(): (action: () => unknown) => Promise<void> {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const isRunning = useRef(false);

  return async function runAction(action) {
    if (!isOnline) return toast.showError(t('common.needsConnection'));
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await action();
    } catch (error) {
      toast.showError(describeError(error));
    } finally {
      isRunning.current = false;
    }
  };
}
