import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { askConfirmation } from '../../../components/feedback';
import { discardWrite, dropCorrection, redateWrite, retryWrite } from '../../../services/offline';
import { useIsOnline } from '../../../stores/connectivity';
import { isCustomerWrite, openCustomerWriteEditor } from '../../customers';
import { openStockWriteEditor } from '../../stock';
import type { CardAction } from '../components/ActionBar';
import { describeWrite } from '../utils/describeWrite';
import { listRemedies, type Remedy } from '../utils/failures';
import type { FailedGroup } from '../utils/writeGroups';
import { useDiscardAction } from './useDiscardAction';
import { useQueueAction } from './useQueueAction';

/** The buttons of a failed write's card. */
export function useRemedyActions({ write, dependents }: FailedGroup): CardAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isBusy, run } = useQueueAction();
  const queuedMessage = useIsOnline() ? undefined : t('sync.failed.retryQueued');

  const count = dependents.length;
  const consequence = t(count > 0 ? 'sync.discard.withDependents' : 'sync.discard.message', {
    title: describeWrite(write).title,
    count,
  });
  // The server can fail after it has applied a write.
  const mayBeSaved = write.failure?.code === 'server_error';
  const message = mayBeSaved ? `${consequence}\n\n${t('sync.discard.mayBeSaved')}` : consequence;
  const discard = useDiscardAction({ title: t('sync.discard.title'), message }, () =>
    discardWrite(write),
  );

  async function confirmRedate(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('sync.tooOld.title'),
      message: t('sync.tooOld.message'),
      confirmLabel: t('sync.others.send'),
    });
    if (isConfirmed) await run(() => redateWrite(write), queuedMessage);
  }

  const actions: Record<Remedy, CardAction> = {
    discard,
    edit: {
      label: t('sync.failed.edit'),
      onPress: () =>
        isCustomerWrite(write)
          ? openCustomerWriteEditor(navigation, write)
          : openStockWriteEditor(navigation, write),
    },
    retry: {
      label: t('common.tryAgain'),
      isBusy,
      onPress: () => run(() => retryWrite(write), queuedMessage),
    },
    redirect: {
      label: t('sync.existingItem.action'),
      onPress: () => navigation.navigate('ExistingItem', { writeId: write.id }),
    },
    redate: { label: t('sync.tooOld.action'), isBusy, onPress: confirmRedate },
    dropCorrection: {
      label: t('sync.failed.keepSaved'),
      isBusy,
      onPress: () => run(() => dropCorrection(write)),
    },
  };
  return listRemedies(write).map((remedy) => actions[remedy]);
}
