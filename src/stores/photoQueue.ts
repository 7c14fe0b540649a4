import { create } from 'zustand';

import type { ErrorDescription } from '../services/api';

export interface PhotoRequest {
  itemId: string;
  itemName: string;
  outletId: string;
  fileName: string;
}

export interface PhotoUpload extends PhotoRequest {
  version: number;
  /** Also the idempotency key. */
  id: string;
  /** The account that sends it: its author, or an admin who took it over. */
  ownerId: string;
  authorName: string;
  occurredAt: string;
  interruptionCount: number;
  /** Set while the upload waits for Retry or Remove. */
  failure: ErrorDescription | null;
}

/** A mirror of every account's stored uploads, oldest first. Only `features/stock/photos` changes it. */
export const usePhotoQueueStore = create<{ uploads: PhotoUpload[] }>(() => ({ uploads: [] }));
