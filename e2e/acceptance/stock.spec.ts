import { getItem } from '../../src/services/api/generated';
import { ADMIN, expect, signIn, test } from '../support';
import { getButton, getField, getItemQuantity, getItemRow, submitMovement } from '../support/stock';

test('acceptance check 1: the first outlet is in the switcher and has no items', async ({
  page,
}) => {
  await signIn(page, ADMIN);

  await getButton(page, 'Create outlet').click();
  await getField(page, 'Outlet name').fill('Outlet A');
  await page.getByRole('dialog').getByRole('button', { name: 'Create outlet' }).click();

  await expect(page.getByRole('heading', { name: 'Add your first item' })).toBeVisible();
  await getButton(page, /Switch outlet/).click();
  await expect(page.getByRole('radio', { name: 'Outlet A' })).toBeVisible();
});

test('acceptance check 2: a stock-out to the threshold shows the badge, banner and history', async ({
  page,
  arrange,
}) => {
  const outlet = await arrange.createOutlet();
  await arrange.createItem(outlet, { openingQuantity: 10, lowThreshold: 5 });
  await signIn(page, await arrange.createWorker(outlet));
  await getItemRow(page).click();

  await submitMovement(page, 'Stock Out', 6);

  await expect(getItemQuantity(page, '4 cans')).toBeVisible();
  await expect(getButton(page, /^Out 6, result 4 · Sale/)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getItemRow(page)).toHaveAccessibleName('Tiger Beer 320ml Beer Low 4 cans');
  await expect(getButton(page, '1 item is running low')).toBeVisible();
});

test('acceptance check 3: a stock-out above the quantity is rejected', async ({
  page,
  arrange,
  adminClient,
}) => {
  const outlet = await arrange.createOutlet();
  const item = await arrange.createItem(outlet, { openingQuantity: 3 });
  await signIn(page, await arrange.createWorker(outlet));
  await getItemRow(page).click();

  await submitMovement(page, 'Stock Out', 5);

  await expect(page.getByText('Only 3 in stock')).toBeVisible();
  await expect(page.getByText('Tiger Beer 320ml · 3 cans in stock')).toBeVisible();
  const { data } = await getItem({ client: adminClient, path: { itemId: item.id } });
  expect(data.quantity).toBe(3);
});
