import type { Page } from '@playwright/test';

import { listTransfers } from '../src/services/api/generated';
import { expect, signIn, test } from './support';
import type { Arrange } from './support/arrange';
import { clickButton, enterLine, openStockAction } from './support/operations';

const TIGER = 'Tiger Beer 320ml';

/** Bangsar has 10 cans. Cheras does not stock the item. */
async function arrangeOutlets(arrange: Arrange) {
  const bangsar = await arrange.createOutlet('Bangsar');
  const cheras = await arrange.createOutlet('Cheras');
  const item = await arrange.createItem(bangsar);
  const sender = await arrange.createWorker(bangsar);
  const receiver = await arrange.createWorker(cheras);
  return { cheras, item, sender, receiver };
}

async function reviewTransfer(page: Page, quantity: number): Promise<void> {
  await openStockAction(page, 'Transfers');
  await clickButton(page, 'Send stock');
  await enterLine(page, TIGER, quantity);
  await clickButton(page, 'Review 1 item');
  await page.getByLabel('Send to').selectOption({ label: 'Cheras' });
}

test('a short receipt is seen by both outlets', async ({ page, arrange }) => {
  const { sender, receiver } = await arrangeOutlets(arrange);
  await signIn(page, sender);
  await reviewTransfer(page, 6);
  await clickButton(page, 'Send 1 item');
  await expect(page.getByRole('button', { name: /To Cheras.*In transit/ })).toBeVisible();

  await page.evaluate(() => localStorage.clear());
  await signIn(page, receiver);
  await clickButton(page, 'Stock is on its way from Bangsar');
  await expect(page.getByRole('button', { name: 'Cancel transfer' })).toBeHidden();
  await clickButton(page, /^Receive$/);
  await page.getByRole('textbox', { name: 'Arrived' }).fill('4');
  await clickButton(page, 'Confirm with 2 missing');

  await expect(page.getByText('2 units did not arrive')).toBeVisible();
  await clickButton(page, 'Back');
  await expect(page.getByRole('button', { name: /Tiger Beer 320ml.* 4 cans/ })).toBeVisible();
  await page.evaluate(() => localStorage.clear());
  await signIn(page, sender);
  await openStockAction(page, 'Transfers');
  await expect(page.getByRole('button', { name: /To Cheras.*2 missing/ })).toBeVisible();
});

test('a phone left on the Stock tab announces an incoming transfer', async ({ page, arrange }) => {
  const { cheras, item, receiver } = await arrangeOutlets(arrange);
  await page.clock.install();
  const firstResponse = page.waitForResponse(/\/transfers\?/);
  await signIn(page, receiver);
  await (await firstResponse).finished();
  await arrange.sendTransfer(cheras, [[item, 6]]);

  await page.clock.fastForward('01:00');

  await expect(page.getByText('Stock is on its way from Bangsar')).toBeVisible();
});

test('cancelling returns the stock to the sender', async ({ page, arrange }) => {
  const { cheras, item, sender } = await arrangeOutlets(arrange);
  await arrange.sendTransfer(cheras, [[item, 6]]);
  await signIn(page, sender);
  await openStockAction(page, 'Transfers');
  await clickButton(page, 'To Cheras');

  await clickButton(page, 'Cancel transfer');
  await expect(page.getByText('Cancel this transfer?')).toBeVisible();
  await clickButton(page, 'Cancel transfer');

  await expect(page.getByText('Cancelled by Worker 1')).toBeVisible();
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');
  await expect(page.getByRole('button', { name: /Tiger Beer 320ml.* 10 cans/ })).toBeVisible();
});

test('a transfer says that it needs a connection', async ({ page, context, arrange }) => {
  const { sender } = await arrangeOutlets(arrange);
  await signIn(page, sender);
  await reviewTransfer(page, 6);

  await context.setOffline(true);

  await expect(page.getByText('This needs a connection')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send 1 item' })).toBeDisabled();
});

test('a transfer whose reply is lost is sent once across a restart', async ({
  page,
  arrange,
  adminClient,
}) => {
  const { sender } = await arrangeOutlets(arrange);
  await signIn(page, sender);
  await reviewTransfer(page, 4);
  await page.route(
    (url) => url.pathname === '/transfers' && url.search === '',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await clickButton(page, 'Send 1 item');
  await expect(page.getByText('Nothing is saved twice').last()).toBeVisible();

  await page.reload();
  await openStockAction(page, 'Transfers');
  await clickButton(page, 'Send stock');
  await clickButton(page, 'Finish saving');
  await clickButton(page, 'Send 1 item');

  await expect(page.getByText('1 item is on its way')).toBeVisible();
  const { data } = await listTransfers({ client: adminClient });
  expect(data.results).toHaveLength(1);
});

test('a transfer whose reply is lost stays read-only when the next attempt is throttled', async ({
  page,
  arrange,
}) => {
  const { sender } = await arrangeOutlets(arrange);
  await signIn(page, sender);
  await reviewTransfer(page, 4);
  await page.route('**/transfers', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await clickButton(page, 'Send 1 item');
  await expect(page.getByText('Nothing is saved twice').last()).toBeVisible();
  const json = { code: 'throttled', message: '', details: {} };
  await page.route('**/transfers', (route) => route.fulfill({ status: 429, json }));

  await clickButton(page, 'Send 1 item');

  await expect(page.getByText('Too many tries')).toBeVisible();
  await expect(page.getByLabel('Send to')).toBeHidden();
});

test('a receipt shown in cartons keeps the quantity that was sent', async ({ page, arrange }) => {
  const { cheras, item, receiver } = await arrangeOutlets(arrange);
  const fields = { name: 'Skol', packSize: 24, openingQuantity: 60 };
  const skol = await arrange.createItem({ id: item.outletId }, fields);
  await arrange.sendTransfer(cheras, [[skol, 50]]);
  await signIn(page, receiver);
  await clickButton(page, 'Stock is on its way from Bangsar');
  await clickButton(page, /^Receive$/);

  await clickButton(page, 'Use cartons of 24');

  await expect(page.getByRole('textbox', { name: 'Cartons of 24' })).toHaveValue('2');
  await expect(page.getByRole('textbox', { name: 'Loose cans' })).toHaveValue('2');
});

test('the field being typed in stays in view when a keyboard shrinks the receipt', async ({
  page,
  arrange,
}) => {
  const { cheras, item, receiver } = await arrangeOutlets(arrange);
  const skol = await arrange.createItem({ id: item.outletId }, { name: 'Skol' });
  const anchor = await arrange.createItem({ id: item.outletId }, { name: 'Anchor' });
  await arrange.sendTransfer(cheras, [
    [anchor, 1],
    [skol, 1],
    [item, 1],
  ]);
  await signIn(page, receiver);
  await clickButton(page, 'Stock is on its way from Bangsar');
  await clickButton(page, /^Receive$/);
  const lastField = page.getByRole('textbox', { name: 'Arrived' }).nth(2);
  await lastField.click();

  await page.setViewportSize({ width: 390, height: 400 });

  await expect(lastField).toBeInViewport({ ratio: 1 });
});

test('the only other outlet is the destination without being chosen', async ({ page, arrange }) => {
  const { sender } = await arrangeOutlets(arrange);
  await signIn(page, sender);
  await openStockAction(page, 'Transfers');
  await clickButton(page, 'Send stock');
  await enterLine(page, TIGER, 4);
  await clickButton(page, 'Review 1 item');

  await clickButton(page, 'Send 1 item');

  await expect(page.getByRole('button', { name: /To Cheras.*In transit/ })).toBeVisible();
});

test('a chain of one outlet is told that a transfer needs two', async ({ page, arrange }) => {
  await signIn(page, await arrange.createWorker(await arrange.createOutlet()));

  await openStockAction(page, 'Transfers');

  await expect(page.getByText('A transfer needs a second outlet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send stock' })).toBeHidden();
});

test('a refused transfer can be corrected and sent', async ({ page, arrange }) => {
  const { item, sender } = await arrangeOutlets(arrange);
  await signIn(page, sender);
  await reviewTransfer(page, 6);
  await arrange.createMovement(item, { type: 'out', reason: 'sale', quantity: 7 });
  await clickButton(page, 'Send 1 item');
  await expect(page.getByText('Needs a change')).toBeVisible();

  await enterLine(page, TIGER, 3);
  await clickButton(page, 'Send 1 item');

  await expect(page.getByRole('button', { name: /To Cheras.*In transit/ })).toBeVisible();
});
