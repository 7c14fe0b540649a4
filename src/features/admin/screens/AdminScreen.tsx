import { useTranslation } from 'react-i18next';

import { TabScreen } from '../../outlets';

export function AdminScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.admin')}>{null}</TabScreen>;
}
