import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useFailedWrites,
  useOtherAccountsWrites,
  useOwnUploads,
  useUnreadableWriteCount,
  useWaitingWrites,
} from '../../hooks/useQueuedWrites';
import { useIsOnline } from '../../stores/connectivity';
import { useIsAdmin } from '../../stores/session';
import { createThemedStyles, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { joinDetails } from '../../utils/text';
import { Icon, type IconName } from '../shared/Icon';
import { Text } from '../shared/Text';
import { Touchable } from '../shared/Touchable';

/** Shown under every header while the phone is offline, or writes are delayed or have failed. */
export function SyncBar() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isAdmin = useIsAdmin();
  const waitingWrites = useWaitingWrites();
  const failedUploads = useOwnUploads().filter((upload) => upload.failure);
  const failedCount = useFailedWrites().length + failedUploads.length + useUnreadableWriteCount();
  const otherCount = useOtherAccountsWrites().length;
  // A write that is on its first attempt shows no bar, which would flash at every sale.
  const isDelayed = !isOnline || waitingWrites.some((write) => write.serverErrorCount > 0);

  const delayedText = joinDetails(
    !isOnline && t('common.statusBar.offline'),
    waitingWrites.length > 0 && t('common.statusBar.waiting', { count: waitingWrites.length }),
  );
  const failedText = joinDetails(
    t('common.statusBar.failed'),
    t('common.statusBar.failedCount', { count: failedCount }),
  );

  return (
    <>
      {isDelayed && <SyncLink icon={isOnline ? 'sync' : 'cloud-off-outline'} text={delayedText} />}
      {isAdmin && otherCount > 0 && (
        <SyncLink icon="sync" text={t('sync.others.bar', { count: otherCount })} />
      )}
      {failedCount > 0 && <SyncLink icon="alert-circle-outline" text={failedText} isFailure />}
    </>
  );
}

interface SyncLinkProps {
  icon: IconName;
  text: string;
  isFailure?: boolean;
}

function SyncLink({ icon, text, isFailure = false }: SyncLinkProps) {
  const navigation = useNavigation();
  const styles = useStyles();
  const color = isFailure ? 'onTone' : 'onHeader';
  return (
    <Touchable
      aria-live="polite"
      onPress={() => navigation.navigate('Sync')}
      style={[styles.bar, isFailure && styles.failedBar]}
    >
      <Icon name={icon} size={18} color={color} />
      <Text variant="label" color={color} style={styles.text}>
        {text}
      </Text>
      <Icon name="chevron-right" size={18} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: colors.offlineBar,
  },
  failedBar: { backgroundColor: colors.danger },
  text: { flex: 1 },
}));
