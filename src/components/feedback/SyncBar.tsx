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
import { createThemedStyles, spacing } from '../../theme';
import { joinDetails } from '../../utils/text';
import { Icon } from '../shared/Icon';
import { Text } from '../shared/Text';
import { Touchable } from '../shared/Touchable';

/** Shown under every header while the phone is offline, or writes are delayed or have failed. */
export function SyncBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const waitingWrites = useWaitingWrites();
  const failedUploads = useOwnUploads().filter((upload) => upload.failure);
  const failedCount = useFailedWrites().length + failedUploads.length + useUnreadableWriteCount();
  const otherCount = useOtherAccountsWrites().length;
  const isAdmin = useIsAdmin();
  const count = waitingWrites.length;
  // A write that is on its first attempt shows no bar, which would flash at every sale.
  const isDelayed = !isOnline || waitingWrites.some((write) => write.serverErrorCount > 0);

  function renderBar(icon: 'alert-circle-outline' | 'cloud-off-outline' | 'sync', text: string) {
    const isFailure = icon === 'alert-circle-outline';
    const color = isFailure ? 'onTone' : 'onHeader';
    return (
      <Touchable
        aria-live="polite"
        hitSlop={6}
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

  return (
    <>
      {isDelayed &&
        renderBar(
          isOnline ? 'sync' : 'cloud-off-outline',
          joinDetails(
            !isOnline && t('common.statusBar.offline'),
            count > 0 && t('common.statusBar.waiting', { count }),
          ),
        )}
      {isAdmin && otherCount > 0 && renderBar('sync', t('sync.others.bar', { count: otherCount }))}
      {failedCount > 0 &&
        renderBar(
          'alert-circle-outline',
          joinDetails(
            t('common.statusBar.failed'),
            t('common.statusBar.failedCount', { count: failedCount }),
          ),
        )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    minHeight: 36,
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
