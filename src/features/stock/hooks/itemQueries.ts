/** The queries that hold items as the server last sent them, without waiting writes. */
import { queryOptions } from '@tanstack/react-query';

import { api, type Item, type Product } from '../../../services/api';
import {
  getUnacknowledgedRecordIds,
  keepUnacknowledgedRows,
  queryClient,
  updateCachedQueries,
} from '../../../services/offline';
import { ALL_OUTLETS } from '../../../stores/selectedOutlet';
import { sortByName, upsertByName } from '../utils/items';
import { flattenProducts, mergeItemIntoProducts } from '../utils/products';

const OUTLET_ITEMS_KEY = ['items', 'outlet'];

export function buildOutletItemsQuery(outletId: string) {
  return queryOptions({
    queryKey: [...OUTLET_ITEMS_KEY, outletId],
    queryFn: async () => {
      const { data } = await api.listItems({ query: { outletId } });
      return sortByName(keepUnacknowledgedRows(data.results, findCachedItem));
    },
  });
}

/** Every product with its quantity per outlet, for an admin's "All outlets". */
export const productStockQuery = queryOptions({
  // Under this root it is stored like an outlet's list, which other responses cannot evict.
  queryKey: ['items', ALL_OUTLETS],
  queryFn: async () => {
    const { data } = await api.listProducts();
    const cachedItems = [...getUnacknowledgedRecordIds()].flatMap((id) => findCachedItem(id) ?? []);
    return cachedItems.reduce(mergeItemIntoProducts, sortByName(data.results));
  },
});

export const productCatalogQuery = queryOptions({
  queryKey: ['products', 'catalog'],
  queryFn: async () => (await api.listProducts({ query: { withQuantities: false } })).data.results,
});

export function buildArchivedItemsQuery(outletId: string) {
  return queryOptions({
    queryKey: ['archivedItems', outletId],
    queryFn: async () =>
      (await api.listItems({ query: { outletId, archived: true } })).data.results,
  });
}

/** For an item that its outlet's list lacks, such as an archived one. */
export function buildItemQuery(itemId: string) {
  return queryOptions({
    queryKey: ['item', itemId],
    queryFn: async () => (await api.getItem({ path: { itemId } })).data,
  });
}

export function findCachedItem(itemId: string): Item | undefined {
  const lists = queryClient.getQueriesData<Item[]>({ queryKey: OUTLET_ITEMS_KEY });
  const hasId = ({ id }: Item) => id === itemId;
  return (
    lists.flatMap(([, items]) => items ?? []).find(hasId) ??
    flattenProducts(queryClient.getQueryData(productStockQuery.queryKey) ?? []).find(hasId)
  );
}

/** Puts an item that the server returned into every cached list, unless they hold a newer version. */
export function cacheItem(item: Item): void {
  const cachedItem = findCachedItem(item.id);
  if (cachedItem && Date.parse(cachedItem.updatedAt) > Date.parse(item.updatedAt)) return;

  const removeItem = (items: Item[]) => items.filter(({ id }) => id !== item.id);
  const itemQueryKey = buildItemQuery(item.id).queryKey;

  if (item.archived) queryClient.setQueryData(itemQueryKey, item);
  else updateCachedQueries<Item>(itemQueryKey, () => item);
  updateCachedQueries<Item[]>(buildOutletItemsQuery(item.outletId).queryKey, (items) =>
    item.archived ? removeItem(items) : upsertByName(items, item),
  );
  updateCachedQueries<Product[]>(productStockQuery.queryKey, (products) =>
    mergeItemIntoProducts(products, item),
  );
  if (!item.archived) updateCachedQueries<Item[]>(['archivedItems'], removeItem);
}
