export { readEntries } from './boundedStorage';
export { getCurrentTime, stampOccurrence } from './clock';
export {
  abandonWrite,
  discardWrite,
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
export { findDependents, isWaiting } from './writes';
export type { QueuedWrite, ResponseHandlers, WriteKind, WriteRequest } from './writes';
