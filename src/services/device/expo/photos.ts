import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { buildServerPhotoSource, getStoredPhotoSize, PHOTO_JPEG_QUALITY } from '../photoRules';
import type { PhotoOrigin, PhotoPickResult, Photos } from '../types';
import { createFilePart } from './filePart';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'] };

export function createPhotos(apiUrl: string): Photos {
  return {
    pickPhoto,
    recoverPendingPhoto,
    getPhotoUri: (fileName) => getPhotoFile(fileName).uri,

    async getUploadPart(fileName) {
      const { exists, uri } = getPhotoFile(fileName);
      return exists ? createFilePart({ uri, name: fileName, type: 'image/jpeg' }) : null;
    },

    async deletePhoto(fileName) {
      const file = getPhotoFile(fileName);
      if (file.exists) {
        file.delete();
      }
    },

    getServerPhotoSource: (url, token) => buildServerPhotoSource(apiUrl, url, token),

    async clearImageCaches() {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}

async function pickPhoto(origin: PhotoOrigin): Promise<PhotoPickResult> {
  // The system's gallery picker needs no permission.
  if (origin === 'camera') {
    const { granted, canAskAgain } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) {
      return { status: 'denied', canAskAgain };
    }
  }
  const launchPicker =
    origin === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
  return asset
    ? { status: 'picked', fileName: await storePhoto(asset.uri) }
    : { status: 'cancelled' };
}

async function recoverPendingPhoto(): Promise<string | null> {
  const result = await ImagePicker.getPendingResultAsync();
  if (result && 'code' in result) {
    throw new Error(`The pending photo pick failed with ${result.code}: ${result.message}`);
  }
  const asset = result?.assets?.[0];
  return asset ? storePhoto(asset.uri) : null;
}

/** The picker's result can be HEIC, and lies in the cache directory, which the OS may purge. */
async function storePhoto(sourceUri: string): Promise<string> {
  const jpegUri = await convertToJpeg(sourceUri);
  const fileName = `${randomUUID()}.jpg`;
  getPhotoDirectory().create({ idempotent: true });
  await new File(jpegUri).move(getPhotoFile(fileName));
  return fileName;
}

async function convertToJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The size comes from the decoded image, because the picker can report 0.
  const original = await context.renderAsync();
  const resized = await context.resize(getStoredPhotoSize(original)).renderAsync();
  const { uri } = await resized.saveAsync({
    format: SaveFormat.JPEG,
    compress: PHOTO_JPEG_QUALITY,
  });
  // A decoded camera photo takes about 50 MB of native memory until it is released.
  original.release();
  resized.release();
  context.release();
  return uri;
}

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function getPhotoFile(fileName: string): File {
  return new File(getPhotoDirectory(), fileName);
}
