import { useTranslation } from 'react-i18next';

import { DetailScreen } from '../../../components/shared';

export function SyncScreen() {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('auth.sync')} hasSyncBar={false}>
      {null}
    </DetailScreen>
  );
}
