import {
  hasSameDetails,
  type Directory,
  type DirectoryChange,
  type DirectoryCustomer,
} from './directory';

export interface FetchedCustomers {
  customers: DirectoryCustomer[];
  deletedIds?: string[];
  /** When true, the customers that are absent from the response leave the directory. */
  isFull?: boolean;
}

interface LocalState {
  /** The directory when the request was sent. */
  atRequest: Directory;
  current: Directory;
  unacknowledgedIds: ReadonlySet<string>;
}

/**
 * Returns what a response changes. A customer keeps the phone's value if that changed during the
 * request, since the response may be older, or if a write is unacknowledged, since the response may
 * already include it. `hasSkippedRows` means that the response must be requested again.
 */
export function reconcileFetched(
  { customers, deletedIds = [], isFull = false }: FetchedCustomers,
  { atRequest, current, unacknowledgedIds }: LocalState,
): DirectoryChange & { hasSkippedRows: boolean } {
  const isChangedLocally = (id: string) =>
    current.customersById.get(id) !== atRequest.customersById.get(id);
  const upserts: DirectoryCustomer[] = [];
  let hasSkippedRows = false;

  for (const fetched of customers) {
    const known = current.customersById.get(fetched.id);
    if (known && hasSameDetails(known, fetched)) {
      if (fetched.lastActiveEpochSeconds > known.lastActiveEpochSeconds) upserts.push(fetched);
    } else if (isChangedLocally(fetched.id) || (known && unacknowledgedIds.has(fetched.id))) {
      hasSkippedRows = true;
    } else {
      upserts.push(fetched);
    }
  }
  if (!isFull) return { upserts, deletedIds, hasSkippedRows };

  const fetchedIds = new Set(customers.map(({ id }) => id));
  const absentIds = [...current.customersById.keys()].filter(
    (id) => !fetchedIds.has(id) && !isChangedLocally(id),
  );
  return { upserts, deletedIds: absentIds, hasSkippedRows };
}
