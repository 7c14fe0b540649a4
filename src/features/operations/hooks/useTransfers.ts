import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { api, pagingOptions, type Transfer, type TransferStatus } from '../../../services/api';
import { markQueriesStale, queryClient } from '../../../services/offline';

const LISTS_QUERY_KEY = ['transfers', 'list'];
const IN_TRANSIT_POLL_INTERVAL_MS = 60_000;

const buildTransferKey = (transferId: string) => ['transfers', 'detail', transferId];

/** The transfers from or to an outlet, newest first. `outletId` may be `all`. */
export function useTransfers(outletId: string, status?: TransferStatus) {
  const queryKey = [...LISTS_QUERY_KEY, outletId, status ?? 'all'];
  useRefetchOnFocus(queryKey);
  return useInfiniteQuery({
    ...pagingOptions,
    queryKey,
    queryFn: async ({ pageParam: cursor }) =>
      (await api.listTransfers({ query: { outletId, status, cursor } })).data,
    select: ({ pages }) => pages.flatMap((page) => page.results),
    // The other outlet can send or close one at any moment, and a counter phone stays on one screen.
    staleTime: 0,
    refetchInterval: status === 'sent' && IN_TRANSIT_POLL_INTERVAL_MS,
  });
}

export function refetchTransfers(): Promise<void> {
  return queryClient.refetchQueries({ queryKey: LISTS_QUERY_KEY, type: 'active' });
}

export function useTransfer(transferId: string): UseQueryResult<Transfer> {
  const queryKey = buildTransferKey(transferId);
  useRefetchOnFocus(queryKey);
  return useQuery({
    queryKey,
    queryFn: async () => (await api.getTransfer({ path: { transferId } })).data,
    // The other outlet can close it at any moment.
    staleTime: 0,
  });
}

/** Lets the detail screen open at once from a list, offline too. */
export function cacheTransfer(transfer: Transfer): void {
  queryClient.setQueryData(buildTransferKey(transfer.id), transfer);
}

/**
 * Sends, receives or cancels. A refusal, too, means that the stock or the transfer is not as the
 * screen shows it, so both are fetched again either way.
 */
export async function runTransferStep(request: () => Promise<{ data: Transfer }>): Promise<void> {
  try {
    cacheTransfer((await request()).data);
  } finally {
    markQueriesStale();
    for (const root of ['items', 'transfers']) {
      void queryClient.refetchQueries({ queryKey: [root], type: 'active' });
    }
  }
}
