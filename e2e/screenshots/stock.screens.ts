import { ADMIN, DEMO_WORKERS, expect, signIn } from '../support';
import { test } from '../support/screenshotFixtures';
import {
  chooseMenuAction,
  choosePhoto,
  fillNewItem,
  getButton,
  getField,
  getItemRow,
  showAllOutlets,
  submitMovement,
} from '../support/stock';
import { reconnectToFailedSync } from '../support/sync';

const SERVER_ERROR = { status: 500, json: { code: 'server_error', message: '', details: {} } };

test('a worker moves stock', async ({ page, context, capture }) => {
  await signIn(page, DEMO_WORKERS.bangsar);
  await expect(getItemRow(page, '100Plus 325ml')).toBeVisible();
  await capture('stock-list');

  await getButton(page, /running low/).click();
  await capture('stock-low');

  await getItemRow(page).click();
  await expect(page.getByText(/^Result/).first()).toBeVisible();
  await capture('stock-detail');

  await submitMovement(page, 'Stock Out', 99);
  await expect(page.getByText(/^Only \d+ in stock/)).toBeVisible();
  await capture('stock-out-refused');

  await getButton(page, /Count stock/).click();
  await getField(page, 'Counted quantity').fill('9');
  await capture('stock-count');
  await getButton(page, /^Set stock/).click();

  await getButton(page, 'Stock Out').click();
  await capture('stock-out');
  await getButton(page, 'Take out 1 can').click();

  await getButton(page, /^Out 1,/)
    .first()
    .click();
  await capture('stock-reverse');
  await getButton(page, 'Reverse').click();

  await getButton(page, 'Stock In').click();
  await getButton(page, 'Use cartons of 24').click();
  await capture('stock-in-cartons');
  await context.setOffline(true);
  await getButton(page, 'Add 24 cans').click();
  await expect(page.getByText('Added 24 cans')).toBeVisible();
  await expect(page.getByText('Added 24 cans')).not.toBeInViewport();
  await capture('stock-detail-pending');

  await page.reload();
  await page.getByPlaceholder('Search items').fill('320');
  await capture('stock-list-offline');

  await getItemRow(page, 'Carlsberg 320ml').click();
  await capture('stock-detail-offline');
});

test('an admin manages items', async ({ page, capture }) => {
  await signIn(page, ADMIN);
  await getItemRow(page, '100Plus 325ml').click();
  await chooseMenuAction(page, 'Edit item');
  await capture('stock-edit');
  await getButton(page, 'Back').click();

  await chooseMenuAction(page, 'Archive item');
  await capture('stock-archive');
  await getButton(page, 'Archive').click();
  await expect(getButton(page, 'Restore item')).toBeVisible();
  await capture('stock-detail-archived');
  await getButton(page, 'Back').click();

  await page.getByRole('radio', { name: 'Archived' }).click();
  await expect(getItemRow(page, '100Plus 325ml')).toBeVisible();
  await capture('stock-archived');

  await page.getByRole('radio', { name: 'Beer' }).click();
  await showAllOutlets(page);
  await expect(page.getByText('3 outlets').first()).toBeVisible();
  await capture('stock-all-outlets');

  await getItemRow(page, 'Carlsberg 320ml').click();
  await capture('stock-product-outlets');
  await getButton(page, 'Back').click();

  await page.getByPlaceholder('Search items').fill('durian');
  await capture('stock-no-match');

  await getButton(page, 'Add item').click();
  await getField(page, 'Name').fill('tiger');
  await expect(getItemRow(page)).toBeVisible();
  await capture('stock-add-suggestions');
});

test.describe('with no items', () => {
  test.use({ demoData: false });

  test('pending, failed and empty lists', async ({ page, context, arrange, capture }) => {
    const outlet = await arrange.createOutlet('Bangsar');
    await arrange.createOutlet('Cheras');
    const item = await arrange.createItem(outlet, { name: 'Guinness Foreign Extra 320ml' });
    const note =
      'Dented on the lorry, and the driver took them back to the depot for a credit note';
    await arrange.createMovement(item, { type: 'out', reason: 'damage', quantity: 1, note });
    await signIn(page, ADMIN);
    await page.getByRole('radio', { name: 'Archived' }).click();
    await expect(page.getByText('No archived items')).toBeVisible();
    await capture('stock-archived-empty');

    await page.getByRole('radio', { name: 'All' }).click();
    await getItemRow(page, 'Guinness').click();
    await expect(page.getByText(note)).toBeVisible();
    await capture('stock-long-note');

    await context.setOffline(true);
    await submitMovement(page, 'Count stock', 2);
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.reload();
    await expect(getItemRow(page, 'Guinness')).toBeVisible();
    await capture('stock-list-pending');

    await arrange.createMovement(item, { type: 'out', reason: 'sale', quantity: 3 });
    await reconnectToFailedSync(page);
    await getButton(page, 'Edit').click();
    await capture('stock-recount');

    await context.setOffline(true);
    await page.reload();
    await showAllOutlets(page);
    await capture('stock-offline-uncached');
  });

  test('loading, failing and adding the first item', async ({ page, arrange, capture }) => {
    const worker = await arrange.createWorker(await arrange.createOutlet('Bangsar'));
    let failRequest = () => {};
    const failure = new Promise<void>((resolve) => (failRequest = resolve));
    await page.route('**/items?*', (route) => failure.then(() => route.fulfill(SERVER_ERROR)));
    await page.route('**/items/*/photo', (route) => route.fulfill(SERVER_ERROR));
    await signIn(page, worker);
    await expect(page.getByRole('radio', { name: 'Beer' })).toBeVisible();
    await capture('stock-skeleton');

    failRequest();
    await expect(getButton(page, 'Try again')).toBeVisible();
    await capture('stock-error');

    await page.unroute('**/items?*');
    await getButton(page, 'Try again').click();
    await expect(page.getByText('Add your first item')).toBeVisible();
    await capture('stock-empty');

    await fillNewItem(page, 'Kronenbourg 1664 Blanc Limited Edition Festive Set 325ml');
    await capture('stock-add');

    await page.evaluate(() => localStorage.setItem('standIn.cameraPermission', 'blocked'));
    await getButton(page, 'Camera').click();
    await capture('stock-camera-denied');
    await getButton(page, 'Skip photo').click();

    await choosePhoto(page, 'Gallery');
    await expect(getButton(page, 'Remove photo')).toBeVisible();
    await getButton(page, 'Add item').click();
    await expect(getItemRow(page, 'Kronenbourg')).toBeVisible();
    await capture('stock-long-name');

    await getItemRow(page, 'Kronenbourg').click();
    await expect(getButton(page, 'Retry')).toBeVisible();
    await capture('stock-photo-failed');

    await getButton(page, 'Enlarge photo').click();
    await capture('stock-photo');
    await getButton(page, 'Remove photo').click();
    await capture('stock-photo-empty');
  });
});
