import { useEffect } from 'react';

import { useOwnUploads } from '../../../hooks/useQueuedWrites';
import { i18n } from '../../../i18n';
import { describeErrorCode } from '../../../i18n/describeError';
import type { ErrorDescription } from '../../../services/api';
import { useDevice, type DeviceServices } from '../../../services/device';
import { usePhotoQueueStore, type PhotoUpload } from '../../../stores/photoQueue';
import { useProfile } from '../../../stores/session';
import { loadPhotoQueue, removeUpload, updateUpload } from './photoQueue';
import { startPhotoUploader } from './photoUploader';

interface PhotoUploads {
  waiting: PhotoUpload[];
  failed: PhotoUpload[];
  retry: (upload: PhotoUpload) => void;
  remove: (upload: PhotoUpload) => void;
}

/** Runs the upload queue. `isReady` means that the session and the write queue are loaded. */
export function usePhotoUploader(device: DeviceServices, isReady: boolean): void {
  useEffect(() => {
    if (!isReady) return;
    const started = loadPhotoQueue().then(
      () => startPhotoUploader(device),
      device.crashReporter.reportError,
    );
    return () => void started.then((stopUploader) => stopUploader?.());
  }, [device, isReady]);
}

/** The signed-in account's photos that are not on the server yet. */
export function usePhotoUploads(): PhotoUploads {
  const { photos, crashReporter } = useDevice();
  const uploads = useOwnUploads();
  return {
    waiting: uploads.filter((upload) => !upload.failure),
    failed: uploads.filter((upload) => upload.failure),
    retry: ({ id }) =>
      void updateUpload(id, { failure: null, interruptionCount: 0 }).catch(
        crashReporter.reportError,
      ),
    remove: (upload) => void removeUpload(photos, upload).catch(crashReporter.reportError),
  };
}

export function useItemUpload(itemId: string | undefined): PhotoUpload | undefined {
  const ownerId = useProfile()?.id;
  return usePhotoQueueStore((state) =>
    state.uploads.find((upload) => upload.itemId === itemId && upload.ownerId === ownerId),
  );
}

export function describePhotoFailure(failure: ErrorDescription): string {
  if (failure.code === 'validation_error') return i18n.t('stock.photo.failedUnreadable');
  if (failure.code === 'permission_denied') return i18n.t('stock.photo.failedExists');
  return describeErrorCode(failure);
}
