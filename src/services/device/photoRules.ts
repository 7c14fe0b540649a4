import type { ImageSource } from 'expo-image';

export const MAX_PHOTO_SIDE_PX = 1280;
export const PHOTO_JPEG_QUALITY = 0.8;

interface Size {
  width: number;
  height: number;
}

/** Scales `size` down to `MAX_PHOTO_SIDE_PX` on its longer side, and never up. */
export function getStoredPhotoSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function buildServerPhotoSource(apiUrl: string, url: string, token: string): ImageSource {
  return {
    uri: url.startsWith('/') ? `${apiUrl}${url}` : url,
    headers: { Authorization: `Bearer ${token}` },
  };
}
