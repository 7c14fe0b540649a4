import { api, ApiError, hasErrorCode } from '../../../services/api';
import { serializeMultipartBody, type DeviceServices } from '../../../services/device';
import { markQueriesStale, resolveRecordId } from '../../../services/offline';
import { getIsOnline, useConnectivityStore } from '../../../stores/connectivity';
import { usePhotoQueueStore, type PhotoUpload } from '../../../stores/photoQueue';
import { getSession, useSessionStore } from '../../../stores/session';
import { useWriteQueueStore } from '../../../stores/writeQueue';
import { cacheItem, findCachedItem } from '../hooks/itemQueries';
import { getUploads, removeUpload, updateUpload } from './photoQueue';

const UPLOAD_TIMEOUT_MS = 60_000;
const MAX_INTERRUPTION_COUNT = 3;

/** Uploads the signed-in account's photos one at a time. Returns the function that stops it. */
export function startPhotoUploader(device: DeviceServices): () => void {
  let isUploading = false;
  let isStopped = false;

  async function drainQueue(): Promise<void> {
    if (isUploading) return;
    isUploading = true;
    try {
      for (let upload = findNextUpload(); upload && !isStopped; upload = findNextUpload()) {
        await sendUpload(device, upload);
      }
    } finally {
      isUploading = false;
    }
  }

  function handleChange(): void {
    Promise.all([saveResolvedItemIds(), drainQueue()]).catch(device.crashReporter.reportError);
  }

  const stores = [usePhotoQueueStore, useWriteQueueStore, useSessionStore, useConnectivityStore];
  const unsubscribers = stores.map((store) => store.subscribe(handleChange));
  handleChange();

  return function stopPhotoUploader() {
    isStopped = true;
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}

/** The write queue forgets an id alias once it is empty, which an upload can outlast. */
async function saveResolvedItemIds(): Promise<void> {
  const upload = getUploads().find(({ itemId }) => resolveRecordId(itemId) !== itemId);
  if (upload) await updateUpload(upload.id, { itemId: resolveRecordId(upload.itemId) });
}

function findNextUpload(): PhotoUpload | undefined {
  if (!getIsOnline()) return undefined;
  return getUploads().find(
    (upload) => isOwnerSignedIn(upload) && !upload.failure && !isCreationQueued(upload.itemId),
  );
}

function isOwnerSignedIn(upload: PhotoUpload): boolean {
  return getSession()?.profile.id === upload.ownerId;
}

function isCreationQueued(itemId: string): boolean {
  const { writes } = useWriteQueueStore.getState();
  return writes.some((write) => write.kind === 'createItem' && write.recordId === itemId);
}

async function sendUpload(device: DeviceServices, upload: PhotoUpload): Promise<void> {
  const { itemId } = upload;
  try {
    const photo = await device.photos.getUploadPart(upload.fileName);
    if (!photo) throw new ApiError('validation_error');
    if (!isOwnerSignedIn(upload)) return;
    const { data: urls } = await api.uploadItemPhoto({
      path: { itemId },
      body: { photo },
      bodySerializer: serializeMultipartBody,
      headers: { 'Idempotency-Key': upload.id },
      timeout: UPLOAD_TIMEOUT_MS,
    });
    const item = findCachedItem(itemId);
    if (item) cacheItem({ ...item, ...urls });
    markQueriesStale();
  } catch (error) {
    return handleUploadError(device, upload, error);
  }
  await removeUpload(device.photos, upload);
}

async function handleUploadError(
  { photos, crashReporter }: DeviceServices,
  upload: PhotoUpload,
  error: unknown,
): Promise<void> {
  if (hasErrorCode(error, 'not_found')) {
    // Items are never deleted: the creation was discarded, unless a correction has queued it again.
    const isDiscarded =
      !isCreationQueued(upload.itemId) && resolveRecordId(upload.itemId) === upload.itemId;
    if (isDiscarded) await removeUpload(photos, upload);
    return;
  }

  // These go offline or sign out, and the upload starts again when that ends.
  const interruptionCount = upload.interruptionCount + 1;
  const isInterruption = hasErrorCode(error, 'network', 'service_unavailable', 'not_authenticated');
  if (isInterruption && interruptionCount < MAX_INTERRUPTION_COUNT) {
    return updateUpload(upload.id, { interruptionCount });
  }

  if (!(error instanceof ApiError)) crashReporter.reportError(error);
  const { code, details } = error instanceof ApiError ? error : new ApiError('validation_error');
  crashReporter.reportFailedSync({ kind: 'uploadItemPhoto', code });
  await updateUpload(upload.id, { failure: { code, details } });
}
