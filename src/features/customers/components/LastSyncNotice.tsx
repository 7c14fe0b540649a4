import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/shared';
import { useIsOnline } from '../../../stores/connectivity';

/** Offline, another outlet may have spent the points since this phone last heard of them. */
export function LastSyncNotice() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return <Banner icon="cloud-off-outline" message={t('customers.form.asOfLastSync')} />;
}
