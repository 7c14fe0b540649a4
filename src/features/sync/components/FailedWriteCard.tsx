import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../../../components/shared';
import { describeErrorCode } from '../../../i18n/describeError';
import { discardWrite, retryWrite } from '../../../services/offline';
import { useIsOnline } from '../../../stores/connectivity';
import { spacing } from '../../../theme';
import { isCustomerWrite, openCustomerWriteEditor } from '../../customers';
import { openStockWriteEditor } from '../../stock';
import { useDiscardAction } from '../hooks/useDiscardAction';
import { useQueueAction } from '../hooks/useQueueAction';
import { useWriteSubtitle } from '../hooks/useWriteSubtitle';
import { describeWrite } from '../utils/describeWrite';
import type { FailedGroup } from '../utils/writeGroups';
import type { CardAction } from './ActionBar';
import { ExpandableList } from './ExpandableList';
import { ProblemCard } from './ProblemCard';
import { WriteRow } from './WriteRow';

export function FailedWriteCard({ write, dependents }: FailedGroup) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const subtitle = useWriteSubtitle(write);
  const retry = useQueueAction();
  const { title } = describeWrite(write);
  const code = write.failure?.code;
  const count = dependents.length;

  const consequence = t(count > 0 ? 'sync.discard.withDependents' : 'sync.discard.message', {
    title,
    count,
  });
  // The server can fail after it has applied a write.
  const message =
    code === 'server_error' ? `${consequence}\n\n${t('sync.discard.mayBeSaved')}` : consequence;
  const discardAction = useDiscardAction({ title: t('sync.discard.title'), message }, () =>
    discardWrite(write),
  );

  const editAction: CardAction = {
    label: t('sync.failed.edit'),
    onPress: () =>
      isCustomerWrite(write)
        ? openCustomerWriteEditor(navigation, write)
        : openStockWriteEditor(navigation, write),
  };
  const retryAction: CardAction = {
    label: t('common.tryAgain'),
    isBusy: retry.isBusy,
    onPress: () =>
      retry.run(() => retryWrite(write), isOnline ? undefined : t('sync.failed.retryQueued')),
  };
  const redirectAction: CardAction = {
    label: t('sync.existingItem.action'),
    onPress: () => navigation.navigate('ExistingItem', { writeId: write.id }),
  };

  return (
    <ProblemCard
      title={title}
      subtitle={subtitle}
      reason={write.failure ? describeErrorCode(write.failure) : ''}
      actions={[discardAction, editAction, code === 'item_exists' ? redirectAction : retryAction]}
    >
      {count > 0 && (
        <Text variant="caption" color="secondaryText" style={styles.dependents}>
          {t('sync.failed.dependents', { count })}
        </Text>
      )}
      <ExpandableList
        items={dependents}
        initialCount={3}
        renderItem={(dependent) => <WriteRow key={dependent.id} write={dependent} />}
      />
    </ProblemCard>
  );
}

const styles = StyleSheet.create({
  dependents: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
});
