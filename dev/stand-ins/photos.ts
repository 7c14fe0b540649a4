import type { ImageSource } from 'expo-image';

import type { Photos } from '../../src/services/device';
import {
  buildServerPhotoSource,
  getStoredPhotoSize,
  PHOTO_JPEG_QUALITY,
} from '../../src/services/device/photoRules';
import { chooseFile } from './browserFiles';
import { getCameraPermission } from './cameraPermission';

/** Keeps each photo in localStorage as a data URL, so that a queued upload survives a reload. */
export function createPhotos(apiUrl: string): Photos {
  // An img element cannot send headers, so expo-image fetches the photo itself, and does so
  // again whenever the identity of the source changes.
  const sourceCache = new Map<string, ImageSource>();

  return {
    async pickPhoto(origin) {
      const permission = getCameraPermission();
      if (origin === 'camera' && permission.status === 'denied') {
        return permission;
      }
      const file = await chooseFile('image/*');
      if (file === null) {
        return { status: 'cancelled' };
      }
      const fileName = `${Date.now()}.jpg`;
      localStorage.setItem(getStorageKey(fileName), await convertToJpegDataUrl(file));
      return { status: 'picked', fileName };
    },

    recoverPendingPhoto: async () => null,
    getPhotoUri: (fileName) => localStorage.getItem(getStorageKey(fileName)) ?? '',

    async getUploadPart(fileName) {
      const dataUrl = localStorage.getItem(getStorageKey(fileName));
      if (dataUrl === null) {
        return null;
      }
      const blob = await (await fetch(dataUrl)).blob();
      return new File([blob], fileName, { type: blob.type });
    },

    deletePhoto: async (fileName) => localStorage.removeItem(getStorageKey(fileName)),

    getServerPhotoSource(url, token) {
      const cacheKey = `${token} ${url}`;
      const source = sourceCache.get(cacheKey) ?? buildServerPhotoSource(apiUrl, url, token);
      sourceCache.set(cacheKey, source);
      return source;
    },

    clearImageCaches: async () => sourceCache.clear(),
  };
}

function getStorageKey(fileName: string): string {
  return `standIn.photo.${fileName}`;
}

async function convertToJpegDataUrl(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const canvas = Object.assign(document.createElement('canvas'), getStoredPhotoSize(bitmap));
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', PHOTO_JPEG_QUALITY);
}
