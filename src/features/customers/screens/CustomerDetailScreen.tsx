import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DetailScreen } from '../../../components/shared';

export function CustomerDetailScreen(_props: StaticScreenProps<{ customerId: string }>) {
  const { t } = useTranslation();
  return <DetailScreen title={t('customers.detail.title')}>{null}</DetailScreen>;
}
