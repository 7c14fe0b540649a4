import { listItems } from '../src/services/api/generated';
import { expect, signIn, test as base } from './support';
import {
  fillNewItem,
  getButton,
  getField,
  getItemQuantity,
  getItemRow,
  submitMovement,
} from './support/stock';

/** A worker at an outlet with 10 cans of Tiger Beer, in cartons of 24. */
const test = base.extend<{
  shop: { outlet: { id: string }; item: { id: string }; open: () => Promise<void> };
}>({
  shop: async ({ page, arrange }, provide) => {
    const outlet = await arrange.createOutlet();
    const item = await arrange.createItem(outlet, { packSize: 24 });
    const worker = await arrange.createWorker(outlet);
    await provide({ outlet, item, open: () => signIn(page, worker) });
  },
});

test('a stock-out from the list takes three taps', async ({ page, shop }) => {
  await shop.open();

  await getItemRow(page).click();
  await getButton(page, 'Stock Out').click();
  await getButton(page, 'Take out 1 can').click();

  await expect(getItemQuantity(page, '9 cans')).toBeVisible();
});

test('a stock-in typed in cartons is stored in units', async ({ page, shop }) => {
  await shop.open();
  await getItemRow(page).click();
  await getButton(page, 'Stock In').click();

  await getButton(page, 'Use cartons of 24').click();
  await getField(page, 'Cartons of 24').fill('2');
  await getField(page, 'Loose cans').fill('3');
  await getButton(page, 'Add 51 cans').click();

  await expect(getButton(page, /^In 51, result 61 · Delivery/)).toBeVisible();
});

test('a refused stock-out offers a count, which logs the difference', async ({ page, shop }) => {
  await shop.open();
  await getItemRow(page).click();
  await submitMovement(page, 'Stock Out', 12);

  await getButton(page, 'More on the shelf? Count stock').click();
  await getField(page, 'Counted quantity').fill('14');
  await expect(page.getByText('Difference +4')).toBeVisible();
  await getButton(page, 'Set stock to 14 cans').click();

  await expect(getItemQuantity(page, '14 cans')).toBeVisible();
  await expect(page.getByText('Correction · Count')).toBeVisible();
});

test('a mistaken movement is reversed from its row', async ({ page, arrange, shop }) => {
  await arrange.createMovement(shop.item, { type: 'out', reason: 'sale', quantity: 6 });
  await shop.open();
  await getItemRow(page).click();

  await getButton(page, /^Out 6/).click();
  await getButton(page, 'Reverse').click();

  await expect(getItemQuantity(page, '10 cans')).toBeVisible();
  await expect(page.getByText('Reversal of out 6')).toBeVisible();
  await expect(page.getByText('Reversed', { exact: true })).toBeVisible();
});

test('the history loads older pages while scrolling', async ({ page, arrange, shop }) => {
  for (let index = 0; index < 50; index += 1) {
    await arrange.createMovement(shop.item, { type: 'in', reason: 'delivery', quantity: 1 });
  }
  await shop.open();
  await getItemRow(page).click();
  await page.getByText('Result 60').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('In 10 · Other')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('the low-stock banner opens the low items, emptiest first', async ({
  page,
  arrange,
  shop,
}) => {
  await arrange.createItem(shop.outlet, { name: 'Anchor', openingQuantity: 5 });
  await arrange.createItem(shop.outlet, { name: 'Skol', openingQuantity: 0 });
  await shop.open();
  await expect(page.getByRole('tab', { name: 'Stock, 2 low' })).toBeVisible();

  await getButton(page, '2 items are running low').click();

  await expect(getButton(page, /Alert at/)).toHaveText([/Skol/, /Anchor/]);
});

test('a new item has the default threshold, its barcode and its pack size', async ({
  page,
  shop,
}) => {
  await shop.open();
  await fillNewItem(page, 'Skol 500ml');
  await getField(page, 'Opening quantity').fill('30');
  await getField(page, 'Pack size (optional)').fill('12');
  await getField(page, 'Barcode (optional)').fill('036000291452');

  await getButton(page, 'Add item').click();

  await getItemRow(page, 'Skol 500ml').click();
  await expect(getItemQuantity(page, '30 cans')).toBeVisible();
  await expect(page.getByText('Alert at 5 or fewer')).toBeVisible();
  await expect(page.getByText('12 cans a carton · Barcode 0036000291452')).toBeVisible();
});

test("a suggestion reuses another outlet's product", async ({
  page,
  arrange,
  adminClient,
  shop,
}) => {
  const otherOutlet = await arrange.createOutlet('Outlet B');
  const { productId } = await arrange.createItem(otherOutlet, { name: 'Skol 500ml' });
  await shop.open();
  await getButton(page, 'Add item').click();

  await getField(page, 'Name').fill('sko');
  await getItemRow(page, 'Skol 500ml').click();
  await getButton(page, 'Add item').click();

  await expect(page.getByText('Skol 500ml added')).toBeVisible();
  const { data } = await listItems({ client: adminClient, query: { outletId: shop.outlet.id } });
  expect(data.results[0]).toMatchObject({ name: 'Skol 500ml', productId });
});

test('adding a duplicate opens the existing item', async ({ page, shop }) => {
  await shop.open();
  await fillNewItem(page, ' tiger beer 320ML');

  await getButton(page, 'Add item').click();

  await expect(getItemQuantity(page, '10 cans')).toBeVisible();
});

test('an item added and moved offline survives a cold start and then syncs', async ({
  page,
  context,
  adminClient,
  shop,
}) => {
  await shop.open();
  await expect(getItemRow(page)).toBeVisible();
  await context.setOffline(true);
  await fillNewItem(page, 'Skol 500ml');
  await getField(page, 'Opening quantity').fill('20');
  await getButton(page, 'Add item').click();
  await getItemRow(page, 'Skol 500ml').click();
  await submitMovement(page, 'Stock Out', 3);
  await expect(getItemQuantity(page, '17 cans')).toBeVisible();

  await page.reload();
  await expect(getItemRow(page, 'Skol')).toHaveAccessibleName('Skol 500ml Beer Pending 17 cans');
  await context.setOffline(false);

  await expect(getItemRow(page, 'Skol')).toHaveAccessibleName('Skol 500ml Beer 17 cans');
  const { data } = await listItems({ client: adminClient });
  expect(data.results[0]).toMatchObject({ name: 'Skol 500ml', quantity: 17 });
});

test('an offline stock-out that a later count includes leaves the count', async ({
  page,
  context,
  arrange,
  shop,
}) => {
  await shop.open();
  await getItemRow(page).click();
  await context.setOffline(true);
  await submitMovement(page, 'Stock Out', 2);
  await expect(getItemQuantity(page, '8 cans')).toBeVisible();
  await arrange.createMovement(shop.item, {
    type: 'correction',
    reason: 'count',
    countedQuantity: 7,
  });

  await context.setOffline(false);

  await expect(getItemQuantity(page, '7 cans')).toBeVisible();
  await expect(page.getByText('Already included in a count')).toBeVisible();
});

for (const [action, reasons] of [
  ['Stock In', ['Delivery', 'Transfer', 'Other']],
  ['Stock Out', ['Sale', 'Damage', 'Transfer', 'Other']],
] as const) {
  test(`${action} offers only its own reasons`, async ({ page, shop }) => {
    await shop.open();
    await getItemRow(page).click();

    await getButton(page, action).click();

    await expect(page.getByRole('combobox', { name: 'Reason' }).locator('option')).toHaveText([
      ...reasons,
    ]);
  });
}
