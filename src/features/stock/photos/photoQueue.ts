/** The stored photo uploads. They are apart from the write queue, so a slow one delays no sale. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { ApiError, type StaffProfile } from '../../../services/api';
import type { Photos } from '../../../services/device';
import { readEntries, stampOccurrence } from '../../../services/offline';
import {
  usePhotoQueueStore,
  type PhotoRequest,
  type PhotoUpload,
} from '../../../stores/photoQueue';
import { getSession } from '../../../stores/session';

const KEY_PREFIX = 'queue/photo/';
const FORMAT_VERSION = 1;

export function getUploads(): PhotoUpload[] {
  return usePhotoQueueStore.getState().uploads;
}

export async function loadPhotoQueue(): Promise<void> {
  const entries = await readEntries(KEY_PREFIX);
  setUploads(entries.map(([, value]) => JSON.parse(value) as PhotoUpload));
}

/** Replaces the account's earlier photo of the item, if that is still waiting. */
export async function enqueuePhoto(photos: Photos, request: PhotoRequest): Promise<void> {
  const author = getSession()?.profile;
  if (!author) throw new ApiError('not_authenticated');
  const earlierUploads = getUploads().filter(
    (upload) => upload.itemId === request.itemId && upload.ownerId === author.id,
  );
  const upload: PhotoUpload = {
    ...request,
    version: FORMAT_VERSION,
    id: randomUUID(),
    ownerId: author.id,
    authorName: author.displayName,
    occurredAt: stampOccurrence(),
    interruptionCount: 0,
    failure: null,
  };
  await storeUpload(upload);
  setUploads([...getUploads(), upload]);
  for (const earlierUpload of earlierUploads) await removeUpload(photos, earlierUpload);
}

/** Does nothing when the upload was removed meanwhile. */
export async function updateUpload(uploadId: string, changes: Partial<PhotoUpload>): Promise<void> {
  const upload = getUploads().find(({ id }) => id === uploadId);
  if (!upload) return;
  const updatedUpload = { ...upload, ...changes };
  setUploads(getUploads().map((other) => (other === upload ? updatedUpload : other)));
  await storeUpload(updatedUpload);
}

/** Lets `admin` send photos that other people left on this phone. */
export async function takeOverUploads(uploads: PhotoUpload[], admin: StaffProfile): Promise<void> {
  const owner = { ownerId: admin.id, authorName: admin.displayName };
  for (const { id } of uploads) await updateUpload(id, owner);
}

export async function removeUpload(photos: Photos, upload: PhotoUpload): Promise<void> {
  setUploads(getUploads().filter(({ id }) => id !== upload.id));
  await AsyncStorage.removeItem(KEY_PREFIX + upload.id);
  await deleteUnqueuedPhoto(photos, upload.fileName);
}

export async function deleteUnqueuedPhoto(photos: Photos, fileName: string): Promise<void> {
  if (!getUploads().some((upload) => upload.fileName === fileName))
    await photos.deletePhoto(fileName);
}

async function storeUpload(upload: PhotoUpload): Promise<void> {
  try {
    await AsyncStorage.setItem(KEY_PREFIX + upload.id, JSON.stringify(upload));
  } catch (cause) {
    throw new ApiError('storage', { cause });
  }
}

function setUploads(uploads: PhotoUpload[]): void {
  uploads.sort((first, second) => Date.parse(first.occurredAt) - Date.parse(second.occurredAt));
  usePhotoQueueStore.setState({ uploads });
}
