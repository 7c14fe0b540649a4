export { readEntries } from './boundedStorage';
export { getCurrentTime, stampOccurrence } from './clock';
export { discardWrite, type DiscardOutcome } from './discardWrite';
export {
  abandonWrite,
  discardWrites,
  dropCorrection,
  MAX_SERVER_ERROR_COUNT,
  redateWrite,
  redirectDependents,
  retryWrite,
  takeOverWrites,
} from './failedWrites';
export {
  markQueriesStale,
  queryClient,
  resetQueriesContaining,
  updateCachedQueries,
} from './queryClient';
export { CACHE_KEY_PREFIX } from './queryPersistence';
export { deleteUnreadableWrites, findWrite, resolveRecordId } from './queueStorage';
export { isRejection } from './sendWrite';
export { submitWrite, submitWrites } from './submitWrite';
export { getUnacknowledgedRecordIds, keepUnacknowledgedRows } from './unacknowledged';
export { findDependents, isCreation, isWaiting, mayBeApplied } from './writes';
export type { QueuedWrite, ResponseHandlers, WriteKind, WriteRequest } from './writes';
