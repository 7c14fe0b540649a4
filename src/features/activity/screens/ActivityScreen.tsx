import { useTranslation } from 'react-i18next';

import { TabScreen } from '../../outlets';

export function ActivityScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.activity')}>{null}</TabScreen>;
}
