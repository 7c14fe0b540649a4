import { screen } from '@testing-library/react-native';

import { press } from '../../../testing/interactions';
import type { MockReply } from '../../../testing/mockApi';
import { mockBackend } from '../../../testing/mockBackend';
import { ADMIN } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';

async function exportCustomers(reply: MockReply) {
  mockBackend(ADMIN).on('GET /exports/customers', reply);
  const device = await renderApp(ADMIN);
  await press('Admin', 'tab');
  await press(/Export/);
  await press(/With phones/);
  return device;
}

test.each([
  ['kept', '\uFEFF"Phone","Name"\r\n'],
  ['removed', '"Phone","Name"\r\n'],
])('the file has one byte-order mark when decoding %s it', async (_description, body) => {
  const device = await exportCustomers({ body });

  expect(device.exports.createCsv).toHaveBeenCalledWith(
    '\uFEFF"Phone","Name"\r\n',
    expect.stringMatching(/^stoksetia-customers-[\d-]{10}\.csv$/),
  );
});

test("a refused export shows the server's reason", async () => {
  const body = JSON.stringify({ code: 'permission_denied', message: '', details: {} });

  await exportCustomers({ status: 403, body });

  expect(await screen.findByText('Your account is not allowed to do this')).toBeOnTheScreen();
});
