import { listItems, listOutlets, receiveTransfer } from '../../src/services/api/generated';
import { ADMIN, DEMO_WORKERS, expect, signIn } from '../support';
import { clickButton, enterLine, openStockAction, scanBarcode } from '../support/operations';
import { test } from '../support/screenshotFixtures';

const LONG_NAME = 'Kampung Style Extra Spicy Anchovy and Peanut Mix 1.25kg Tub';

test('delivery', async ({ page, capture }) => {
  await signIn(page, DEMO_WORKERS.bangsar);
  await openStockAction(page, 'Receive a delivery');
  await clickButton(page, 'Scan the first item');
  await scanBarcode(page, '9551000100074');
  await clickButton(page, 'Use cartons of 24');
  await capture('operations-line');
  await clickButton(page, 'Add 24 cans to the list');
  await enterLine(page, '100Plus 325ml', 48);
  await capture('operations-delivery');
  await clickButton(page, 'Review 2 items');
  await capture('operations-delivery-review');
  await page.reload();
  await clickButton(page, 'Stock actions');
  await capture('operations-menu');
});

test('reorder list', async ({ page, capture }) => {
  await signIn(page, DEMO_WORKERS.bangsar);
  await openStockAction(page, 'Reorder list');
  await expect(page.getByText('Out of stock')).toBeVisible();
  await capture('operations-reorder');
});

test('scanning', async ({ page, capture }) => {
  await signIn(page, ADMIN);
  await clickButton(page, /Switch outlet/);
  await page.getByRole('radio', { name: 'All outlets' }).click();
  await clickButton(page, 'Scan barcode');
  await expect(page.getByLabel('Simulated scan')).toBeVisible();
  await capture('operations-scan');
  await scanBarcode(page, '4006381333931');
  await capture('operations-unknown-barcode');
  await clickButton(page, 'Attach to an item');
  await capture('operations-attach');
  await clickButton(page, 'Back');
  await scanBarcode(page, '9551000100074');
  await capture('operations-scan-outlets');
  await clickButton(page, 'Back');
  await page.evaluate(() => localStorage.setItem('standIn.cameraPermission', 'blocked'));
  await clickButton(page, 'Scan barcode');
  await capture('operations-camera-denied');
  await clickButton(page, 'Back');
  await openStockAction(page, 'Stock take');
  await capture('operations-choose-outlet');
});

test('transfers', async ({ page, capture, arrange, adminClient: client }) => {
  const [bangsar, cheras] = (await listOutlets({ client })).data.results;
  if (!bangsar || !cheras) throw new Error('The demo data must have two outlets');
  const { data: items } = await listItems({ client, query: { outletId: cheras.id } });
  const lines = items.results.filter((item) => item.quantity >= 12).slice(0, 3);
  const send = () =>
    arrange.sendTransfer(
      bangsar,
      lines.map((item) => [item, 6]),
    );
  const { id: transferId, lines: sentLines } = await send();
  const receipt = sentLines.map(({ id }, index) => ({ id, receivedQuantity: index ? 6 : 4 }));
  await receiveTransfer({ client, path: { transferId }, body: { lines: receipt } });
  await send();

  await signIn(page, DEMO_WORKERS.bangsar);
  await expect(page.getByText('Stock is on its way from Cheras')).toBeVisible();
  await capture('operations-incoming-banner');
  await openStockAction(page, 'Transfers');
  await expect(page.getByText('2 missing')).toBeVisible();
  await capture('operations-transfers');
  await clickButton(page, '2 missing');
  await capture('operations-transfer-short');
  await clickButton(page, 'Back');
  await clickButton(page, 'Incoming');
  await capture('operations-transfer-incoming');
  await clickButton(page, /^Receive$/);
  await clickButton(page, 'Decrease Arrived');
  await capture('operations-receive');
});

test.describe('with a few items', () => {
  test.use({ demoData: false });

  test('stock take', async ({ page, capture, arrange }) => {
    const outlet = await arrange.createOutlet('Bangsar');
    const tiger = await arrange.createItem(outlet);
    await arrange.createItem(outlet, { name: LONG_NAME, category: 'snacks', unit: 'tub' });
    await arrange.createItem(outlet, { name: 'Milo 240ml', category: 'drinks' });
    await arrange.createItem(outlet, { name: 'Roti Canai', category: 'frozen_food', unit: 'pack' });
    await signIn(page, await arrange.createWorker(outlet));
    await openStockAction(page, 'Stock take');
    await enterLine(page, 'Tiger', 9);
    await enterLine(page, 'Kampung', 12);
    await enterLine(page, 'Milo', 10);
    await capture('operations-stock-take');
    await page.getByPlaceholder('Name or barcode').fill('whisky');
    await capture('operations-no-match');
    await arrange.createMovement(tiger, { type: 'out', reason: 'sale', quantity: 2 });
    await clickButton(page, 'Review 3 items');
    await expect(page.getByText('2 out since')).toBeVisible();
    await capture('operations-stock-take-review');
    await clickButton(page, 'Tiger');
    await capture('operations-recount');
  });

  test('a transfer that cannot be sent', async ({ page, capture, arrange }) => {
    const outlet = await arrange.createOutlet('Bangsar');
    await arrange.createOutlet('Cheras');
    const tiger = await arrange.createItem(outlet);
    await signIn(page, await arrange.createWorker(outlet));
    await openStockAction(page, 'Transfers');
    await clickButton(page, 'Send stock');
    await enterLine(page, 'Tiger', 6);
    await arrange.createMovement(tiger, { type: 'out', reason: 'sale', quantity: 7 });
    await clickButton(page, 'Review 1 item');
    await expect(page.getByText('Needs a change')).toBeVisible();
    await capture('operations-review-shortage');

    await enterLine(page, 'Tiger', 3);
    await page.getByLabel('Send to').selectOption({ label: 'Cheras' });
    await page.route('**/transfers', (route) => route.abort());
    await clickButton(page, 'Send 1 item');
    await expect(page.getByText('Nothing is saved twice').last()).toBeVisible();
    await capture('operations-review-locked');
    await clickButton(page, 'Back');
    await capture('operations-unfinished');
  });

  test('empty, loading, failed and offline', async ({ page, context, capture, arrange }) => {
    const outlet = await arrange.createOutlet('Bangsar');
    await arrange.createOutlet('Cheras');
    await arrange.createItem(outlet);
    await signIn(page, await arrange.createWorker(outlet));
    await openStockAction(page, 'Reorder list');
    await expect(page.getByText('Nothing to order')).toBeVisible();
    await capture('operations-reorder-empty');
    await clickButton(page, 'Back');
    await openStockAction(page, 'Transfers');
    await expect(page.getByText('No transfers here')).toBeVisible();
    await capture('operations-transfers-empty');

    const body = { code: 'server_error', message: '', details: {} };
    await page.route(/status=received/, (route) => route.fulfill({ status: 500, json: body }));
    await page.getByRole('radio', { name: 'Received' }).click();
    await capture('operations-transfers-error');
    await page.route(/status=cancelled/, () => undefined);
    await page.getByRole('radio', { name: 'Cancelled' }).click();
    await capture('operations-transfers-loading');

    await context.setOffline(true);
    await clickButton(page, 'Send stock');
    await enterLine(page, 'Tiger', 4);
    await capture('operations-send-offline');
    await clickButton(page, 'Review 1 item');
    await capture('operations-send-review-offline');
  });
});
