import { render, screen } from '@testing-library/react-native';

import { App } from '../../../App';
import { createFakeDevice } from '../../../testing/fakeDevice';
import {
  fillField,
  flushUpdates,
  press,
  waitForTabTransition,
} from '../../../testing/interactions';
import { API_URL, buildListReply } from '../../../testing/mockApi';
import { mockBackend } from '../../../testing/mockBackend';
import { WORKER } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';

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
