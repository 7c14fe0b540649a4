import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, flushUpdates, press } from '../../../testing/interactions';
import { buildListReply } from '../../../testing/mockApi';
import { mockBackend } from '../../../testing/mockBackend';
import { ADMIN, BANGSAR, WORKER } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';

const SITI = {
  ...WORKER,
  id: 'staff-siti',
  displayName: 'Siti',
  email: 'siti@example.test',
  status: 'invited',
};
const INVITE_URL = 'https://api.test/set-password?code=one-time';

async function openStaff(outletsReply = buildListReply([BANGSAR])) {
  const server = mockBackend(ADMIN);
  server.on('GET /outlets', outletsReply);
  server.on(
    'GET /staff',
    buildListReply([
      { ...WORKER, status: 'active' },
      { ...ADMIN, status: 'active' },
    ]),
  );
  server.on('POST /staff', {
    status: 201,
    body: { ...SITI, inviteUrl: INVITE_URL, emailSent: false },
  });
  const device = await renderApp(ADMIN);
  await press('Admin', 'tab');
  await press(/Staff/);
  return { server, device };
}

async function fillInvitation() {
  await press('Invite staff');
  await fillField('Name', 'Siti');
  await fillField('E-mail', 'siti@example.test');
}

test('the search finds a member by part of their address', async () => {
  await openStaff();

  fireEvent.changeText(screen.getByPlaceholderText('Search name or e-mail'), ' WORKER@');
  await flushUpdates();

  expect(screen.getByText('Farid')).toBeOnTheScreen();
  expect(screen.queryByText('Mei Ling')).toBeNull();
});

test('an admin is not offered to disable their own account', async () => {
  await openStaff();

  await press(/Mei Ling/);

  expect(screen.getByText('Edit details')).toBeOnTheScreen();
  expect(screen.queryByText('Disable account')).toBeNull();
});

test('an admin is invited without an outlet', async () => {
  const { server } = await openStaff();
  await fillInvitation();

  await press(/Every outlet/, 'radio');
  await press('Send invitation');

  expect(server.getRequests('POST /staff')).toMatchObject([
    { body: { role: 'admin', outletId: null } },
  ]);
});

test('a worker without an outlet is not invited', async () => {
  const { server } = await openStaff(buildListReply([]));
  await fillInvitation();

  await press('Send invitation');

  expect(screen.getAllByRole('alert').at(-1)).toHaveTextContent(/Choose an outlet/);
  expect(server.getRequests('POST /staff')).toEqual([]);
});

test('the link of an unsent invitation goes to the share sheet', async () => {
  const { device } = await openStaff();
  await fillInvitation();
  await press('Send invitation');

  await press('Share link');

  expect(device.exports.shareText).toHaveBeenCalledWith(expect.stringContaining(INVITE_URL));
});
