import { buildDirectoryCustomer, CUSTOMER_ID } from '../../../testing/customerRecords';
import { applyChange, EMPTY_DIRECTORY, type DirectoryCustomer } from './directory';
import { reconcileFetched } from './reconcile';

const KNOWN = buildDirectoryCustomer({ pointsBalance: 45 });
const FETCHED = buildDirectoryCustomer({ pointsBalance: 95 });

function buildDirectory(...upserts: DirectoryCustomer[]) {
  return applyChange(EMPTY_DIRECTORY, { upserts, deletedIds: [] });
}

const DIRECTORY = buildDirectory(KNOWN);
const UNCHANGED = {
  atRequest: DIRECTORY,
  current: DIRECTORY,
  unacknowledgedIds: new Set<string>(),
};
const SKIPPED = { upserts: [], deletedIds: [], hasSkippedRows: true };

test('a fetched change replaces the known customer', () => {
  expect(reconcileFetched({ customers: [FETCHED] }, UNCHANGED).upserts).toEqual([FETCHED]);
});

test('a repeated row changes nothing', () => {
  const change = reconcileFetched({ customers: [{ ...KNOWN }] }, UNCHANGED);

  expect(change).toEqual({ upserts: [], deletedIds: [], hasSkippedRows: false });
});

test('a customer with an unacknowledged write keeps the known balance', () => {
  const state = { ...UNCHANGED, unacknowledgedIds: new Set([CUSTOMER_ID]) };

  expect(reconcileFetched({ customers: [FETCHED] }, state)).toEqual(SKIPPED);
});

test('a response does not undo a write that was acknowledged during the request', () => {
  const state = { ...UNCHANGED, current: buildDirectory(FETCHED) };

  expect(reconcileFetched({ customers: [KNOWN] }, state)).toEqual(SKIPPED);
});

test('a response does not restore a customer who was deleted during the request', () => {
  const state = { ...UNCHANGED, current: EMPTY_DIRECTORY };

  expect(reconcileFetched({ customers: [KNOWN] }, state)).toEqual(SKIPPED);
});

test('a full response removes the customers that it lacks', () => {
  const change = reconcileFetched({ customers: [], isFull: true }, UNCHANGED);

  expect(change.deletedIds).toEqual([CUSTOMER_ID]);
});

test('a full response keeps a customer who was registered during the request', () => {
  const state = { ...UNCHANGED, atRequest: EMPTY_DIRECTORY };

  expect(reconcileFetched({ customers: [], isFull: true }, state).deletedIds).toEqual([]);
});

test('a change keeps the most recently active customers first', () => {
  const build = (id: string, lastActiveEpochSeconds: number) =>
    buildDirectoryCustomer({ id, lastActiveEpochSeconds });
  const directory = buildDirectory(build('a', 10), build('b', 20), build('c', 30), build('d', 40));

  const { customers } = applyChange(directory, {
    upserts: [build('e', 5), build('a', 35)],
    deletedIds: ['b'],
  });

  expect(customers.map(({ id }) => id)).toEqual(['d', 'a', 'c', 'e']);
});
