/** Puts the responses to customer writes into the directory and the cached queries. */
import type { QueryKey } from '@tanstack/react-query';

import type { CustomerDetail, PointsEntry, Visit } from '../../../services/api';
import {
  getUnacknowledgedRecordIds,
  markQueriesStale,
  queryClient,
  updateCachedQueries,
  type ResponseHandlers,
} from '../../../services/offline';
import { toDirectoryCustomer, toEpochSeconds } from '../directory/directory';
import { updateCustomer } from '../directory/directoryStore';
import { addVisitToStatistics, buildEarnEntry } from '../utils/pendingWrites';
import { getCustomerKey, type History } from './customerQueries';

const EMPTY_HISTORY: History<never> = { pages: [{ results: [], next: null }], pageParams: [null] };

export const customerResponseHandlers: ResponseHandlers<
  'registerCustomer' | 'logVisit' | 'createPointsEntry'
> = {
  registerCustomer(customer) {
    storeCustomer(customer);
    // An empty history is known without asking, so it shows even if the connection now drops.
    if (customer.deletionMode === 'remove') {
      queryClient.setQueryData(getCustomerKey(customer.id, 'visits'), EMPTY_HISTORY);
      queryClient.setQueryData(getCustomerKey(customer.id, 'ledger'), EMPTY_HISTORY);
    }
  },

  logVisit({ visit, pointsBalance }) {
    const { customerId } = visit;
    storeBalance(customerId, pointsBalance, visit.visitedAt);
    updateCachedQueries<CustomerDetail>(getCustomerKey(customerId, 'detail'), (detail) =>
      // A replayed response may be counted already. The next fetch counts a backdated visit.
      detail.lastVisitAt && Date.parse(detail.lastVisitAt) >= Date.parse(visit.visitedAt)
        ? detail
        : { ...detail, ...addVisitToStatistics(detail, visit), deletionMode: 'anonymize' },
    );
    prependRow<Visit>(getCustomerKey(customerId, 'visits'), visit, ({ id }) => id === visit.id);
    if (visit.pointsEarned === 0) return;
    prependRow<PointsEntry>(
      getCustomerKey(customerId, 'ledger'),
      buildEarnEntry(visit, pointsBalance),
      ({ visitId }) => visitId === visit.id,
    );
  },

  createPointsEntry({ entry, pointsBalance }) {
    storeBalance(entry.customerId, pointsBalance, entry.occurredAt);
    prependRow(getCustomerKey(entry.customerId, 'ledger'), entry, ({ id }) => id === entry.id);
  },
};

/** After an edit, which is online only. */
export function cacheEditedCustomer(customer: CustomerDetail): void {
  if (getUnacknowledgedRecordIds().has(customer.id)) {
    // The response's balance may already include the unacknowledged write.
    updateCustomer(customer.id, (known) => ({
      ...toDirectoryCustomer(customer, known),
      pointsBalance: (known ?? customer).pointsBalance,
    }));
  } else {
    storeCustomer(customer);
  }
  markQueriesStale();
}

/** After a void or a reversal, which is online only. The detail screen refetches the rest. */
export function cacheCorrectedBalance(customerId: string, pointsBalance: number): void {
  if (!getUnacknowledgedRecordIds().has(customerId)) {
    updateCustomer(customerId, (known) => known && { ...known, pointsBalance });
  }
  markQueriesStale();
}

function storeCustomer(customer: CustomerDetail): void {
  updateCustomer(customer.id, (known) => toDirectoryCustomer(customer, known));
  queryClient.setQueryData(getCustomerKey(customer.id, 'detail'), customer);
}

function storeBalance(customerId: string, pointsBalance: number, occurredAt: string): void {
  updateCustomer(customerId, (known) => {
    if (!known) return undefined;
    const seconds = Math.max(known.lastActiveEpochSeconds, toEpochSeconds(occurredAt));
    return { ...known, pointsBalance, lastActiveEpochSeconds: seconds };
  });
  updateCachedQueries<CustomerDetail>(getCustomerKey(customerId, 'detail'), (detail) => ({
    ...detail,
    pointsBalance,
  }));
}

function prependRow<Row>(queryKey: QueryKey, row: Row, isSameRow: (other: Row) => boolean): void {
  updateCachedQueries<History<Row>>(queryKey, (history) => {
    const [firstPage, ...laterPages] = history.pages;
    if (!firstPage || history.pages.some((page) => page.results.some(isSameRow))) return history;
    const results = [row, ...firstPage.results];
    return { ...history, pages: [{ ...firstPage, results }, ...laterPages] };
  });
}
