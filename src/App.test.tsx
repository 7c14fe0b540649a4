import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice } from './testing/fakeDevice';
import { fillField, flushUpdates, press, waitForTabTransition } from './testing/interactions';
import { buildErrorReply, buildListReply } from './testing/mockApi';
import { mockBackend } from './testing/mockBackend';
import { ADMIN, BANGSAR, CHERAS, WORKER } from './testing/records';
import { renderApp } from './testing/renderApp';

async function submitSignIn() {
  await fillField('E-mail', 'worker@example.test');
  await fillField('Password', 'password');
  await press('Sign in');
  await waitForTabTransition();
}

test('signing in stores the token on the device', async () => {
  mockBackend(WORKER);
  const device = await renderApp(null, createFakeDevice());

  await submitSignIn();

  await screen.findByText('Bangsar');
  await flushUpdates();
  expect(await device.tokenStorage.read()).toBe('token-staff-worker');
});

test('a disabled account is told to contact an admin', async () => {
  mockBackend(WORKER).on('POST /auth/login', buildErrorReply(403, 'account_not_set_up'));
  await renderApp(null);

  await submitSignIn();

  expect(await screen.findByText('Account not set up, contact an admin')).toBeOnTheScreen();
});

test('a worker has no Admin tab', async () => {
  mockBackend(WORKER);

  await renderApp(WORKER);

  await screen.findByText('Bangsar');
  expect(screen.queryByRole('tab', { name: 'Admin' })).toBeNull();
});

test('a worker at a deactivated outlet sees "No outlet assigned"', async () => {
  mockBackend(WORKER).on('GET /outlets', buildListReply([{ ...BANGSAR, active: false }, CHERAS]));

  await renderApp(WORKER);

  expect(await screen.findByText('No outlet assigned')).toBeOnTheScreen();
});

test('a double tap on a form sends one request', async () => {
  const server = mockBackend(ADMIN);
  server.on('GET /outlets', buildListReply([]));
  server.on('POST /outlets', { status: 201, body: BANGSAR });
  await renderApp(ADMIN);
  await press('Create outlet');
  await fillField('Outlet name', 'Bangsar');
  const submitButton = screen.getAllByRole('button', { name: 'Create outlet' }).at(-1);

  fireEvent.press(submitButton);
  fireEvent.press(submitButton);
  await flushUpdates();

  expect(server.getRequests('POST /outlets')).toHaveLength(1);
});

test('closing a form with input asks before discarding it', async () => {
  mockBackend(ADMIN).on('GET /outlets', buildListReply([]));
  await renderApp(ADMIN);
  await press('Create outlet');
  await fillField('Outlet name', 'Bang');

  await press('Close');

  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});
