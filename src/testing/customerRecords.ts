import type { DirectoryCustomer } from '../features/customers/directory/directory';
import type { CustomerDetail, CustomerDirectoryRow, PointsEntry, Visit } from '../services/api';
import { toLocalDate } from '../utils/calendar';
import { BANGSAR, WORKER } from './records';

export const CUSTOMER_ID = '0b7e3c52-9f14-4d6a-8c21-00a5e7f3d901';

export function buildDirectoryCustomer(fields: Partial<DirectoryCustomer> = {}): DirectoryCustomer {
  return {
    id: CUSTOMER_ID,
    phone: '+60123456789',
    name: 'Aisyah Rahman',
    birthday: { day: 14, month: 3, year: null },
    firstOutletId: BANGSAR.id,
    pointsBalance: 45,
    marketingOptOut: false,
    lastActiveEpochSeconds: 1_799_000_000,
    ...fields,
  };
}

export function toDirectoryRow(customer: DirectoryCustomer): CustomerDirectoryRow {
  const { day = null, month = null, year = null } = customer.birthday ?? {};
  const { id, phone, name, firstOutletId, pointsBalance, marketingOptOut } = customer;
  const seconds = customer.lastActiveEpochSeconds;
  return [
    id,
    phone,
    name,
    day,
    month,
    year,
    firstOutletId,
    pointsBalance,
    marketingOptOut,
    seconds,
  ];
}

export function buildCustomerDetail(fields: Partial<CustomerDetail> = {}): CustomerDetail {
  return {
    ...buildDirectoryCustomer(),
    birthMonth: 3,
    registeredAt: '2026-01-01T00:00:00Z',
    createdAt: '2026-01-01T00:00:00Z',
    createdBy: WORKER.id,
    crossOutlet: false,
    visitCount: 0,
    totalSpendSen: 0,
    lastVisitAt: null,
    deletionMode: 'anonymize',
    ...fields,
  };
}

function buildRecordFields() {
  return {
    customerId: CUSTOMER_ID,
    outletId: BANGSAR.id,
    staffId: WORKER.id,
    staffName: WORKER.displayName,
    localDate: toLocalDate(Date.now()),
    createdAt: new Date().toISOString(),
  };
}

export function buildVisit(fields: Partial<Visit> = {}): Visit {
  return {
    ...buildRecordFields(),
    id: 'visit-1',
    spendSen: 2000,
    pointsEarned: 20,
    crossOutlet: false,
    visitedAt: new Date().toISOString(),
    voidedAt: null,
    voidReason: null,
    ...fields,
  };
}

export function buildPointsEntry(fields: Partial<PointsEntry> = {}): PointsEntry {
  return {
    ...buildRecordFields(),
    id: 'entry-1',
    type: 'earn',
    points: 45,
    balanceAfter: 45,
    visitId: 'visit-0',
    spendSen: 4590,
    reason: null,
    occurredAt: new Date().toISOString(),
    reversalOfId: null,
    reversedById: null,
    ...fields,
  };
}
