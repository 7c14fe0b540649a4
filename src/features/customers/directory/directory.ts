/** The customers that the phone knows, as an immutable value. */
import type { Customer, CustomerDirectoryRow } from '../../../services/api';

export type CustomerSummary = Pick<
  Customer,
  'id' | 'phone' | 'name' | 'birthday' | 'firstOutletId' | 'pointsBalance' | 'marketingOptOut'
>;

export interface DirectoryCustomer extends CustomerSummary {
  lastActiveEpochSeconds: number;
}

export interface Directory {
  /** Most recently active first. */
  customers: readonly DirectoryCustomer[];
  customersById: ReadonlyMap<string, DirectoryCustomer>;
}

export interface DirectoryChange {
  upserts: DirectoryCustomer[];
  deletedIds: string[];
}

export const EMPTY_DIRECTORY: Directory = { customers: [], customersById: new Map() };

export function toEpochSeconds(instant: string): number {
  return Math.floor(Date.parse(instant) / 1000);
}

export function parseDirectoryRow(row: CustomerDirectoryRow): DirectoryCustomer {
  const [id, phone, name, day, month, year, firstOutletId, pointsBalance, isOptedOut, seconds] =
    row;
  return {
    id,
    phone,
    name,
    birthday: day === null || month === null ? null : { day, month, year },
    firstOutletId,
    pointsBalance,
    marketingOptOut: isOptedOut,
    lastActiveEpochSeconds: seconds,
  };
}

/** Only directory rows carry the time of the last activity, so `known` supplies it if it can. */
export function toDirectoryCustomer(
  customer: Customer,
  known: DirectoryCustomer | undefined,
): DirectoryCustomer {
  const { id, phone, name, birthday, firstOutletId, pointsBalance, marketingOptOut } = customer;
  return {
    id,
    phone,
    name,
    birthday,
    firstOutletId,
    pointsBalance,
    marketingOptOut,
    lastActiveEpochSeconds: known?.lastActiveEpochSeconds ?? toEpochSeconds(customer.registeredAt),
  };
}

export function hasSameDetails(first: CustomerSummary, second: CustomerSummary): boolean {
  return (
    first.phone === second.phone &&
    first.name === second.name &&
    first.birthday?.day === second.birthday?.day &&
    first.birthday?.month === second.birthday?.month &&
    first.birthday?.year === second.birthday?.year &&
    first.pointsBalance === second.pointsBalance &&
    first.marketingOptOut === second.marketingOptOut
  );
}

export function applyChange(
  directory: Directory,
  { upserts, deletedIds }: DirectoryChange,
): Directory {
  const customersById = new Map(directory.customersById);
  for (const customer of upserts) customersById.set(customer.id, customer);
  for (const id of deletedIds) customersById.delete(id);

  const isCurrent = (customer: DirectoryCustomer) => customersById.get(customer.id) === customer;
  const customers = mergeByActivity(
    directory.customers.filter(isCurrent),
    upserts
      .filter(isCurrent)
      .sort((first, second) => second.lastActiveEpochSeconds - first.lastActiveEpochSeconds),
  );
  return { customers, customersById };
}

/** Merges two sorted lists in linear time: sorting 20,000 rows after each sale would stall a phone. */
function mergeByActivity(
  unchanged: DirectoryCustomer[],
  changed: DirectoryCustomer[],
): DirectoryCustomer[] {
  const merged: DirectoryCustomer[] = [];
  let changedIndex = 0;
  for (const customer of unchanged) {
    let next = changed[changedIndex];
    while (next && next.lastActiveEpochSeconds >= customer.lastActiveEpochSeconds) {
      merged.push(next);
      changedIndex += 1;
      next = changed[changedIndex];
    }
    merged.push(customer);
  }
  return merged.concat(changed.slice(changedIndex));
}
