import { fireEvent, screen } from '@testing-library/react-native';

import type { Activity, Customer } from '../../../services/api';
import { createFakeDevice } from '../../../testing/fakeDevice';
import { changeAppState, flushUpdates, press } from '../../../testing/interactions';
import { buildErrorReply, buildListReply } from '../../../testing/mockApi';
import { mockBackend } from '../../../testing/mockBackend';
import { BANGSAR, WORKER } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';

const ACTIVITY: Activity = {
  date: '2027-02-28',
  visitorCount: 38,
  visitCount: 41,
  spendSen: 218430,
  crossOutletVisitCount: 5,
  registrationCount: 6,
  earnCustomerCount: 37,
  earnCount: 40,
  pointsEarned: 2166,
  redeemCustomerCount: 3,
  redeemCount: 4,
  pointsRedeemed: 650,
  outlets: [],
};

const CUSTOMER: Customer = {
  id: 'customer-1',
  phone: '+60123456789',
  name: 'Aisyah',
  birthday: { day: 29, month: 2, year: null },
  birthMonth: 2,
  firstOutletId: BANGSAR.id,
  pointsBalance: 560,
  marketingOptOut: false,
  registeredAt: '2026-01-01T00:00:00Z',
  createdAt: '2026-01-01T00:00:00Z',
  createdBy: WORKER.id,
};

function mockActivity(customer = CUSTOMER) {
  const server = mockBackend(WORKER);
  server.on('GET /activity', { body: ACTIVITY });
  server.on('GET /birthdays', { body: { results: [customer], next: null, totalCount: 27 } });
  return server;
}

async function openActivity(device = createFakeDevice()) {
  await renderApp(WORKER, device);
  await press('Activity', 'tab');
  await flushUpdates();
  return device;
}

function setTime(instant: string) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(instant));
}

beforeEach(() => setTime('2027-02-28T15:59:59Z'));

test('a tile counts customers, and its caption their events and points', async () => {
  mockActivity();

  await openActivity();

  expect(
    await screen.findByLabelText('Customers who redeemed: 3. 4 times · 650 points'),
  ).toBeOnTheScreen();
});

test('the date rolls over at midnight in Kuala Lumpur', async () => {
  const server = mockActivity();
  await openActivity();

  setTime('2027-02-28T16:00:00Z');
  await changeAppState('active');

  expect(screen.getByText('Today, 1 Mar')).toBeOnTheScreen();
  expect(server.getRequests('GET /activity').at(-1)?.query.date).toBe('2027-03-01');
});

test('a past date stays selected at midnight', async () => {
  mockActivity();
  await openActivity();
  await press('Previous day');

  setTime('2027-02-28T16:00:00Z');
  await changeAppState('active');

  expect(screen.getByText('27 Feb 2027')).toBeOnTheScreen();
});

test('the stepper does not pass today', async () => {
  mockActivity();

  await openActivity();

  expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
});

test('the date picker loads the picked day', async () => {
  const server = mockActivity();
  await openActivity();

  await press(/Choose a date/);
  fireEvent(screen.getByTestId('date-picker'), 'confirm', '2027-01-31');
  await screen.findByText('Registered that day');

  expect(server.getRequests('GET /activity').at(-1)?.query.date).toBe('2027-01-31');
});

test('a failed load offers a retry and shows no counts', async () => {
  mockActivity().on('GET /activity', buildErrorReply(400, 'not_found'));

  await openActivity();

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText('Visitors')).toBeNull();
});

test('a birthday on 29 February is today on 28 February 2027', async () => {
  mockActivity();

  await openActivity();

  expect(await screen.findByText('Today · 560 points')).toBeOnTheScreen();
});

test('Call opens the dialler with the number', async () => {
  mockActivity();
  const device = await openActivity();

  await press('Call Aisyah');

  expect(device.links.openUrl).toHaveBeenCalledWith('tel:+60123456789');
});

test('WhatsApp opens with a drafted greeting', async () => {
  mockActivity();
  const device = await openActivity();

  await press('WhatsApp Aisyah');

  const [url] = jest.mocked(device.links.openUrl).mock.lastCall ?? [''];
  expect(decodeURIComponent(url)).toBe(
    'https://wa.me/60123456789?text=Happy birthday, Aisyah, from all of us at Bangsar! We hope to see you soon.',
  );
});

test('a phone that cannot dial says so and shows the number', async () => {
  mockActivity();
  await openActivity(createFakeDevice({ links: { openUrl: async () => false } }));

  await press('Call Aisyah');

  expect(
    await screen.findByText('This phone could not start the call. The number is 012-345 6789.'),
  ).toBeOnTheScreen();
});

test('a customer who opted out has no contact buttons', async () => {
  mockActivity({ ...CUSTOMER, marketingOptOut: true });

  await openActivity();

  expect(await screen.findByText('No offers')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Call|WhatsApp)/ })).toBeNull();
});

test('See all filters the whole month by outlet', async () => {
  const server = mockActivity();
  await openActivity();

  await press('See all 27');
  await press('Bangsar', 'radio');
  await screen.findByText('February · 27 customers');

  expect(server.getRequests('GET /birthdays').at(-1)?.query).toEqual({
    month: '2',
    outletId: 'outlet-bangsar',
  });
});

test("a deleted customer's visit is listed but opens nothing", async () => {
  const visit = {
    id: 'visit-1',
    customerName: null,
    customerPhone: null,
    spendSen: 4590,
    pointsEarned: 45,
    visitedAt: '2027-02-28T06:15:00Z',
    voidedAt: null,
  };
  mockActivity().on('GET /visits', buildListReply([visit]));
  await openActivity();

  await press(/Visits on this day/);

  expect(await screen.findByText('Deleted customer')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Deleted customer/ })).toBeNull();
});
