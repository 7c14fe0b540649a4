/** Android may destroy the activity behind the picker, so what the photo is for is stored first. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { askConfirmation, useToast } from '../../../components/feedback';
import { useDevice, type PhotoOrigin, type PhotoPickResult } from '../../../services/device';
import type { PhotoRequest } from '../../../stores/photoQueue';
import { getSession } from '../../../stores/session';
import type { AddItemValues } from '../utils/itemForm';
import { enqueuePhoto } from './photoQueue';

export type PhotoTarget =
  | { kind: 'newItem'; values: AddItemValues; editedWriteId?: string }
  | { kind: 'item'; request: Omit<PhotoRequest, 'fileName'> };

function getDraftKey(): string {
  return `draft/photoTarget/1/${getSession()?.profile.id}`;
}

function waitForForeground(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

/** Returns the handler of the Camera and Gallery buttons. */
export function usePhotoPicker(
  target: PhotoTarget,
  onPicked: (fileName: string) => unknown,
): (origin: PhotoOrigin) => Promise<void> {
  const { t } = useTranslation();
  const toast = useToast();
  const { photos, links, crashReporter } = useDevice();
  const isPicking = useRef(false);

  async function explainDenial(): Promise<void> {
    const opensSettings = await askConfirmation({
      title: t('stock.photo.deniedTitle'),
      message: t('stock.photo.deniedMessage'),
      confirmLabel: t('stock.photo.openSettings'),
      cancelLabel: t('stock.photo.skip'),
    });
    if (!opensSettings) return;
    await links.openSettings();
    // iOS ends the process when its camera permission changes, so the draft stays until the return.
    await waitForForeground();
  }

  async function launchPicker(origin: PhotoOrigin, draftKey: string): Promise<PhotoPickResult> {
    isPicking.current = true;
    try {
      await AsyncStorage.setItem(draftKey, JSON.stringify(target));
      return await photos.pickPhoto(origin);
    } finally {
      isPicking.current = false;
    }
  }

  return async function pickPhoto(origin) {
    if (isPicking.current) return;
    const draftKey = getDraftKey();
    try {
      const result = await launchPicker(origin, draftKey);
      if (result.status === 'picked') await onPicked(result.fileName);
      if (result.status === 'denied') await explainDenial();
    } catch (error) {
      crashReporter.reportError(error);
      toast.showError(t('stock.photo.pickFailed'));
    }
    await AsyncStorage.removeItem(draftKey).catch(crashReporter.reportError);
  };
}

/** Resumes a pick that the end of the process interrupted. Call it from the first screen. */
export function usePhotoRecovery(): void {
  const navigation = useNavigation();
  const { photos, crashReporter } = useDevice();

  useEffect(() => {
    async function recoverPick(): Promise<void> {
      const draftKey = getDraftKey();
      const storedTarget = await AsyncStorage.getItem(draftKey);
      if (storedTarget === null) return;
      const target = JSON.parse(storedTarget) as PhotoTarget;
      const fileName = await photos.recoverPendingPhoto().catch(crashReporter.reportError);

      if (target.kind === 'newItem') {
        const { values, editedWriteId } = target;
        const draft = { ...values, photoFileName: fileName || values.photoFileName };
        navigation.navigate('AddItem', { draft, editedWriteId });
      } else if (fileName) {
        await enqueuePhoto(photos, { ...target.request, fileName });
      }
      await AsyncStorage.removeItem(draftKey);
    }
    recoverPick().catch(crashReporter.reportError);
  }, [navigation, photos, crashReporter]);
}
