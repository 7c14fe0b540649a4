/** The queries about one customer: their detail, visits and points ledger. */
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  api,
  hasErrorCode,
  pagingOptions,
  type CustomerDetail,
  type PointsEntry,
  type Visit,
} from '../../../services/api';
import { getUnacknowledgedRecordIds, queryClient } from '../../../services/offline';
import { toDirectoryCustomer } from '../directory/directory';
import { fetchIntoDirectory, findCustomer, forgetCustomer } from '../directory/directoryStore';

export interface Page<Row> {
  results: Row[];
  next: string | null;
}

export type History<Row> = InfiniteData<Page<Row>>;

export function getCustomerKey(
  customerId: string,
  part?: 'detail' | 'visits' | 'ledger',
): QueryKey {
  return part ? ['customer', customerId, part] : ['customer', customerId];
}

export function useCustomerDetail(
  customerId: string,
  isEnabled: boolean,
): UseQueryResult<CustomerDetail> {
  return useQuery({
    queryKey: getCustomerKey(customerId, 'detail'),
    queryFn: async ({ queryKey }) => {
      const detail = await fetchDetail(customerId);
      return getProtectedData<CustomerDetail>(customerId, queryKey) ?? detail;
    },
    enabled: isEnabled,
  });
}

export function useVisits(
  customerId: string,
  isEnabled: boolean,
): UseInfiniteQueryResult<History<Visit>> {
  return useHistory(customerId, 'visits', isEnabled, api.listCustomerVisits<true>);
}

export function useLedger(
  customerId: string,
  isEnabled: boolean,
): UseInfiniteQueryResult<History<PointsEntry>> {
  return useHistory(customerId, 'ledger', isEnabled, api.listPointsEntries<true>);
}

function useHistory<Row>(
  customerId: string,
  part: 'visits' | 'ledger',
  isEnabled: boolean,
  listRows: (options: {
    path: { customerId: string };
    query: { cursor?: string };
  }) => Promise<{ data: Page<Row> }>,
): UseInfiniteQueryResult<History<Row>> {
  return useInfiniteQuery({
    ...pagingOptions,
    queryKey: getCustomerKey(customerId, part),
    queryFn: async ({ queryKey, pageParam: cursor }): Promise<Page<Row>> => {
      const { data } = await listRows({ path: { customerId }, query: { cursor } });
      // New rows are only ever on the first page.
      if (cursor) return data;
      return getProtectedData<History<Row>>(customerId, queryKey)?.pages[0] ?? data;
    },
    enabled: isEnabled,
  });
}

async function fetchDetail(customerId: string): Promise<CustomerDetail> {
  try {
    return await fetchIntoDirectory(
      () => api.getCustomer({ path: { customerId } }),
      (detail) => ({ customers: [toDirectoryCustomer(detail, findCustomer(customerId))] }),
    );
  } catch (error) {
    if (hasErrorCode(error, 'customer_deleted')) forgetCustomer(customerId);
    throw error;
  }
}

/** The cached data, if a fetch must not replace it because a write is unacknowledged. */
function getProtectedData<Data>(customerId: string, queryKey: QueryKey): Data | undefined {
  if (!getUnacknowledgedRecordIds().has(customerId)) return undefined;
  return queryClient.getQueryData<Data>(queryKey);
}
