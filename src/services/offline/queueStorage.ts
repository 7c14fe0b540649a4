/**
 * The stored queue: one AsyncStorage key per write, so that no update can damage another write.
 * zustand's persist middleware is unsuitable, as it neither awaits the disk nor survives a read error.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { useWriteQueueStore } from '../../stores/writeQueue';
import { readEntries } from './boundedStorage';
import type { QueuedWrite } from './writes';

const WRITE_KEY_PREFIX = 'queue/write/';
const ALIAS_KEY_PREFIX = 'queue/alias/';

let lastSequence = 0;

export async function loadQueue(): Promise<void> {
  const storedWrites = await readEntries(WRITE_KEY_PREFIX);
  const writes = sortWrites(storedWrites.map(([, value]) => JSON.parse(value) as QueuedWrite));
  const storedAliases = await readEntries(ALIAS_KEY_PREFIX);
  const recordIdAliases = Object.fromEntries(
    storedAliases.map(([key, recordId]) => [key.slice(ALIAS_KEY_PREFIX.length), recordId]),
  );
  // After a restart, only a stored write can still name a replaced id.
  if (writes.length === 0) await AsyncStorage.multiRemove(storedAliases.map(([key]) => key));

  lastSequence = writes.at(-1)?.sequence ?? 0;
  useWriteQueueStore.setState({ writes, recordIdAliases });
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
  await AsyncStorage.multiSet(
    writes.map((write) => [WRITE_KEY_PREFIX + write.id, JSON.stringify(write)]),
  );
  useWriteQueueStore.setState({ writes: sortWrites([...excludeWrites(writes), ...writes]) });
}

/** Takes `writes` out of the pending values at once. They stay on disk until `deleteWrites`. */
export function hideWrites(writes: QueuedWrite[]): void {
  useWriteQueueStore.setState({ writes: excludeWrites(writes) });
}

export async function deleteWrites(writes: QueuedWrite[]): Promise<void> {
  await AsyncStorage.multiRemove(writes.map((write) => WRITE_KEY_PREFIX + write.id));
  hideWrites(writes);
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

function excludeWrites(excluded: QueuedWrite[]): QueuedWrite[] {
  const excludedIds = new Set(excluded.map((write) => write.id));
  return getWrites().filter((write) => !excludedIds.has(write.id));
}

function sortWrites(writes: QueuedWrite[]): QueuedWrite[] {
  return writes.sort((first, second) => first.sequence - second.sequence);
}
