import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../shared/Badge';
import { IconTile } from '../shared/IconTile';

/** Marks a record that has a write waiting in the queue. `isCompact` shows only the icon. */
export function PendingBadge({ isCompact = false }: { isCompact?: boolean }) {
  const { t } = useTranslation();
  if (!isCompact) return <Badge label={t('common.pending')} icon="clock-outline" />;
  return (
    <View accessible role="img" aria-label={t('common.pending')}>
      <IconTile content={{ icon: 'clock-outline' }} shape="circle" size={24} />
    </View>
  );
}
