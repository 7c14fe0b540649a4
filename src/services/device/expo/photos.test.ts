import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { createPhotos } from './photos';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const PICKED_RESULT = { canceled: false, assets: [{ uri: 'file:///mock/cache/original.heic' }] };
const photos = createPhotos('https://api.example.com');

/** Saves the format and size as the file's text, so that a test can read what was stored. */
function createManipulatorContext() {
  let size = { width: 3024, height: 4032 };
  const saveAsync = async ({ format }) => {
    const file = new File(Paths.cache, 'converted');
    file.write(`${format} ${size.width}x${size.height}`);
    return { uri: file.uri };
  };
  const context = {
    resize(newSize) {
      size = newSize;
      return context;
    },
    renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
  return context;
}

beforeEach(() => {
  jest.mocked(ImageManipulator.manipulate).mockImplementation(createManipulatorContext);
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(PICKED_RESULT);
});

test('a picked photo is stored as a JPEG of at most 1280 px', async () => {
  const { fileName } = await photos.pickPhoto('gallery');

  expect(await new File(photos.getPhotoUri(fileName)).text()).toBe('jpeg 960x1280');
});

test('a picked photo has a relative name in the documents directory', async () => {
  const { fileName } = await photos.pickPhoto('gallery');

  expect(photos.getPhotoUri(fileName)).toBe(`file:///mock/document/photos/${fileName}`);
});

test('the gallery requests no permission', async () => {
  await photos.pickPhoto('gallery');

  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('the camera opens once its permission is granted', async () => {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue(PICKED_RESULT);

  const result = await photos.pickPhoto('camera');

  expect(result.status).toBe('picked');
  expect(ImagePicker.launchCameraAsync).toHaveBeenCalledTimes(1);
});

test.each([true, false])('a denied camera reports canAskAgain %s', async (canAskAgain) => {
  jest
    .mocked(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted: false, canAskAgain });

  expect(await photos.pickPhoto('camera')).toEqual({ status: 'denied', canAskAgain });
});

test('a cancelled pick reports cancelled', async () => {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pickPhoto('gallery')).toEqual({ status: 'cancelled' });
});

test('a pick that outlived the activity is recovered', async () => {
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(PICKED_RESULT);

  const fileName = await photos.recoverPendingPhoto();

  expect(await new File(photos.getPhotoUri(fileName)).text()).toBe('jpeg 960x1280');
});

test('recovery returns null when no pick is pending', async () => {
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(null);

  expect(await photos.recoverPendingPhoto()).toBeNull();
});

test('recovery rejects when the pending pick failed', async () => {
  jest
    .mocked(ImagePicker.getPendingResultAsync)
    .mockResolvedValue({ code: 'ERR_READ', message: 'Unreadable' });

  await expect(photos.recoverPendingPhoto()).rejects.toThrow('ERR_READ');
});

test('the upload part has the URI, name and MIME type', async () => {
  const { fileName } = await photos.pickPhoto('gallery');

  expect(await photos.getUploadPart(fileName)).toEqual({
    uri: `file:///mock/document/photos/${fileName}`,
    name: fileName,
    type: 'image/jpeg',
  });
});

test('a deleted photo has no upload part', async () => {
  const { fileName } = await photos.pickPhoto('gallery');

  await photos.deletePhoto(fileName);

  expect(await photos.getUploadPart(fileName)).toBeNull();
});

test('deleting a missing photo succeeds', async () => {
  await expect(photos.deletePhoto('missing.jpg')).resolves.toBeUndefined();
});

test('clearImageCaches clears the memory and disk caches', async () => {
  await photos.clearImageCaches();

  expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});
