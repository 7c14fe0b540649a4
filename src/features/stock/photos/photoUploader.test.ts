import { discardWrite, redirectDependents } from '../../../services/offline';
import { signIn, signOut } from '../../../services/session';
import { useWriteQueueStore } from '../../../stores/writeQueue';
import { buildErrorReply } from '../../../testing/mockApi';
import { mockAccount } from '../../../testing/mockBackend';
import { ADMIN, BANGSAR, WORKER } from '../../../testing/records';
import {
  buildMovement,
  buildRequest,
  CREDENTIALS,
  ServiceHarness,
} from '../../../testing/serviceHarness';
import { enqueuePhoto, getUploads, loadPhotoQueue } from './photoQueue';
import { startPhotoUploader } from './photoUploader';

const PHOTO_ROUTE = 'POST /items/lager/photo';
const UPLOADED = { status: 201, body: { photoUrl: '/a.jpg', thumbnailUrl: '/b.jpg' } };

let harness;
let stopUploader;

async function restartUploader() {
  stopUploader?.();
  await loadPhotoQueue();
  stopUploader = startPhotoUploader(harness.device);
  await jest.advanceTimersByTimeAsync(0);
}

async function addPhoto(fields = {}) {
  const request = { itemId: 'lager', itemName: 'Lager', outletId: BANGSAR.id, fileName: 'a.jpg' };
  await enqueuePhoto(harness.device.photos, { ...request, ...fields });
  await jest.advanceTimersByTimeAsync(0);
}

async function failCreationWithPhoto() {
  harness.server.on('POST /items', buildErrorReply(409, 'item_exists', { itemId: 'lager' }));
  await harness.queueOffline(buildRequest('createItem', 'new-lager'));
  await addPhoto({ itemId: 'new-lager' });
  await harness.reconnect();
  return useWriteQueueStore.getState().writes[0];
}

async function switchAccount(profile) {
  await signOut(harness.device);
  harness.server.isUnreachable = false;
  mockAccount(harness.server, profile);
  await signIn(harness.device, CREDENTIALS);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  harness = await ServiceHarness.start();
  harness.server.on(PHOTO_ROUTE, UPLOADED);
  await restartUploader();
});

afterEach(() => {
  stopUploader();
  harness.stop();
});

test('an uploaded photo leaves the queue and the phone', async () => {
  await addPhoto();

  expect(harness.server.getRequests(PHOTO_ROUTE)).toHaveLength(1);
  expect(getUploads()).toEqual([]);
  expect(harness.device.photos.deletePhoto).toHaveBeenCalledWith('a.jpg');
});

test('a slow upload delays no sale', async () => {
  harness.holdReply(PHOTO_ROUTE);
  await addPhoto();

  await harness.queueOffline(buildMovement(2));
  await harness.reconnect();

  expect(harness.getSentQuantities()).toEqual([2]);
});

test("a photo waits while its item's creation is in Failed sync", async () => {
  await failCreationWithPhoto();

  expect(harness.server.getRequests('POST /items/new-lager/photo')).toEqual([]);
  expect(getUploads()).toMatchObject([{ failure: null }]);
});

test('a photo follows its item to the one that already existed', async () => {
  const creation = await failCreationWithPhoto();

  await redirectDependents(creation, 'lager');
  await jest.advanceTimersByTimeAsync(0);

  expect(harness.server.getRequests(PHOTO_ROUTE)).toHaveLength(1);
});

test('the photo of a discarded item is removed', async () => {
  const creation = await failCreationWithPhoto();

  await discardWrite(creation);
  await jest.advanceTimersByTimeAsync(0);

  expect(getUploads()).toEqual([]);
});

test('a photo survives a restart and a sign-out, and only its author sends it', async () => {
  await harness.queueOffline();
  await addPhoto();
  await restartUploader();

  await switchAccount(ADMIN);
  await switchAccount(WORKER);

  expect(harness.server.getRequests(PHOTO_ROUTE)).toMatchObject([
    { headers: { Authorization: 'Bearer token-staff-worker' } },
  ]);
});

test('a second photo of an item replaces the waiting one', async () => {
  await harness.queueOffline();
  await addPhoto();

  await addPhoto({ fileName: 'b.jpg' });

  expect(getUploads()).toMatchObject([{ fileName: 'b.jpg' }]);
});

test('an upload that keeps timing out fails after three attempts', async () => {
  harness.server.on(PHOTO_ROUTE, 'networkError');
  await addPhoto();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(harness.server.getRequests(PHOTO_ROUTE)).toHaveLength(3);
  expect(getUploads()).toMatchObject([{ failure: { code: 'network' } }]);
});

test('a photo whose file is missing fails', async () => {
  harness.device.photos.getUploadPart.mockResolvedValue(null);

  await addPhoto();

  expect(getUploads()).toMatchObject([{ failure: { code: 'validation_error' } }]);
});
