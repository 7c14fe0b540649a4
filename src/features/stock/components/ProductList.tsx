import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../../components/shared';
import { joinDetails } from '../../../utils/text';
import { getCategoryLabel } from '../utils/categories';
import { isLowStock, type StockItem } from '../utils/items';
import { sumQuantities, type ProductGroup } from '../utils/products';
import type { ItemListProps } from './ItemList';
import { ItemRow } from './ItemRow';

const getGroupKey = (group: ProductGroup): string => group.key;

/** One row per product, with its total over all outlets. Low stock is judged per outlet. */
export function ProductList({
  groups,
  ...listProps
}: Omit<ItemListProps, 'items'> & { groups: ProductGroup[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openProduct = useCallback(
    (item: StockItem) => navigation.navigate('ProductOutlets', { item }),
    [navigation],
  );

  function renderGroup({ items, category }: ProductGroup): ReactElement {
    const lowCount = items.filter(isLowStock).length;
    const outletsText =
      lowCount > 0
        ? t('stock.list.lowOutletCount', { count: lowCount })
        : t('stock.list.outletCount', { count: items.length });
    const isPending = items.some((item) => item.isPending);
    return (
      <ItemRow
        item={{ ...items[0], quantity: sumQuantities(items), isPending }}
        subtitle={joinDetails(getCategoryLabel(category), outletsText)}
        isLow={lowCount > 0}
        onPress={openProduct}
      />
    );
  }

  return <CardList {...listProps} items={groups} getKey={getGroupKey} renderItem={renderGroup} />;
}
