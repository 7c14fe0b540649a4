import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { askConfirmation } from '../../../components/feedback';
import { dropCorrection, redateWrite, retryWrite } from '../../../services/offline';
import { useIsOnline } from '../../../stores/connectivity';
import type { CardAction } from '../components/ActionBar';
import { listRemedies, type Remedy } from '../utils/failures';
import { openWriteEditor } from '../utils/openWriteEditor';
import type { FailedGroup } from '../utils/writeGroups';
import { useDiscardWriteAction } from './useDiscardWriteAction';
import { useQueueAction } from './useQueueAction';

/** The buttons of a failed write's card. */
export function useRemedyActions({ write, dependents }: FailedGroup): CardAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isBusy, run } = useQueueAction();
  const queuedMessage = useIsOnline() ? undefined : t('sync.failed.retryQueued');
  const discard = useDiscardWriteAction(write, dependents.length);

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
      onPress: () => openWriteEditor(navigation, write),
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
