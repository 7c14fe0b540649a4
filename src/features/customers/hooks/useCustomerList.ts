import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { api, pagingOptions } from '../../../services/api';
import { queryClient } from '../../../services/offline';
import { useIsOnline } from '../../../stores/connectivity';
import { toDirectoryCustomer, type CustomerSummary } from '../directory/directory';
import { fetchIntoDirectory, findCustomer, useDirectoryStore } from '../directory/directoryStore';
import { searchCustomers } from '../directory/search';
import { applyPendingWrites, findPendingRegistration } from '../utils/pendingWrites';
import { DIRECTORY_QUERY_KEY } from './useDirectorySync';
import { usePointsRate, useWritesByCustomerId } from './usePendingWrites';

const SEARCH_QUERY_KEY = ['customerSearch'];
const PAGE_SIZE = 50;
const SEARCH_DELAY_MS = 250;
const MAX_QUERY_LENGTH = 100;

export interface CustomerListRow {
  customer: CustomerSummary;
  isPending: boolean;
}

/**
 * The customers that match `query`. The rows come from the directory, so they show at once and
 * offline; the server's search follows, and adds or updates directory rows.
 */
export function useCustomerList(query: string) {
  const [paging, setPaging] = useState({ query, limit: PAGE_SIZE });
  const limit = paging.query === query ? paging.limit : PAGE_SIZE;
  const { rows, hasMoreRows } = useMatchingRows(query, limit);
  const serverQuery = useDebouncedValue(query, SEARCH_DELAY_MS);
  const search = useServerSearch(serverQuery);
  const isOnline = useIsOnline();
  const hasDirectory = useDirectoryStore((state) => state.cursor !== null);
  useRefetchOnFocus(DIRECTORY_QUERY_KEY);
  useRefetchOnFocus(SEARCH_QUERY_KEY);

  const hasServerAnswer = serverQuery === query && search.data !== undefined;
  const refresh = () =>
    Promise.all([search.refetch(), queryClient.refetchQueries({ queryKey: DIRECTORY_QUERY_KEY })]);
  return {
    rows,
    /** Whether no rows means no match, as opposed to no answer yet. */
    isComplete: hasServerAnswer || (hasDirectory && (!isOnline || search.isError)),
    error: search.error,
    refetch: refresh,
    paging: {
      hasNextPage: hasMoreRows || (isOnline && hasServerAnswer && search.hasNextPage),
      isFetching: search.isFetching && !hasMoreRows,
      isFetchingNextPage: search.isFetchingNextPage && !hasMoreRows,
      isFetchNextPageError: search.isFetchNextPageError && !hasMoreRows,
      fetchNextPage() {
        setPaging({ query, limit: limit + PAGE_SIZE });
        if (isOnline && search.hasNextPage) void search.fetchNextPage();
      },
    },
  };
}

/** The customers with waiting writes are the most recently active, so they come first. */
function useMatchingRows(
  query: string,
  limit: number,
): { rows: CustomerListRow[]; hasMoreRows: boolean } {
  const customers = useDirectoryStore((state) => state.customers);
  const customersById = useDirectoryStore((state) => state.customersById);
  const writesByCustomerId = useWritesByCustomerId();
  const pointsPerRinggit = usePointsRate();

  return useMemo(() => {
    const pendingCustomers = [...writesByCustomerId].reverse().flatMap(([customerId, writes]) => {
      const known = customersById.get(customerId) ?? findPendingRegistration(writes);
      return known ? [applyPendingWrites(known, writes, pointsPerRinggit).customer] : [];
    });
    const matches = searchCustomers(customers, query, limit + 1);
    const rows = [
      ...searchCustomers(pendingCustomers, query, Infinity),
      ...matches.slice(0, limit).filter(({ id }) => !writesByCustomerId.has(id)),
    ].map((customer) => ({ customer, isPending: writesByCustomerId.has(customer.id) }));
    return { rows, hasMoreRows: matches.length > limit };
  }, [customers, customersById, writesByCustomerId, pointsPerRinggit, query, limit]);
}

function useServerSearch(query: string) {
  return useInfiniteQuery({
    ...pagingOptions,
    queryKey: [...SEARCH_QUERY_KEY, query],
    queryFn: async ({ pageParam: cursor }) => {
      const body = { query: query.slice(0, MAX_QUERY_LENGTH), cursor, limit: PAGE_SIZE };
      const { next } = await fetchIntoDirectory(
        () => api.searchCustomers({ body }),
        ({ results }) => ({
          customers: results.map((row) => toDirectoryCustomer(row, findCustomer(row.id))),
        }),
      );
      return { next };
    },
    // The key holds what was typed, which is personal data.
    gcTime: 0,
    meta: { isTransient: true },
  });
}

function useDebouncedValue(value: string, delayMs: number): string {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
