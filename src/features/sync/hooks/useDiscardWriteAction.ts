import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/feedback';
import {
  discardWrite,
  mayBeApplied,
  type DiscardOutcome,
  type QueuedWrite,
} from '../../../services/offline';
import type { CardAction } from '../components/ActionBar';
import { describeWrite } from '../utils/describeWrite';
import { useDiscardAction } from './useDiscardAction';

/** The Discard button of a waiting or failed write. `onDiscarded` runs once it is deleted. */
export function useDiscardWriteAction(
  write: QueuedWrite,
  dependentCount: number,
  onDiscarded?: () => void,
): CardAction {
  const { t } = useTranslation();
  const toast = useToast();
  const consequence = t(
    dependentCount > 0 ? 'sync.discard.withDependents' : 'sync.discard.message',
    { title: describeWrite(write).title, count: dependentCount },
  );
  const warning = t('sync.discard.mayBeSaved');
  const message = mayBeApplied(write) ? `${consequence}\n\n${warning}` : consequence;

  // The sender may attempt the write while the dialog is open, so the outcome picks the toast.
  function reportOutcome(outcome: DiscardOutcome): void {
    if (outcome === 'applied') return toast.showError(t('sync.discard.alreadySent'));
    toast.showSuccess(t('sync.discard.done'), outcome === 'mayBeApplied' ? warning : undefined);
    onDiscarded?.();
  }

  return useDiscardAction(
    { title: t('sync.discard.title'), message },
    () => discardWrite(write).then(reportOutcome),
    { showsToast: false },
  );
}
