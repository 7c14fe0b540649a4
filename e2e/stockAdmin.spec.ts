import { listItems, updateItem } from '../src/services/api/generated';
import { ADMIN, expect, signIn, test } from './support';
import {
  chooseMenuAction,
  fillNewItem,
  getButton,
  getField,
  getItemQuantity,
  getItemRow,
  showAllOutlets,
} from './support/stock';

test("an edit renames the item everywhere and changes one outlet's threshold", async ({
  page,
  arrange,
  adminClient,
}) => {
  await arrange.createItem(await arrange.createOutlet());
  const otherOutlet = await arrange.createOutlet('Outlet B');
  await arrange.createItem(otherOutlet);
  await signIn(page, ADMIN);
  await getItemRow(page).click();

  await chooseMenuAction(page, 'Edit item');
  await getField(page, 'Name').fill('Tiger Lager');
  await getField(page, 'Alert level').fill('12');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Alert at 12 or fewer')).toBeVisible();
  const { data } = await listItems({ client: adminClient, query: { outletId: otherOutlet.id } });
  expect(data.results).toMatchObject([{ name: 'Tiger Lager', lowThreshold: 5 }]);
});

test('archiving warns about the stock left, and removes the item from list and alerts', async ({
  page,
  arrange,
}) => {
  await arrange.createItem(await arrange.createOutlet(), { openingQuantity: 3 });
  await signIn(page, ADMIN);
  await getItemRow(page).click();

  await chooseMenuAction(page, 'Archive item');
  await expect(page.getByText('It still has 3 cans in stock.')).toBeVisible();
  await getButton(page, 'Archive').click();

  await expect(getButton(page, 'Restore item')).toBeVisible();
  await expect(getButton(page, 'Stock Out')).toBeHidden();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Add your first item' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Stock', exact: true })).toBeVisible();
});

test('an archived item is listed and can be restored', async ({ page, arrange, adminClient }) => {
  const item = await arrange.createItem(await arrange.createOutlet());
  await updateItem({ client: adminClient, path: { itemId: item.id }, body: { archived: true } });
  await signIn(page, ADMIN);

  await page.getByRole('radio', { name: 'Archived' }).click();
  await getItemRow(page).click();
  await getButton(page, 'Restore item').click();

  await expect(getButton(page, 'Stock Out')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'No archived items' })).toBeVisible();
});

test('All outlets totals a product, judges low stock per outlet and opens each outlet', async ({
  page,
  arrange,
}) => {
  await arrange.createItem(await arrange.createOutlet(), { openingQuantity: 40 });
  await arrange.createItem(await arrange.createOutlet('Outlet B'), { openingQuantity: 2 });
  await signIn(page, ADMIN);

  await showAllOutlets(page);
  await getButton(page, 'Tiger Beer 320ml Beer · Low at 1 outlet Low 42 cans').click();

  await expect(getItemRow(page, 'Outlet A')).toContainText('40');
  await getItemRow(page, 'Outlet B').click();
  await expect(getItemQuantity(page, '2 cans')).toBeVisible();
});

test('an admin adds an item to several outlets at once', async ({ page, arrange }) => {
  await arrange.createOutlet();
  await arrange.createOutlet('Outlet B');
  await signIn(page, ADMIN);
  await fillNewItem(page, 'Skol 500ml');
  await getField(page, 'Opening quantity').fill('20');

  await page.getByRole('checkbox', { name: 'Outlet B' }).click();
  await getButton(page, 'Add item').click();

  await showAllOutlets(page);
  await expect(getButton(page, 'Skol 500ml Beer · 2 outlets 40 cans')).toBeVisible();
});
