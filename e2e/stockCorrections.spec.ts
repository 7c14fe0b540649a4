import { type Item, listItems } from '../src/services/api/generated';
import { expect, signIn, test as base } from './support';
import { fillNewItem, getButton, getField, getItemRow, submitMovement } from './support/stock';
import { goOffline, moveStock, reconnectToFailedSync } from './support/sync';

const TIGER = 'Tiger Beer 320ml';

/** A worker is signed in and offline, at an outlet with 10 cans of Tiger. */
const test = base.extend<{ item: Item; listStock: () => Promise<string[]> }>({
  item: async ({ page, arrange }, provide) => {
    const outlet = await arrange.createOutlet();
    const item = await arrange.createItem(outlet);
    await signIn(page, await arrange.createWorker(outlet));
    await goOffline(page);
    await provide(item);
  },
  listStock: ({ adminClient: client }, provide) =>
    provide(async () =>
      (await listItems({ client })).data.results.map(
        ({ name, quantity }) => `${name}: ${quantity}`,
      ),
    ),
});

test('a failed new item is renamed, and its later stock-out follows', async ({
  page,
  arrange,
  item,
  listStock,
}) => {
  await fillNewItem(page, 'Stout');
  await getField(page, 'Opening quantity').fill('12');
  await getButton(page, 'Add item').click();
  await moveStock(page, 'Stout', 'Stock Out', 2);
  await arrange.createItem({ id: item.outletId }, { name: 'Stout', openingQuantity: 20 });
  await reconnectToFailedSync(page);

  await getButton(page, 'Edit').click();
  await getField(page, 'Name').fill('Stout 640ml');
  await getButton(page, 'Add item').click();

  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect(await listStock()).toEqual(['Stout: 20', 'Stout 640ml: 10', `${TIGER}: 10`]);
});

test('a failed stock-in is saved with a smaller quantity', async ({
  page,
  arrange,
  item,
  listStock,
}) => {
  await moveStock(page, TIGER, 'Stock In', 50);
  await arrange.createMovement(item, { type: 'in', reason: 'delivery', quantity: 999_980 });
  await reconnectToFailedSync(page);

  await getButton(page, 'Edit').click();
  await getField(page, 'Quantity').fill('5');
  await getButton(page, 'Add 5 cans').click();

  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect(await listStock()).toEqual([`${TIGER}: 999995`]);
});

test('a correction that is refused leaves the failed stock-out as it was', async ({
  page,
  arrange,
  item,
}) => {
  await moveStock(page, TIGER, 'Stock Out', 5);
  await arrange.createMovement(item, { type: 'out', reason: 'sale', quantity: 7 });
  await reconnectToFailedSync(page);

  await getButton(page, 'Edit').click();
  await getField(page, 'Quantity').fill('4');
  await getButton(page, 'Take out 4 cans').click();
  await expect(page.getByRole('dialog').getByText('Only 3 in stock')).toBeVisible();

  await page.reload();
  await getButton(page, /^Failed sync/).click();
  await expect(page.getByRole('group', { name: `Stock Out 5 · ${TIGER}` })).toBeVisible();
});

test.describe('a count of 2 that later sales of 4 contradict', () => {
  test.beforeEach(async ({ page, arrange, item }) => {
    await getItemRow(page).click();
    await submitMovement(page, 'Count stock', 2);
    await expect(page.getByRole('dialog')).toBeHidden();
    await arrange.createMovement(item, { type: 'out', reason: 'sale', quantity: 4 });
    await reconnectToFailedSync(page);
    await getButton(page, 'Edit').click();
  });

  test('opens blank, so that the old count is not confirmed', async ({ page }) => {
    await expect(getField(page, 'Counted quantity')).toHaveValue('');
  });

  test('is replaced by what is on the shelf now', async ({ page, listStock }) => {
    await getField(page, 'Counted quantity').fill('5');
    await getButton(page, 'Set stock to 5 cans').click();

    await expect(page.getByText('Everything is sent')).toBeVisible();
    expect(await listStock()).toEqual([`${TIGER}: 5`]);
  });
});
