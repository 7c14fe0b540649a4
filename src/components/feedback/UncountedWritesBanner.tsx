import { useTranslation } from 'react-i18next';

import { useWaitingWrites } from '../../hooks/useQueuedWrites';
import { Banner } from '../shared/Banner';

/** Shown above figures that the server computes, which leave out the queued writes. */
export function UncountedWritesBanner() {
  const { t } = useTranslation();
  const count = useWaitingWrites().length;
  if (count === 0) return null;
  return <Banner icon="clock-outline" tone="primary" message={t('common.notCounted', { count })} />;
}
