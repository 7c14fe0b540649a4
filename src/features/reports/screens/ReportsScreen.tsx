import { useTranslation } from 'react-i18next';

import { TabScreen } from '../../outlets';

export function ReportsScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.reports')}>{null}</TabScreen>;
}
