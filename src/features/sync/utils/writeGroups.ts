import { findDependents, type QueuedWrite } from '../../../services/offline';
import type { PhotoUpload } from '../../../stores/photoQueue';

export interface FailedGroup {
  write: QueuedWrite;
  dependents: QueuedWrite[];
}

export interface OwnerGroup {
  ownerId: string;
  name: string;
  writes: (QueuedWrite | PhotoUpload)[];
}

/** Lists a failed creation once, with the writes that wait for it. */
export function groupFailedWrites(failedWrites: QueuedWrite[]): FailedGroup[] {
  const groups = failedWrites.map((write) => ({
    write,
    dependents: findDependents(write, failedWrites),
  }));
  const dependentWrites = new Set(groups.flatMap((group) => group.dependents));
  return groups.filter(({ write }) => !dependentWrites.has(write));
}

export function groupWritesByOwner(writes: OwnerGroup['writes']): OwnerGroup[] {
  const groupsByOwnerId = new Map<string, OwnerGroup>();
  for (const write of writes) {
    const { ownerId, authorName } = write;
    const group = groupsByOwnerId.get(ownerId) ?? { ownerId, name: authorName, writes: [] };
    group.writes.push(write);
    groupsByOwnerId.set(ownerId, group);
  }
  return [...groupsByOwnerId.values()];
}
