import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { useDevice } from '../../../services/device';
import { useSessionStore } from '../../../stores/session';

/** The image source of the local `fileName` when there is one, and otherwise of the server's `url`. */
export function usePhotoSource(
  fileName: string | null | undefined,
  url: string | null | undefined,
): ImageSource | null {
  const { photos } = useDevice();
  const token = useSessionStore((state) => state.session?.token);
  return useMemo(() => {
    if (fileName) return { uri: photos.getPhotoUri(fileName) };
    return url && token ? photos.getServerPhotoSource(url, token) : null;
  }, [photos, fileName, url, token]);
}
