import { act, render, screen } from '@testing-library/react-native';

import { App } from '../../../App';
import { queryClient, submitWrite } from '../../../services/offline';
import { fillField, flushUpdates, press } from '../../../testing/interactions';
import { API_URL, buildErrorReply, buildListReply } from '../../../testing/mockApi';
import { mockBackend } from '../../../testing/mockBackend';
import { ADMIN, BANGSAR, WORKER } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';
import { buildItem, buildMovement } from '../../../testing/stockRecords';
import { ItemThumbnail } from '../components/ItemThumbnail';

// Each render of a row renders its thumbnail once.
jest.mock('../components/ItemThumbnail', () => ({ ItemThumbnail: jest.fn(() => null) }));

const MOVEMENTS_ROUTE = 'POST /items/item-tiger/movements';

function mockStock() {
  const server = mockBackend(WORKER);
  const crisps = buildItem({ id: 'item-crisps', name: 'Crisps', category: 'snacks' });
  server.on('GET /items', buildListReply([crisps, buildItem()]));
  server.on('GET /items/item-tiger/movements', buildListReply([]));
  return server;
}

async function openForm(action) {
  await press(/Tiger Beer/);
  await press(action);
}

test('one movement renders its own row again, and no other', async () => {
  const result = { item: buildItem({ quantity: 9 }), movement: buildMovement() };
  mockStock().on(MOVEMENTS_ROUTE, { status: 201, body: result });
  await renderApp(WORKER);
  await screen.findByText('Crisps');
  ItemThumbnail.mockClear();

  await act(() =>
    submitWrite({
      kind: 'createMovement',
      recordId: 'item-tiger',
      recordLabel: 'Tiger Beer',
      outletId: BANGSAR.id,
      body: { type: 'out', reason: 'sale', quantity: 1 },
    }),
  );

  await screen.findByText('9');
  const renderedNames = new Set(ItemThumbnail.mock.calls.map(([{ item }]) => item.name));
  expect(renderedNames).toEqual(new Set(['Tiger Beer']));
});

test('a cold start shows the cached list before any request returns', async () => {
  const server = mockStock();
  const device = await renderApp(WORKER);
  await screen.findByText('Crisps');
  screen.unmount();
  await flushUpdates();
  for (const route of ['GET /items', 'GET /outlets', 'GET /auth/me', 'GET /settings']) {
    server.on(route, () => new Promise(() => {}));
  }

  render(<App device={device} apiUrl={API_URL} />);

  expect(await screen.findByText('Crisps')).toBeOnTheScreen();
});

test('a category chip hides the other categories', async () => {
  mockStock();
  await renderApp(WORKER);
  await screen.findByText('Tiger Beer');

  await press('Snacks', 'radio');

  expect(screen.queryByText('Tiger Beer')).toBeNull();
  expect(screen.getByText('Crisps')).toBeOnTheScreen();
});

test('a failed load offers a retry and does not look empty', async () => {
  mockStock().on('GET /items', buildErrorReply(500, 'server_error'));

  await renderApp(WORKER);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText('Add your first item')).toBeNull();
});

test('an empty list tells an admin about the import', async () => {
  mockBackend(ADMIN);

  await renderApp(ADMIN);

  expect(await screen.findByText(/import a spreadsheet in the Admin tab/)).toBeOnTheScreen();
});

test('a worker has no menu on an item', async () => {
  mockStock();
  await renderApp(WORKER);

  await press(/Tiger Beer/);

  await screen.findByText('No movements yet');
  expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
});

test('a blank count is not saved as zero', async () => {
  const server = mockStock();
  await renderApp(WORKER);
  await openForm('Count stock');

  await press('Save');

  expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
  expect(server.getRequests(MOVEMENTS_ROUTE)).toEqual([]);
});

test('more than 500 units asks first', async () => {
  const server = mockStock();
  await renderApp(WORKER);
  await openForm('Stock In');
  await fillField('Quantity', '501');

  await press('Add 501 cans');

  expect(await screen.findByText('Is 501 cans right?')).toBeOnTheScreen();
  expect(server.getRequests(MOVEMENTS_ROUTE)).toEqual([]);
  await press('Cancel');
});

test('offline, a stock-out above the pending quantity is refused', async () => {
  const server = mockStock();
  await renderApp(WORKER);
  await screen.findByText('Tiger Beer');
  server.isUnreachable = true;
  await openForm('Stock Out');
  await fillField('Quantity', '7');
  await press('Take out 7 cans');
  await press('Stock Out');
  await fillField('Quantity', '5');

  await press('Take out 5 cans');

  expect(await screen.findByText('Only 3 in stock')).toBeOnTheScreen();
});

test('a movement whose reply was lost shows once after a refetch', async () => {
  const server = mockStock();
  server.on(MOVEMENTS_ROUTE, 'networkError');
  await renderApp(WORKER);
  await openForm('Stock Out');
  await press('Take out 1 can');
  server.on('GET /items', buildListReply([buildItem({ quantity: 9 })]));
  server.on('GET /items/item-tiger/movements', buildListReply([buildMovement()]));

  await act(() => queryClient.refetchQueries({ type: 'active' }));
  await flushUpdates();

  expect(screen.getByLabelText('9 cans')).toBeOnTheScreen();
  expect(screen.getAllByText('Out 1 · Sale')).toHaveLength(1);
});
