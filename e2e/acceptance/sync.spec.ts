import { getItem } from '../../src/services/api/generated';
import { expect, signIn, test } from '../support';
import { getItemRow } from '../support/stock';
import { goOffline, moveStock } from '../support/sync';

test('acceptance check 12: an offline stock-in shows as pending, then syncs', async ({
  page,
  context,
  arrange,
  adminClient,
}) => {
  const outlet = await arrange.createOutlet();
  const item = await arrange.createItem(outlet, { openingQuantity: 10 });
  const getServerQuantity = async () =>
    (await getItem({ client: adminClient, path: { itemId: item.id } })).data.quantity;
  await signIn(page, await arrange.createWorker(outlet));
  await goOffline(page);

  await moveStock(page, item.name, 'Stock In', 24);

  await expect(getItemRow(page)).toContainText(/Pending34cans/);
  expect(await getServerQuantity()).toBe(10);

  await context.setOffline(false);

  await expect(getItemRow(page)).not.toContainText('Pending');
  await expect(getItemRow(page)).toContainText('34cans');
  expect(await getServerQuantity()).toBe(34);
});
