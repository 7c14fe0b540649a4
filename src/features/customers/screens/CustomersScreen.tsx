import { useTranslation } from 'react-i18next';

import { TabScreen } from '../../outlets';

export function CustomersScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.customers')}>{null}</TabScreen>;
}
