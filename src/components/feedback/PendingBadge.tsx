import { useTranslation } from 'react-i18next';

import { Badge } from '../shared/Badge';

/** Marks a record that has a write waiting in the queue. */
export function PendingBadge() {
  const { t } = useTranslation();
  return <Badge label={t('common.pending')} icon="clock-outline" />;
}
