import type { Page } from '@playwright/test';

import { listItems, listMovements } from '../src/services/api/generated';
import type { Client } from '../src/services/api/generated/client';
import { ADMIN, expect, signIn, test } from './support';
import {
  clickButton,
  enterLine,
  enterQuantity,
  openStockAction,
  scanBarcode,
} from './support/operations';

const TIGER = 'Tiger Beer 320ml';
const MILO = 'Milo 240ml';

async function getQuantities(client: Client, outlet: { id: string }) {
  const { data } = await listItems({ client, query: { outletId: outlet.id } });
  return Object.fromEntries(data.results.map((item) => [item.name, item.quantity]));
}

/** Returns a function that reads how many taps the page has had since this call. */
async function countTaps(page: Page): Promise<() => number> {
  let tapCount = 0;
  await page.exposeFunction('recordTap', () => (tapCount += 1));
  await page.evaluate(`addEventListener('pointerdown', () => recordTap(), true)`);
  return () => tapCount;
}

test('a 30-line delivery in cartons takes at most three taps a line', async ({
  page,
  arrange,
  adminClient,
}) => {
  test.slow();
  const outlet = await arrange.createOutlet();
  const names = Array.from({ length: 30 }, (_, index) => `Drink ${index + 10}`);
  for (const name of names) await arrange.createItem(outlet, { name, packSize: 24 });
  await signIn(page, await arrange.createWorker(outlet));
  await openStockAction(page, 'Receive a delivery');
  const searchBox = page.getByPlaceholder('Name or barcode');
  await searchBox.click();
  const getTapCount = await countTaps(page);

  for (const name of names) {
    await expect(searchBox).toBeFocused();
    await page.keyboard.type(name);
    await clickButton(page, name);
    await expect(page.getByRole('dialog').getByRole('textbox')).toBeFocused();
    await page.getByRole('dialog').getByRole('textbox').fill('2');
    await clickButton(page, 'Use cartons of 24');
    await clickButton(page, 'Add 48 cans to the list');
  }
  const lineTapCount = getTapCount();
  await clickButton(page, 'Review 30 items');
  await clickButton(page, 'Bring in 30 items');

  expect(lineTapCount).toBe(90);
  await expect
    .poll(async () => Object.values(await getQuantities(adminClient, outlet)), { timeout: 30_000 })
    .toEqual(Array(30).fill(58));
});

test('a delivery scanned offline is sent on reconnect', async ({
  page,
  context,
  arrange,
  adminClient,
}) => {
  const outlet = await arrange.createOutlet();
  await arrange.createItem(outlet, { barcode: '9551000100074' });
  await arrange.createItem(outlet, { name: MILO, barcode: '9551037101204' });
  await signIn(page, await arrange.createWorker(outlet));
  await expect(page.getByText(TIGER)).toBeVisible();
  await context.setOffline(true);

  await openStockAction(page, 'Receive a delivery');
  await clickButton(page, 'Scan the first item');
  await scanBarcode(page, '9551000100074');
  await enterQuantity(page, 24);
  await scanBarcode(page, '9551037101204');
  await enterQuantity(page, 6);
  await clickButton(page, 'Review 2 items');
  await clickButton(page, 'Bring in 2 items');
  await expect(page.getByRole('button', { name: /Tiger Beer 320ml.*34/ })).toBeVisible();
  await context.setOffline(false);

  await expect
    .poll(() => getQuantities(adminClient, outlet), { timeout: 20_000 })
    .toEqual({ [TIGER]: 34, [MILO]: 16 });
});

test('a draft survives a reload', async ({ page, arrange }) => {
  const outlet = await arrange.createOutlet();
  await arrange.createItem(outlet);
  await signIn(page, await arrange.createWorker(outlet));
  await openStockAction(page, 'Receive a delivery');
  await enterLine(page, TIGER, 24);

  await page.reload();
  await openStockAction(page, 'Receive a delivery');
  await clickButton(page, 'Review 1 item');

  await expect(page.getByText('Stock 10 → 34')).toBeVisible();
});

test('a save that is cut off before the draft is cleared applies once', async ({
  page,
  arrange,
  adminClient,
}) => {
  const outlet = await arrange.createOutlet();
  await arrange.createItem(outlet);
  await signIn(page, await arrange.createWorker(outlet));
  await openStockAction(page, 'Receive a delivery');
  await enterLine(page, TIGER, 24);
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key.startsWith('draft/') && value.includes('"lines":[]')) throw new Error('Disk full');
      setItem.call(this, key, value);
    };
  });
  await clickButton(page, 'Review 1 item');
  await clickButton(page, 'Bring in 1 item');
  await expect.poll(() => getQuantities(adminClient, outlet)).toEqual({ [TIGER]: 34 });
  await expect(page.getByText(/change waiting/)).toBeHidden();

  await page.reload();
  await openStockAction(page, 'Receive a delivery');
  await clickButton(page, 'Finish saving');
  const repeatResponse = page.waitForResponse('**/items/*/movements');
  await clickButton(page, 'Bring in 1 item');

  expect((await repeatResponse).status()).toBe(201);
  expect(await getQuantities(adminClient, outlet)).toEqual({ [TIGER]: 34 });
});

test('a stock-out saves its reason and note on each line', async ({
  page,
  arrange,
  adminClient,
}) => {
  const outlet = await arrange.createOutlet();
  const item = await arrange.createItem(outlet);
  await signIn(page, await arrange.createWorker(outlet));
  await openStockAction(page, 'Take out several items');
  await enterLine(page, TIGER, 3);
  await clickButton(page, 'Review 1 item');

  await page.getByLabel('Reason').selectOption({ label: 'Damage' });
  await page.getByLabel('Note (optional)').fill('Dented');
  await clickButton(page, 'Take out 1 item');

  await expect.poll(() => getQuantities(adminClient, outlet)).toEqual({ [TIGER]: 7 });
  const { data } = await listMovements({ client: adminClient, path: { itemId: item.id } });
  expect(data.results[0]).toMatchObject({ type: 'out', reason: 'damage', note: 'Dented' });
});

test('a stock-out line above the stock is refused', async ({ page, arrange }) => {
  const outlet = await arrange.createOutlet();
  await arrange.createItem(outlet);
  await signIn(page, await arrange.createWorker(outlet));
  await openStockAction(page, 'Take out several items');
  await clickButton(page, TIGER);

  await page.getByRole('dialog').getByRole('textbox').fill('11');
  await clickButton(page, 'Add 11 cans to the list');

  await expect(page.getByText('Only 10 in stock')).toBeVisible();
});

test('a stock take saves a count of zero and leaves a blank item alone', async ({
  page,
  arrange,
  adminClient,
}) => {
  const outlet = await arrange.createOutlet();
  await arrange.createItem(outlet);
  await arrange.createItem(outlet, { name: MILO });
  await signIn(page, await arrange.createWorker(outlet));
  await openStockAction(page, 'Stock take');

  await enterLine(page, TIGER, 0);
  await expect(page.getByText('1 of 2 counted')).toBeVisible();
  await clickButton(page, 'Review 1 item');
  await expect(page.getByText('1 item is not counted')).toBeVisible();
  await clickButton(page, 'Save 1 count');

  await expect.poll(() => getQuantities(adminClient, outlet)).toEqual({ [TIGER]: 0, [MILO]: 10 });
});

test('a sale during a stock take is kept', async ({ page, arrange, adminClient }) => {
  const outlet = await arrange.createOutlet();
  const item = await arrange.createItem(outlet);
  await signIn(page, await arrange.createWorker(outlet));
  await openStockAction(page, 'Stock take');
  await enterLine(page, TIGER, 9);
  await arrange.createMovement(item, { type: 'out', reason: 'sale', quantity: 2 });

  await clickButton(page, 'Review 1 item');
  await expect(page.getByText('Counted 9, expected 10 2 out since, so 7 now')).toBeVisible();
  await clickButton(page, 'Save 1 count');

  await expect.poll(() => getQuantities(adminClient, outlet)).toEqual({ [TIGER]: 7 });
});

test('a stock take under "All outlets" asks which outlet', async ({
  page,
  arrange,
  adminClient,
}) => {
  await arrange.createItem(await arrange.createOutlet('Bangsar'));
  const cheras = await arrange.createOutlet('Cheras');
  await arrange.createItem(cheras);
  await signIn(page, ADMIN);
  await clickButton(page, /Switch outlet/);
  await page.getByRole('radio', { name: 'All outlets' }).click();

  await openStockAction(page, 'Stock take');
  await clickButton(page, 'Cheras');
  await expect(page.getByText('0 of 1 counted')).toBeVisible();
  await enterLine(page, TIGER, 4);
  await clickButton(page, 'Review 1 item');
  await clickButton(page, 'Save 1 count');

  await expect.poll(() => getQuantities(adminClient, cheras)).toEqual({ [TIGER]: 4 });
});
