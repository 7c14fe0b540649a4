import { useQuery } from '@tanstack/react-query';

import { useResolvedRecordId } from '../../../hooks/useQueuedWrites';
import type { StockItem } from '../utils/items';
import { buildItemQuery } from './itemQueries';
import { useChainItems, useOutletItems, type ItemsResult } from './useItems';

export type ItemRouteParams = { itemId: string; outletId: string };

export type ItemResult = Omit<ItemsResult, 'data'> & { data: StockItem | undefined };

/** One item with its waiting writes applied. It comes from a cached list, so it works offline. */
export function useItem({ itemId: requestedId, outletId }: ItemRouteParams): ItemResult {
  const itemId = useResolvedRecordId(requestedId);
  const outletItems = useOutletItems(outletId);
  const chainItems = useChainItems({ enabled: false });
  const listedItem = (outletItems.data ?? chainItems.data)?.find(({ id }) => id === itemId);

  const options = buildItemQuery(itemId);
  const isUnlisted = !listedItem && (outletItems.data !== undefined || Boolean(outletItems.error));
  const { data, error, refetch } = useQuery({ ...options, enabled: isUnlisted });

  if (isUnlisted) return { data, error, refetch, queryKey: options.queryKey };
  return { ...outletItems, data: listedItem };
}
