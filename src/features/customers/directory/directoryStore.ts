/** The one copy of each customer's details and balance. Every response about a customer lands here. */
import { create } from 'zustand';

import { getUnacknowledgedRecordIds, resetQueriesContaining } from '../../../services/offline';
import { getSession } from '../../../stores/session';
import {
  applyChange,
  EMPTY_DIRECTORY,
  type Directory,
  type DirectoryChange,
  type DirectoryCustomer,
} from './directory';
import { createDirectoryStorage } from './directoryStorage';
import { reconcileFetched, type FetchedCustomers } from './reconcile';

interface DirectoryState extends Directory {
  cursor: string | null;
  isLoaded: boolean;
}

export const useDirectoryStore = create<DirectoryState>(() => ({
  ...EMPTY_DIRECTORY,
  cursor: null,
  isLoaded: false,
}));

/** Set from the end of loading until the directory is closed. */
let saveChanges: ((changedIds: string[]) => void) | null = null;
let deferredTasks: (() => void)[] = [];

/** Loads the stored directory in the background. Returns the function that forgets it. */
export function openDirectory(reportError: (error: unknown) => void): () => void {
  const token = getSession()?.token;
  let isClosed = false;
  const isOpen = () => !isClosed && getSession()?.token === token;
  const storage = createDirectoryStorage(() => (isOpen() ? useDirectoryStore.getState() : null));

  async function loadDirectory(): Promise<void> {
    // Without a cursor, the next refresh replaces an unreadable directory.
    const stored = await storage.load().catch(reportError);
    if (!isOpen()) return;
    const upserts = [...(stored?.customers ?? [])];
    const directory = applyChange(EMPTY_DIRECTORY, { upserts, deletedIds: [] });
    saveChanges = (changedIds) => void storage.save(changedIds).catch(reportError);
    useDirectoryStore.setState({ ...directory, cursor: stored?.cursor ?? null, isLoaded: true });
    for (const task of deferredTasks.splice(0)) task();
  }
  loadDirectory().catch(reportError);

  return function closeDirectory() {
    isClosed = true;
    saveChanges = null;
    deferredTasks = [];
    useDirectoryStore.setState(useDirectoryStore.getInitialState());
  };
}

export function findCustomer(customerId: string): DirectoryCustomer | undefined {
  return useDirectoryStore.getState().customersById.get(customerId);
}

/** Stores the result of this phone's write. `update` returns undefined to change nothing. */
export function updateCustomer(
  customerId: string,
  update: (known: DirectoryCustomer | undefined) => DirectoryCustomer | undefined,
): void {
  runWhenLoaded(() => {
    const customer = update(findCustomer(customerId));
    if (customer) commitChange({ upserts: [customer], deletedIds: [] });
  });
}

/** Removes a deleted customer from the directory and from every cached query. */
export function forgetCustomer(customerId: string): void {
  runWhenLoaded(() => commitChange({ upserts: [], deletedIds: [customerId] }));
}

/** Sends `request`, and stores the customers that `readResponse` finds in its response. */
export async function fetchIntoDirectory<Response>(
  request: () => Promise<{ data: Response }>,
  readResponse: (response: Response) => FetchedCustomers & { cursor?: string },
): Promise<Response> {
  await new Promise<void>(runWhenLoaded);
  const atRequest = useDirectoryStore.getState();
  const saveAtRequest = saveChanges;
  const { data } = await request();
  const isSameSession = saveChanges === saveAtRequest;
  if (!isSameSession) return data;

  const fetched = readResponse(data);
  const { hasSkippedRows, ...change } = reconcileFetched(fetched, {
    atRequest,
    current: useDirectoryStore.getState(),
    unacknowledgedIds: getUnacknowledgedRecordIds(),
  });
  commitChange(change, hasSkippedRows ? undefined : fetched.cursor);
  return data;
}

function runWhenLoaded(task: () => void): void {
  if (useDirectoryStore.getState().isLoaded) task();
  else deferredTasks.push(task);
}

function commitChange(change: DirectoryChange, cursor?: string): void {
  const changedIds = [...change.upserts.map(({ id }) => id), ...change.deletedIds];
  if (changedIds.length > 0) useDirectoryStore.setState((state) => applyChange(state, change));
  if (cursor) useDirectoryStore.setState({ cursor });
  if (changedIds.length > 0 || cursor) saveChanges?.(changedIds);
  if (change.deletedIds.length > 0) resetQueriesContaining(new Set(change.deletedIds));
}
