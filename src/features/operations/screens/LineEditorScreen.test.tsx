import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../testing/fakeDevice';
import { fillField, flushUpdates, press } from '../../../testing/interactions';
import { buildListReply } from '../../../testing/mockApi';
import { mockBackend } from '../../../testing/mockBackend';
import { BANGSAR, CHERAS, WORKER } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';
import { buildItem } from '../../../testing/stockRecords';
import { createDraft } from '../utils/draft';

const TIGER = buildItem({ barcode: '9551000100074' });

async function startApp(items = [TIGER], device = createFakeDevice()) {
  const server = mockBackend(WORKER);
  server.on('GET /items', buildListReply(items));
  await renderApp(WORKER, device);
  return device;
}

async function storeDraft(kind, items, { staffId = WORKER.id, outletId = BANGSAR.id } = {}) {
  const lines = items.map(({ id, name }) => ({
    id: `line-${id}`,
    itemId: id,
    itemName: name,
    quantity: 9,
    enteredAt: '2026-01-02T00:00:00.000Z',
    stockAtEntry: 10,
  }));
  const draft = JSON.stringify({ ...createDraft(kind), lines });
  await AsyncStorage.setItem(`draft/${staffId}/${outletId}/${kind}`, draft);
}

async function openEditor(title = /Receive a delivery/) {
  await press('Stock actions');
  await press(title);
  await screen.findByPlaceholderText('Name or barcode');
}

test('a scan opens the line with a haptic', async () => {
  const device = await startApp();
  await openEditor();
  await press('Scan the first item');

  fireEvent(await screen.findByTestId('barcode-camera'), 'scan', '9551000100074');
  await flushUpdates();

  expect(await screen.findByText('Add 1 can to the list')).toBeOnTheScreen();
  expect(device.haptics.notifySuccess).toHaveBeenCalledTimes(1);
});

test('the torch button turns the torch on', async () => {
  await startApp();
  await openEditor();
  await press('Scan the first item');

  await press('Turn the torch on');

  expect(screen.getByTestId('barcode-camera')).toHaveProp('isTorchOn', true);
});

test('a blocked camera leads to the system settings', async () => {
  const getCameraPermission = async () => ({ status: 'denied', canAskAgain: false });
  const device = await startApp([TIGER], createFakeDevice({ scanner: { getCameraPermission } }));
  await openEditor();
  await press('Scan the first item');

  await press('Open settings');

  expect(device.links.openSettings).toHaveBeenCalledTimes(1);
});

test('a line that cannot be stored keeps its sheet open', async () => {
  await startApp();
  await openEditor();
  await press(/Tiger Beer/);
  await fillField('Quantity', '24');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

  await press('Add 24 cans to the list');

  expect(await screen.findByText(/could not be saved on the phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('24');
});

test.each([
  ['account', { staffId: 'staff-other' }],
  ['outlet', { outletId: CHERAS.id }],
])('the draft of another %s is not shown', async (_name, owner) => {
  await startApp();
  await storeDraft('stockIn', [TIGER], owner);

  await openEditor();

  expect(screen.getByRole('button', { name: 'Scan the first item' })).toBeOnTheScreen();
});

test('a line whose item was archived stops the save', async () => {
  await startApp();
  await storeDraft('stockIn', [TIGER, { id: 'item-milo', name: 'Milo 240ml' }]);
  await openEditor();
  await press('Review 2 items');

  await press('Bring in 2 items');

  expect(await screen.findByText(/Change or remove the 1 item/)).toBeOnTheScreen();
});

test('a stock take of 2,000 lines renders only the rows in view', async () => {
  const items = Array.from({ length: 2000 }, (_, index) => ({
    ...TIGER,
    id: `item-${index}`,
    name: `Drink ${index}`,
  }));
  await startApp(items);
  await storeDraft('stockTake', items);

  await openEditor(/Stock take/);

  expect(screen.getByText('2,000 of 2,000 counted')).toBeOnTheScreen();
  expect(screen.getAllByText('10 cans in stock').length).toBeLessThan(50);
});
