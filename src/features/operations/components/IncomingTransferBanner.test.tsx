import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildListReply } from '../../../testing/mockApi';
import { mockBackend } from '../../../testing/mockBackend';
import { BANGSAR, WORKER } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';

test('pulling down the stock list shows a transfer that was sent meanwhile', async () => {
  const server = mockBackend(WORKER);
  server.on('GET /transfers', buildListReply([]));
  await renderApp(WORKER);
  await screen.findByText('Add your first item');
  const transfer = { id: 'transfer-1', fromOutletName: 'Cheras', toOutletId: BANGSAR.id };
  server.on('GET /transfers', buildListReply([transfer]));

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('Stock is on its way from Cheras')).toBeOnTheScreen();
});
