import { queryClient } from './queryClient';
import { deleteWrites, findWrite, getWrites } from './queueStorage';
import { lockRecords } from './recordLocks';
import { findDependents, mayBeApplied, type QueuedWrite } from './writes';

/** `mayBeApplied`: deleted after an unanswered attempt. `applied`: acknowledged, so not deleted. */
export type DiscardOutcome = 'discarded' | 'mayBeApplied' | 'applied';

/** Deletes a waiting or failed write and its dependents, once no request for it is in flight. */
export function discardWrite(write: QueuedWrite): Promise<DiscardOutcome> {
  return lockRecords([write.recordId], async () => {
    const currentWrite = findWrite(write.id);
    if (!currentWrite) return 'applied';

    await deleteWrites([currentWrite, ...findDependents(currentWrite, getWrites())]);
    if (!mayBeApplied(currentWrite)) return 'discarded';
    // The caches have ignored fetched values of the record since the first attempt.
    void queryClient.invalidateQueries();
    return 'mayBeApplied';
  });
}
