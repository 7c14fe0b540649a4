import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../testing/fakeDevice';
import { flushUpdates, press } from '../../../testing/interactions';
import { buildErrorReply, type MockReply } from '../../../testing/mockApi';
import { mockBackend } from '../../../testing/mockBackend';
import { ADMIN } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';

const ROUTE = 'POST /imports/items';
const RESULT = {
  createdCount: 1,
  skippedCount: 0,
  errorCount: 0,
  created: [{ rowNumber: 2, name: 'Milo', category: 'drinks', unit: 'can', quantity: 24 }],
  skipped: [],
  errors: [],
  ignoredHeadings: [],
  unmappedCategories: [],
  stores: [],
  store: null,
};

async function chooseFile(reply: MockReply, device = createFakeDevice()) {
  const server = mockBackend(ADMIN);
  server.on(ROUTE, reply);
  await renderApp(ADMIN, device);
  await press('Admin', 'tab');
  await press(/Import/);
  await press('Choose file');
  await flushUpdates();
  return server;
}

test('a double tap on the confirm button imports once', async () => {
  const server = await chooseFile({ body: RESULT });
  const button = await screen.findByRole('button', { name: 'Import 1 item' });

  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText('1 item imported');

  const dryRunValues = server
    .getRequests(ROUTE)
    .map(({ body }) => (body as FormData).get('dryRun'));
  expect(dryRunValues).toEqual(['true', 'false']);
});

test('a file over 10 MB is refused without an upload', async () => {
  const document = { name: 'large.csv', sizeInBytes: 10_485_761, part: new Blob([]) };
  const device = createFakeDevice({ documents: { pickSpreadsheet: async () => document } });

  const server = await chooseFile({ body: RESULT }, device);

  expect(await screen.findByText(/at most 10 MB/)).toBeOnTheScreen();
  expect(server.getRequests(ROUTE)).toEqual([]);
});

test('a file with too many rows is told the limit', async () => {
  await chooseFile(
    buildErrorReply(413, 'payload_too_large', { reason: 'too_many_rows', limit: 50_000 }),
  );

  expect(await screen.findByText(/more than 50,000 rows/)).toBeOnTheScreen();
});

test('a preview that failed on the server can be tried again', async () => {
  const server = await chooseFile(buildErrorReply(500, 'server_error'));
  server.on(ROUTE, { body: RESULT });

  await press('Try again');

  expect(await screen.findByText('Milo')).toBeOnTheScreen();
});

test('a shortened list says how many rows the file has', async () => {
  await chooseFile({ body: { ...RESULT, createdCount: 1200 } });

  expect(await screen.findByText('Showing the first 1 of 1,200 rows')).toBeOnTheScreen();
});
