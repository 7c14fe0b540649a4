import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/shared';
import { useLowStockCount } from '../hooks/useItems';

export function LowStockBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useLowStockCount();
  if (count === 0) return null;
  return (
    <Banner
      icon="alert"
      message={t('stock.low.banner', { count })}
      onPress={() => navigation.navigate('LowStock')}
    />
  );
}
