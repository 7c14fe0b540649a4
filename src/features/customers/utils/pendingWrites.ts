/** Shows what the waiting writes will do to a customer, before the server has confirmed them. */
import type { CustomerDetail, PointsEntry, Visit } from '../../../services/api';
import type { QueuedWrite } from '../../../services/offline';
import { toLocalDate } from '../../../utils/calendar';
import { calculatePoints } from '../../../utils/points';
import type { CustomerSummary } from '../directory/directory';
import type { CustomerWrite } from './customerWrites';

export type VisitStatistics = Pick<
  CustomerDetail,
  'visitCount' | 'totalSpendSen' | 'lastVisitAt' | 'crossOutlet'
>;

export const NO_VISITS: VisitStatistics = {
  visitCount: 0,
  totalSpendSen: 0,
  lastVisitAt: null,
  crossOutlet: false,
};

export interface PendingChanges {
  /** With the waiting writes in the balance. */
  customer: CustomerSummary;
  /** Newest first, like `entries`. Each has the id of its write. */
  visits: Visit[];
  entries: PointsEntry[];
}

/** The customer that the waiting registration among `writes` will create. */
export function findPendingRegistration(writes: CustomerWrite[]): CustomerSummary | undefined {
  const write = writes.find((candidate) => candidate.kind === 'registerCustomer');
  if (!write) return undefined;
  const { phone, name = null, birthday, outletId } = write.body;
  return {
    id: write.recordId,
    phone,
    name,
    birthday: { ...birthday, year: birthday.year ?? null },
    firstOutletId: outletId,
    pointsBalance: 0,
    marketingOptOut: false,
  };
}

/** `writes` are one customer's, in sending order. */
export function applyPendingWrites(
  customer: CustomerSummary,
  writes: CustomerWrite[],
  pointsPerRinggit: number,
): PendingChanges {
  const visits: Visit[] = [];
  const entries: PointsEntry[] = [];
  let pointsBalance = customer.pointsBalance;

  for (const write of writes) {
    if (write.kind === 'logVisit') {
      const visit = buildPendingVisit(write, customer, pointsPerRinggit);
      pointsBalance += visit.pointsEarned;
      visits.unshift(visit);
      if (visit.pointsEarned > 0) entries.unshift(buildEarnEntry(visit, pointsBalance));
    } else if (write.kind === 'createPointsEntry') {
      const entry = buildPendingEntry(write, customer.id, pointsBalance);
      pointsBalance = entry.balanceAfter;
      entries.unshift(entry);
    }
  }
  return { customer: { ...customer, pointsBalance }, visits, entries };
}

export function addVisitToStatistics(statistics: VisitStatistics, visit: Visit): VisitStatistics {
  const { lastVisitAt } = statistics;
  const isLatest = lastVisitAt === null || Date.parse(visit.visitedAt) > Date.parse(lastVisitAt);
  return {
    visitCount: statistics.visitCount + 1,
    totalSpendSen: statistics.totalSpendSen + visit.spendSen,
    lastVisitAt: isLatest ? visit.visitedAt : lastVisitAt,
    crossOutlet: statistics.crossOutlet || visit.crossOutlet,
  };
}

/** The ledger entry of `visit`, under the visit's id until the ledger is fetched again. */
export function buildEarnEntry(visit: Visit, balanceAfter: number): PointsEntry {
  const { id, customerId, outletId, staffId, staffName, localDate, createdAt, spendSen } = visit;
  return {
    id,
    customerId,
    outletId,
    staffId,
    staffName,
    localDate,
    createdAt,
    spendSen,
    balanceAfter,
    type: 'earn',
    points: visit.pointsEarned,
    visitId: id,
    occurredAt: visit.visitedAt,
    reason: null,
    reversalOfId: null,
    reversedById: null,
  };
}

function buildPendingVisit(
  write: QueuedWrite<'logVisit'>,
  customer: CustomerSummary,
  pointsPerRinggit: number,
): Visit {
  return {
    ...getRecordFields(write, customer.id),
    spendSen: write.body.spendSen,
    pointsEarned: calculatePoints(write.body.spendSen, pointsPerRinggit),
    crossOutlet: write.outletId !== customer.firstOutletId,
    visitedAt: write.occurredAt,
    voidedAt: null,
    voidReason: null,
  };
}

function buildPendingEntry(
  write: QueuedWrite<'createPointsEntry'>,
  customerId: string,
  balanceBefore: number,
): PointsEntry {
  const { type, reason = null } = write.body;
  const points = type === 'redeem' ? -write.body.points : write.body.points;
  return {
    ...getRecordFields(write, customerId),
    type,
    points,
    reason,
    // A debit beyond the balance will be refused, so it never shows a negative balance.
    balanceAfter: Math.max(0, balanceBefore + points),
    occurredAt: write.occurredAt,
    visitId: null,
    spendSen: null,
    reversalOfId: null,
    reversedById: null,
  };
}

function getRecordFields(write: CustomerWrite, customerId: string) {
  return {
    id: write.id,
    customerId,
    outletId: write.outletId,
    staffId: write.ownerId,
    staffName: write.authorName,
    localDate: toLocalDate(write.occurredAt),
    createdAt: write.occurredAt,
  };
}
