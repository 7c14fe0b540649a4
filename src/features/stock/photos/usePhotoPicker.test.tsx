import { act, render, screen } from '@testing-library/react-native';

import { App } from '../../../App';
import { submitWrite } from '../../../services/offline';
import { deleteWrites, getWrites } from '../../../services/offline/queueStorage';
import { createFakeDevice } from '../../../testing/fakeDevice';
import {
  fillField,
  flushUpdates,
  press,
  waitForTabTransition,
} from '../../../testing/interactions';
import { API_URL, buildErrorReply, buildListReply } from '../../../testing/mockApi';
import { mockBackend } from '../../../testing/mockBackend';
import { BANGSAR, WORKER } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';
import { buildRequest } from '../../../testing/serviceHarness';

async function pressCamera(photos) {
  mockBackend(WORKER).on('GET /products', buildListReply([]));
  const device = await renderApp(WORKER, createFakeDevice({ photos }));
  await press('Add item');
  await fillField('Name', 'Skol 500ml');
  await press('Camera');
  return device;
}

async function restartApp(device) {
  screen.unmount();
  await flushUpdates();
  render(<App device={device} apiUrl={API_URL} />);
  await flushUpdates();
  await waitForTabTransition();
}

test('the form and its photo return after the process ends behind the camera', async () => {
  const device = await pressCamera({
    pickPhoto: () => new Promise(() => {}),
    recoverPendingPhoto: async () => 'recovered.jpg',
  });

  await restartApp(device);

  expect(await screen.findByDisplayValue('Skol 500ml')).toBeOnTheScreen();
  expect(device.photos.getPhotoUri).toHaveBeenCalledWith('recovered.jpg');
});

test('an edit that returns after its write was sent does not add a second item', async () => {
  const server = mockBackend(WORKER);
  server.on('GET /products', buildListReply([]));
  server.on('POST /items', buildErrorReply(429, 'throttled'));
  const photos = {
    pickPhoto: () => new Promise(() => {}),
    recoverPendingPhoto: async () => 'recovered.jpg',
  };
  const device = await renderApp(WORKER, createFakeDevice({ photos }));
  const body = {
    outletId: BANGSAR.id,
    name: 'Stout',
    category: 'beer',
    unit: 'can',
    openingQuantity: 12,
  };
  await act(() => submitWrite(buildRequest('createItem', 'stout', body)));
  await press(/Stout/);
  await press(/^In 12/);
  await press('Edit');
  await press('Camera');
  await act(() => deleteWrites(getWrites()));
  await restartApp(device);
  await screen.findByDisplayValue('Stout');

  await press('Add item');

  expect(await screen.findByText(/already saved as you first entered it/)).toBeOnTheScreen();
  expect(getWrites()).toEqual([]);
});

test('a denied camera offers the system settings', async () => {
  const device = await pressCamera({
    pickPhoto: async () => ({ status: 'denied', canAskAgain: false }),
  });

  await press('Open Settings');

  expect(device.links.openSettings).toHaveBeenCalledTimes(1);
});

test('the form returns after the process ends behind the system settings', async () => {
  const device = await pressCamera({
    pickPhoto: async () => ({ status: 'denied', canAskAgain: false }),
  });
  await press('Open Settings');

  await restartApp(device);

  expect(await screen.findByDisplayValue('Skol 500ml')).toBeOnTheScreen();
});

test('discarding the form deletes its photo', async () => {
  const device = await pressCamera({});

  await press('Back');
  await press('Discard');

  expect(device.photos.deletePhoto).toHaveBeenCalledWith('photo.jpg');
});
