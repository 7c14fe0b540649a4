import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryFallback } from '../../../components/feedback';
import { DetailScreen } from '../../../components/shared';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import type { Item } from '../../../services/api';
import { useOutletNames } from '../../outlets';
import { ItemList } from '../components/ItemList';
import { useChainItems } from '../hooks/useItems';
import { getProductKey } from '../utils/items';
import { sumQuantities } from '../utils/products';
import { formatQuantity } from '../utils/units';

/** One product's quantity at each outlet. */
export function ProductOutletsScreen({ route }: StaticScreenProps<{ item: Item }>) {
  const { t } = useTranslation();
  const getOutletName = useOutletNames();
  const result = useChainItems();
  useRefetchOnFocus(result.queryKey);

  const allItems = result.data ?? [];
  // The product may have been renamed since the screen opened.
  const product =
    allItems.find(({ productId }) => productId === route.params.item.productId) ??
    route.params.item;
  const productKey = getProductKey(product);
  const items = allItems
    .filter((item) => getProductKey(item) === productKey)
    .sort((first, second) =>
      getOutletName(first.outletId).localeCompare(getOutletName(second.outletId)),
    );
  const total = formatQuantity(sumQuantities(items), product.unit);

  const emptyState = (
    <EmptyState icon="archive-outline" tone="neutral" title={t('stock.list.noOutlets')} />
  );
  return (
    <DetailScreen title={product.name} subtitle={t('stock.list.total', { quantity: total })}>
      <ItemList
        items={items}
        getTitle={(item) => getOutletName(item.outletId)}
        getSubtitle={(item) => t('stock.low.threshold', { threshold: item.lowThreshold })}
        empty={result.data ? emptyState : <QueryFallback query={result} />}
        onRefresh={result.refetch}
      />
    </DetailScreen>
  );
}
