import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Sheet } from '../../../components/shared';
import { useInitialWrite, useQueuedWrite, useWaitingWrites } from '../../../hooks/useQueuedWrites';
import { findDependents, isCreation, type QueuedWrite } from '../../../services/offline';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { useDiscardWriteAction } from '../hooks/useDiscardWriteAction';
import { useWriteSubtitle } from '../hooks/useWriteSubtitle';
import { describeWrite } from '../utils/describeWrite';
import { describeFailure } from '../utils/failures';
import { openWriteEditor } from '../utils/openWriteEditor';

/** Edit or Discard for one waiting write. The sender keeps running while it is open. */
export function WaitingWriteSheet({ route }: StaticScreenProps<{ writeId: string }>) {
  const { t } = useTranslation();
  const initialWrite = useInitialWrite(route.params.writeId);
  const currentWrite = useQueuedWrite(route.params.writeId);
  const write = currentWrite ?? initialWrite;
  if (write) return <WriteSheet write={write} isQueued={currentWrite !== undefined} />;
  return (
    <Sheet title={t('sync.title')}>
      <SentBanner />
    </Sheet>
  );
}

function WriteSheet({ write, isQueued }: { write: QueuedWrite; isQueued: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subtitle = useWriteSubtitle(write);
  const dependentCount = findDependents(write, useWaitingWrites()).length;
  const discard = useDiscardWriteAction(write, dependentCount, closeAfterDiscard);
  // A discard also takes the write out of the queue, just before the sheet closes.
  const isSent = !isQueued && !discard.isBusy;

  function closeAfterDiscard(): void {
    if (!navigation.isFocused()) return;
    // A screen further down the stack may show the record that a creation would have added.
    navigation.dispatch(isCreation(write) ? StackActions.popToTop() : StackActions.pop());
  }

  function openEditor(): void {
    navigation.goBack();
    openWriteEditor(navigation, write);
  }

  function renderContent() {
    if (isSent) return <SentBanner />;
    if (write.failure) {
      const message = joinDetails(t('sync.failed.title'), describeFailure(write));
      return <Banner tone="danger" icon="alert-circle" message={message} />;
    }
    return (
      <>
        <Banner tone="primary" icon="clock-outline" message={t('sync.waiting.editHint')} />
        <View style={styles.actions}>
          <Button {...discard} variant="tinted" tone="danger" style={styles.action} />
          <Button label={t('sync.failed.edit')} onPress={openEditor} style={styles.action} />
        </View>
      </>
    );
  }

  return (
    <Sheet title={describeWrite(write).title} subtitle={subtitle}>
      {renderContent()}
    </Sheet>
  );
}

function SentBanner() {
  const { t } = useTranslation();
  return <Banner tone="success" icon="cloud-check-outline" message={t('sync.waiting.sent')} />;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
