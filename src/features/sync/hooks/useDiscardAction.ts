import { useTranslation } from 'react-i18next';

import { askConfirmation } from '../../../components/feedback';
import type { CardAction } from '../components/ActionBar';
import { useQueueAction } from './useQueueAction';

/** The Discard button of a card. It asks `question` first. */
export function useDiscardAction(
  question: { title: string; message: string },
  discard: () => Promise<void>,
  { showsToast = true } = {},
): CardAction {
  const { t } = useTranslation();
  const { isBusy, run } = useQueueAction();
  const label = t('sync.failed.discard');

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await askConfirmation({
      ...question,
      confirmLabel: label,
      cancelLabel: t('sync.discard.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await run(discard, showsToast ? t('sync.discard.done') : undefined);
  }

  return { label, tone: 'neutral', isBusy, onPress: confirmDiscard };
}
