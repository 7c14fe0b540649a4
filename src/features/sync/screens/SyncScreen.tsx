import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, PendingBadge } from '../../../components/feedback';
import { CardList, DetailScreen, Icon, SectionHeader, Text } from '../../../components/shared';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import {
  useFailedWrites,
  useOtherAccountsWrites,
  useUnreadableWriteCount,
  useWaitingWrites,
} from '../../../hooks/useQueuedWrites';
import { useToday } from '../../../hooks/useToday';
import { MAX_SERVER_ERROR_COUNT, type QueuedWrite } from '../../../services/offline';
import { useConnectivityStore } from '../../../stores/connectivity';
import { spacing } from '../../../theme';
import { usePhotoUploads } from '../../stock';
import { ExpandableList } from '../components/ExpandableList';
import { FailedPhotoCard } from '../components/FailedPhotoCard';
import { FailedWriteCard } from '../components/FailedWriteCard';
import { OtherAccountsSection } from '../components/OtherAccountsSection';
import { StuckWriteCard } from '../components/StuckWriteCard';
import { UnreadableWritesCard } from '../components/UnreadableWritesCard';
import { WriteRow } from '../components/WriteRow';
import { formatDateTime } from '../utils/describeWrite';
import { groupFailedWrites } from '../utils/writeGroups';

const getWriteId = (write: { id: string }): string => write.id;
const isStuck = (write: QueuedWrite): boolean => write.serverErrorCount >= MAX_SERVER_ERROR_COUNT;

export function SyncScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { isOnline, lastSyncedAt } = useConnectivityStore();
  const waitingWrites = useWaitingWrites();
  const failedGroups = groupFailedWrites(useFailedWrites());
  const otherWrites = useOtherAccountsWrites();
  const unreadableCount = useUnreadableWriteCount();
  const uploads = usePhotoUploads();
  const hasFailures = failedGroups.length + uploads.failed.length + unreadableCount > 0;
  const hasWaiting = waitingWrites.length + uploads.waiting.length > 0;
  const isEmpty = !hasFailures && !hasWaiting && otherWrites.length === 0;

  // On a narrow screen the badge would leave no room for the title.
  const pendingMark = useIsNarrow() ? (
    <Icon name="clock-outline" size={18} color="primary" />
  ) : (
    <PendingBadge />
  );

  const header = (
    <View style={styles.header}>
      {hasFailures && <SectionHeader title={t('sync.failed.title')} />}
      {unreadableCount > 0 && <UnreadableWritesCard count={unreadableCount} />}
      <ExpandableList
        items={failedGroups}
        initialCount={10}
        renderItem={(group) => <FailedWriteCard key={group.write.id} {...group} />}
      />
      <ExpandableList
        items={uploads.failed}
        initialCount={10}
        renderItem={(upload) => <FailedPhotoCard key={upload.id} upload={upload} />}
      />
      {otherWrites.length > 0 && <OtherAccountsSection writes={otherWrites} />}
      {hasWaiting && <SectionHeader title={t('sync.waiting.title')} />}
      {waitingWrites.filter(isStuck).map((write) => (
        <StuckWriteCard key={write.id} write={write} />
      ))}
      {isEmpty && (
        <EmptyState
          icon="cloud-check-outline"
          tone="success"
          title={t('sync.empty.title')}
          hint={t('sync.empty.hint')}
        />
      )}
    </View>
  );
  const footer = (
    <Text variant="caption" color="secondaryText" style={styles.hint}>
      {t(isOnline ? 'sync.waiting.onlineHint' : 'sync.waiting.offlineHint')}
    </Text>
  );

  return (
    <DetailScreen
      title={t('sync.title')}
      subtitle={
        lastSyncedAt === null
          ? t('sync.neverSynced')
          : t('sync.lastSynced', { time: formatDateTime(lastSyncedAt, today) })
      }
      hasSyncBar={false}
    >
      <CardList
        items={[...waitingWrites.filter((write) => !isStuck(write)), ...uploads.waiting]}
        getKey={getWriteId}
        renderItem={(write) =>
          'kind' in write ? (
            <WriteRow
              write={write}
              trailing={
                <>
                  {pendingMark}
                  <Icon name="chevron-right" size={18} color="secondaryText" />
                </>
              }
              onPress={() => navigation.navigate('WaitingWrite', { writeId: write.id })}
            />
          ) : (
            <WriteRow write={write} trailing={pendingMark} />
          )
        }
        header={header}
        footer={hasWaiting ? footer : null}
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs },
  hint: { alignSelf: 'center', maxWidth: 260, paddingTop: spacing.md, textAlign: 'center' },
});
