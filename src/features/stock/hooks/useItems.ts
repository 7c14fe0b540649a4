import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Item } from '../../../services/api';
import { ALL_OUTLETS } from '../../../stores/selectedOutlet';
import { useIsAdmin } from '../../../stores/session';
import { useActiveOutlets, useOutletScope } from '../../outlets';
import { isLowStock, type StockItem } from '../utils/items';
import { addPendingItems, applyPendingMovements } from '../utils/pendingStock';
import { flattenProducts } from '../utils/products';
import { buildOutletItemsQuery, productStockQuery } from './itemQueries';
import { getCachedMovements } from './movementQueries';
import { useStockWrites } from './useStockWrites';

/** Pass it to `QueryFallback` while `data` is undefined. */
export interface ItemsResult {
  data: StockItem[] | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
  /** For `useRefetchOnFocus`. */
  queryKey: string[];
}

/** The outlet's unarchived items by name: the cached list, with the waiting writes applied. */
export function useOutletItems(outletId: string, { enabled = true } = {}): ItemsResult {
  const options = buildOutletItemsQuery(outletId);
  const { data, error, refetch } = useQuery({ ...options, enabled });
  return { data: usePendingItems(data, outletId), error, refetch, queryKey: options.queryKey };
}

/** The same for every active outlet. */
export function useChainItems({ enabled = true } = {}): ItemsResult {
  const { data, error, refetch } = useQuery({
    ...productStockQuery,
    enabled,
    select: flattenProducts,
  });
  const { queryKey } = productStockQuery;
  return { data: usePendingItems(data, ALL_OUTLETS), error, refetch, queryKey };
}

/** The items of the outlet in the header, or of all outlets. */
export function useScopeItems(): ItemsResult {
  const { outlet, queryValue } = useOutletScope();
  const isAdmin = useIsAdmin();
  const hasOutlets = useActiveOutlets().length > 0;
  const outletItems = useOutletItems(queryValue, { enabled: outlet !== null });
  const chainItems = useChainItems({ enabled: !outlet && isAdmin && hasOutlets });
  return outlet ? outletItems : chainItems;
}

export function useLowStockCount(): number {
  const { data: items } = useScopeItems();
  return useMemo(() => items?.filter(isLowStock).length ?? 0, [items]);
}

function usePendingItems(items: Item[] | undefined, outletId: string): StockItem[] | undefined {
  const { creations, movements } = useStockWrites();
  return useMemo(() => {
    if (!items) return undefined;
    const newItemWrites = creations.filter(
      (write) => outletId === ALL_OUTLETS || write.outletId === outletId,
    );
    const allItems = addPendingItems(items, newItemWrites);
    return applyPendingMovements(allItems, movements, getCachedMovements);
  }, [items, outletId, creations, movements]);
}
