import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getToday } from '../../../hooks/useToday';
import { queryClient } from '../../../services/offline';
import { signOut } from '../../../services/session';
import {
  buildCustomerDetail,
  buildDirectoryCustomer,
  buildPointsEntry,
  buildVisit,
  CUSTOMER_ID,
  toDirectoryRow,
} from '../../../testing/customerRecords';
import { changeAppState, fillField, flushUpdates, press } from '../../../testing/interactions';
import { buildErrorReply, buildListReply, type MockReply } from '../../../testing/mockApi';
import { mockBackend } from '../../../testing/mockBackend';
import { CHERAS, SETTINGS, WORKER } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';
import { splitDate } from '../../../utils/calendar';

const CUSTOMER_PATH = `/customers/${CUSTOMER_ID}`;
const LOG_VISIT = `POST ${CUSTOMER_PATH}/visits`;
const GET_DIRECTORY = 'GET /customers/directory';

function buildDirectoryReply(pointsBalance: number, cursor: string) {
  const rows = [toDirectoryRow(buildDirectoryCustomer({ pointsBalance }))];
  return { body: { isFull: false, rows, deletedIds: [], cursor } };
}

/** Aisyah Rahman has 45 points. */
function mockCustomerBackend() {
  const server = mockBackend(WORKER);
  server.on(GET_DIRECTORY, buildDirectoryReply(45, 'cursor-1'));
  server.on(`GET ${CUSTOMER_PATH}`, { body: buildCustomerDetail() });
  server.on(`GET ${CUSTOMER_PATH}/visits`, buildListReply([]));
  server.on(`GET ${CUSTOMER_PATH}/points`, buildListReply([buildPointsEntry()]));
  server.on(LOG_VISIT, { status: 201, body: { visit: buildVisit(), pointsBalance: 65 } });
  return server;
}

async function openCustomer() {
  await renderApp(WORKER);
  await press('Customers', 'tab');
  await flushUpdates();
  await press(/Aisyah Rahman/);
  await flushUpdates();
}

async function typeSpend(amount: string) {
  await openCustomer();
  await press('Log visit + spend');
  await fillField('Amount spent', amount);
}

describe('the search box', () => {
  const getSearchBox = () => screen.getByPlaceholderText('Phone number or name');

  beforeEach(async () => {
    mockCustomerBackend();
    await renderApp(WORKER);
    await press('Customers', 'tab');
  });

  test('uses the phone pad', () => {
    expect(getSearchBox().props).toMatchObject({ inputMode: 'tel', autoFocus: false });
  });

  test('opens the letter keyboard on request', async () => {
    await press('Switch to letters');

    expect(getSearchBox().props).toMatchObject({ inputMode: 'search', autoFocus: true });
  });
});

describe('registering from a search with no match', () => {
  test.each([
    ['0198773052', 'Day'],
    ['3052', 'Phone number'],
  ])('%s focuses the field "%s"', async (query, label) => {
    mockCustomerBackend();
    await renderApp(WORKER);
    await press('Customers', 'tab');
    fireEvent.changeText(screen.getByPlaceholderText('Phone number or name'), query);

    await press('Register customer');

    expect(screen.getByLabelText(label).props).toMatchObject({ autoFocus: true });
  });
});

test("the customer's screen marks a birthday that is today", async () => {
  const { day, month } = splitDate(getToday());
  const detail = buildCustomerDetail({ birthday: { day, month, year: null } });
  mockCustomerBackend().on(`GET ${CUSTOMER_PATH}`, { body: detail });

  await openCustomer();

  expect(await screen.findByText('Birthday today')).toBeOnTheScreen();
});

test('retrying a failed history also loads the statistics', async () => {
  const server = mockCustomerBackend();
  server.on(`GET ${CUSTOMER_PATH}`, buildErrorReply(500, 'server_error'));
  server.on(`GET ${CUSTOMER_PATH}/points`, buildErrorReply(500, 'server_error'));
  await openCustomer();
  server.on(`GET ${CUSTOMER_PATH}`, { body: buildCustomerDetail({ totalSpendSen: 34_660 }) });

  await press('Try again');

  expect(await screen.findByText('RM346.60')).toBeOnTheScreen();
});

describe('logging a visit', () => {
  test.each([
    [1.15, '100.00', 'Earns 115 points'],
    [0.7, '90.00', 'Earns 63 points'],
    [1, '45.90', 'Earns 45 points'],
    [1, '0.99', 'Earns 0 points'],
  ])('at rate %d, RM%s previews "%s"', async (pointsPerRinggit, amount, preview) => {
    mockCustomerBackend().on('GET /settings', { body: { ...SETTINGS, pointsPerRinggit } });

    await typeSpend(amount);

    expect(screen.getByText(preview)).toBeOnTheScreen();
  });

  test('a double tap logs one visit', async () => {
    const server = mockCustomerBackend();
    await typeSpend('20');
    const submitButton = screen.getByRole('button', { name: 'Log RM20.00' });

    fireEvent.press(submitButton);
    fireEvent.press(submitButton);
    await flushUpdates();

    await screen.findByText('RM20.00 logged');
    expect(server.getRequests(LOG_VISIT)).toHaveLength(1);
  });

  test('the preview does not count the visit twice while it is being sent', async () => {
    let dropRequest = () => {};
    const reply = new Promise<MockReply>(
      (resolve) => (dropRequest = () => resolve('networkError')),
    );
    mockCustomerBackend().on(LOG_VISIT, () => reply);
    await typeSpend('20');

    await press('Log RM20.00');

    expect(screen.queryByText('85')).toBeNull();
    dropRequest();
    await flushUpdates();
  });

  test('a spend above RM1,000 asks first', async () => {
    const server = mockCustomerBackend();
    await typeSpend('4590');

    await press('Log RM4,590.00');

    expect(await screen.findByText('Is RM4,590.00 right?')).toBeOnTheScreen();
    expect(server.getRequests(LOG_VISIT)).toHaveLength(0);
    await press('Cancel');
  });

  test('a visit whose reply was lost shows once, although the server already counts it', async () => {
    const server = mockCustomerBackend();
    await typeSpend('20');
    const savedEntry = buildPointsEntry({ id: 'entry-2', spendSen: 2000, balanceAfter: 65 });
    server.on(LOG_VISIT, 'networkError');
    server.on(GET_DIRECTORY, buildDirectoryReply(65, 'cursor-2'));
    server.on(`GET ${CUSTOMER_PATH}`, { body: buildCustomerDetail({ pointsBalance: 65 }) });
    server.on(`GET ${CUSTOMER_PATH}/points`, buildListReply([savedEntry, buildPointsEntry()]));

    await press('Log RM20.00');
    await act(() => queryClient.refetchQueries({ type: 'active' }));
    await flushUpdates();

    expect(screen.getByLabelText('Balance: 65 points')).toBeOnTheScreen();
    expect(screen.getAllByText('Earned · RM20.00')).toHaveLength(1);
  });

  test('a visit whose reply was lost shows once when no history was cached', async () => {
    const server = mockCustomerBackend();
    server.on(`GET ${CUSTOMER_PATH}/points`, buildErrorReply(500, 'server_error'));
    await typeSpend('20');
    const savedEntry = buildPointsEntry({ id: 'entry-2', spendSen: 2000, balanceAfter: 65 });
    server.on(LOG_VISIT, 'networkError');
    await press('Log RM20.00');
    server.on(`GET ${CUSTOMER_PATH}/points`, buildListReply([savedEntry, buildPointsEntry()]));

    await act(() => queryClient.refetchQueries({ type: 'active' }));
    await flushUpdates();

    expect(screen.getAllByText('Earned · RM20.00')).toHaveLength(1);
  });
});

describe("a worker's actions", () => {
  test('Adjust is not offered', async () => {
    mockCustomerBackend();

    await openCustomer();

    await screen.findByRole('button', { name: 'Redeem' });
    expect(screen.queryByRole('button', { name: 'Adjust' })).toBeNull();
  });

  test.each([{ outletId: CHERAS.id }, { localDate: '2026-01-01' }])(
    'an entry with %j cannot be corrected',
    async (fields) => {
      const entries = buildListReply([buildPointsEntry(fields)]);
      mockCustomerBackend().on(`GET ${CUSTOMER_PATH}/points`, entries);

      await openCustomer();

      await screen.findByText('Earned · RM45.90');
      expect(screen.queryByRole('button', { name: /Earned/ })).toBeNull();
    },
  );
});

describe('the directory', () => {
  test('focusing the tab requests the changes since the last cursor', async () => {
    const server = mockCustomerBackend();
    await renderApp(WORKER);
    server.on(GET_DIRECTORY, buildDirectoryReply(95, 'cursor-2'));

    await press('Customers', 'tab');

    expect(await screen.findByLabelText('95 points')).toBeOnTheScreen();
    expect(server.getRequests(GET_DIRECTORY).map(({ query }) => query)).toEqual([
      {},
      { since: 'cursor-1' },
    ]);
  });

  test('returning to the foreground requests the changes from any tab', async () => {
    const server = mockCustomerBackend();
    await renderApp(WORKER);
    await changeAppState('background');

    await changeAppState('active');

    expect(server.getRequests(GET_DIRECTORY).map(({ query }) => query)).toEqual([
      {},
      { since: 'cursor-1' },
    ]);
  });

  test('a customer who was deleted elsewhere is shown as deleted', async () => {
    mockCustomerBackend().on(`GET ${CUSTOMER_PATH}`, buildErrorReply(409, 'customer_deleted'));

    await openCustomer();

    expect(await screen.findByText('This customer was deleted')).toBeOnTheScreen();
  });

  test('signing out erases it', async () => {
    mockCustomerBackend();
    const device = await renderApp(WORKER);
    const readStorage = async () =>
      (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();
    await waitFor(async () => expect(await readStorage()).toContain('Aisyah'));

    await act(() => signOut(device));
    await flushUpdates();

    expect(await readStorage()).not.toContain('Aisyah');
  });
});
