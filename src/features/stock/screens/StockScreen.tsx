import { useTranslation } from 'react-i18next';

import { TabScreen } from '../../outlets';

export function StockScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.stock')}>{null}</TabScreen>;
}
