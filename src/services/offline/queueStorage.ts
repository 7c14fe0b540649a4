/**
 * The stored queue: one AsyncStorage key per write, so that no update can damage another write.
 * zustand's persist middleware is unsuitable, as it neither awaits the disk nor survives a read error.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { useWriteQueueStore } from '../../stores/writeQueue';
import { readEntries, removeKeys } from './boundedStorage';
import { parseStoredWrite, type StoredWrite } from './storedWrites';
import type { QueuedWrite, WriteKind, WriteResponse } from './writes';

const WRITE_KEY_PREFIX = 'queue/write/';
const ALIAS_KEY_PREFIX = 'queue/alias/';

let lastSequence = 0;
const acknowledgedWritesById = new Map<string, StoredWrite>();

/** An unreadable write stays on disk for the user to see, and does not hold up the others. */
export async function loadQueue(): Promise<void> {
  const entries = await readEntries(WRITE_KEY_PREFIX);
  const storedWrites: StoredWrite[] = [];
  const unreadableKeys: string[] = [];
  for (const [key, text] of entries) {
    const write = parseStoredWrite(text);
    if (write) storedWrites.push(write);
    else unreadableKeys.push(key);
  }
  sortWrites(storedWrites);

  const storedAliases = await readEntries(ALIAS_KEY_PREFIX);
  const recordIdAliases = Object.fromEntries(
    storedAliases.map(([key, recordId]) => [key.slice(ALIAS_KEY_PREFIX.length), recordId]),
  );
  // After a restart, only a stored write can still name a replaced id.
  if (entries.length === 0) await removeKeys(storedAliases.map(([key]) => key));

  lastSequence = storedWrites.at(-1)?.sequence ?? 0;
  acknowledgedWritesById.clear();
  for (const write of storedWrites) if (write.response) acknowledgedWritesById.set(write.id, write);
  const writes = storedWrites.filter((write) => !write.response);
  useWriteQueueStore.setState({ writes, unreadableKeys, recordIdAliases });
}

export function getWrites(): QueuedWrite[] {
  return useWriteQueueStore.getState().writes;
}

export function findWrite(writeId: string | undefined): QueuedWrite | undefined {
  return getWrites().find((write) => write.id === writeId);
}

export function takeSequence(): number {
  lastSequence += 1;
  return lastSequence;
}

/** Inserts or replaces `writes`. Screens and the sender see them only once they are on disk. */
export async function saveWrites(writes: QueuedWrite[]): Promise<void> {
  if (writes.length === 0) return;
  for (const write of writes) acknowledgedWritesById.delete(write.id);
  await storeWrites(writes);
  showWrites(writes);
}

/** Changes the queue in memory only. */
export function showWrites(writes: QueuedWrite[]): void {
  useWriteQueueStore.setState({ writes: sortWrites([...excludeWrites(writes), ...writes]) });
}

/** Takes `writes` out of the queue in memory only. */
export function hideWrites(writes: QueuedWrite[]): void {
  useWriteQueueStore.setState({ writes: excludeWrites(writes) });
}

export async function deleteWrites(writes: QueuedWrite[]): Promise<void> {
  await removeKeys(writes.map((write) => WRITE_KEY_PREFIX + write.id));
  hideWrites(writes);
}

export async function deleteUnreadableWrites(): Promise<void> {
  await removeKeys(useWriteQueueStore.getState().unreadableKeys);
  useWriteQueueStore.setState({ unreadableKeys: [] });
}

/** Stores `response` in place of the waiting write, so that a restart does not count it as pending. */
export async function storeAcknowledgement(
  write: QueuedWrite,
  response: WriteResponse<WriteKind>,
): Promise<StoredWrite> {
  // A retried write is acknowledged after later ones, and its response is replayed after theirs.
  const acknowledgedWrite = { ...write, sequence: takeSequence(), response };
  await storeWrites([acknowledgedWrite]);
  return acknowledgedWrite;
}

/** Call it once the response is in the caches in memory. Their next flush deletes the write. */
export function markAcknowledged(write: StoredWrite): void {
  acknowledgedWritesById.set(write.id, write);
}

export function getAcknowledgedWrites(): StoredWrite[] {
  return [...acknowledgedWritesById.values()];
}

export async function deleteAcknowledgedWrites(writes: StoredWrite[]): Promise<void> {
  const ids = writes.map((write) => write.id).filter((id) => acknowledgedWritesById.has(id));
  await removeKeys(ids.map((id) => WRITE_KEY_PREFIX + id));
  for (const id of ids) acknowledgedWritesById.delete(id);
}

export async function saveRecordIdAlias(generatedId: string, existingId: string): Promise<void> {
  await AsyncStorage.setItem(ALIAS_KEY_PREFIX + generatedId, existingId);
  useWriteQueueStore.setState((state) => ({
    recordIdAliases: { ...state.recordIdAliases, [generatedId]: existingId },
  }));
}

export function resolveRecordId(recordId: string): string {
  return useWriteQueueStore.getState().recordIdAliases[recordId] ?? recordId;
}

function storeWrites(writes: StoredWrite[]): Promise<void> {
  return AsyncStorage.multiSet(
    writes.map((write) => [WRITE_KEY_PREFIX + write.id, JSON.stringify(write)]),
  );
}

function excludeWrites(excluded: QueuedWrite[]): QueuedWrite[] {
  const excludedIds = new Set(excluded.map((write) => write.id));
  return getWrites().filter((write) => !excludedIds.has(write.id));
}

function sortWrites(writes: QueuedWrite[]): QueuedWrite[] {
  return writes.sort((first, second) => first.sequence - second.sequence);
}
