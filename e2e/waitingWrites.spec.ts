import type { Page } from '@playwright/test';

import { getCustomer, getItem } from '../src/services/api/generated';
import { expect, signIn, test as base } from './support';
import {
  arrangeCounter,
  expectBalance,
  logVisit,
  redeemPoints,
  signInAndOpenCustomer,
} from './support/customers';
import { getButton, getField, getItemQuantity, getItemRow, submitMovement } from './support/stock';
import { addItem, getDialogButton, goOffline } from './support/sync';

const ALREADY_SAVED = /already saved as you first entered it/;

const test = base.extend<{
  /** Offline on the screen of an item with 10 cans. Reads the quantity on the server. */
  getQuantity: () => Promise<number>;
  /** Offline on the screen of a customer with 50 points. Reads the balance on the server. */
  getBalance: () => Promise<number>;
}>({
  getQuantity: async ({ page, arrange, adminClient: client }, provide) => {
    const outlet = await arrange.createOutlet();
    const item = await arrange.createItem(outlet);
    await signIn(page, await arrange.createWorker(outlet));
    await getItemRow(page).click();
    await expect(page.getByText('In 10 · Other')).toBeVisible();
    await page.context().setOffline(true);
    await provide(async () => (await getItem({ client, path: { itemId: item.id } })).data.quantity);
  },
  getBalance: async ({ page, arrange, adminClient: client }, provide) => {
    const { worker, customer } = await arrangeCounter(arrange, { spendSen: 5000 });
    await signInAndOpenCustomer(page, worker);
    await expectBalance(page, 50);
    await page.context().setOffline(true);
    const path = { customerId: customer.id };
    await provide(async () => (await getCustomer({ client, path })).data.pointsBalance);
  },
});

async function openEditor(page: Page, rowName: RegExp): Promise<void> {
  await getButton(page, rowName).click();
  await getButton(page, 'Edit').click();
}

/** Lets the next movement reach the server and drops its response, and every later request. */
async function dropMovementResponses(page: Page): Promise<void> {
  let hasForwarded = false;
  await page.route('**/items/*/movements', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    if (!hasForwarded) await route.fetch();
    hasForwarded = true;
    await route.abort();
  });
  await page.context().setOffline(false);
}

test('a mistyped visit is edited from its history row and sent once', async ({
  page,
  getBalance,
}) => {
  await logVisit(page, '459.00');

  await openEditor(page, /RM459\.00.*Pending/);
  await page.getByLabel('Amount spent').fill('45.90');
  await expect(page.getByRole('dialog')).toContainText(/50\D+95/);
  await getButton(page, 'Log RM45.90').click();

  await expectBalance(page, 95);
  await page.context().setOffline(false);
  await expect.poll(getBalance).toBe(95);
});

test("the offline limit of an edited redemption leaves out the original's points", async ({
  page,
  getBalance,
}) => {
  await redeemPoints(page, 40);

  await openEditor(page, /^Redeemed.*Pending/);
  await page.getByLabel('Points to redeem').fill('45');
  await getButton(page, 'Redeem 45 points').click();

  await expectBalance(page, 5);
  await page.context().setOffline(false);
  await expect.poll(getBalance).toBe(5);
});

test('a stock-out is edited from the Sync screen, up to the whole stock', async ({
  page,
  getQuantity,
}) => {
  await submitMovement(page, 'Stock Out', 8);
  await getButton(page, /^Offline · 1 change/).click();

  await openEditor(page, /^Stock Out 8/);
  await getField(page, 'Quantity').fill('10');
  await getButton(page, 'Take out 10 cans').click();

  await expect(getButton(page, /^Stock Out \d/)).toHaveText([/Stock Out 10/]);
  await page.context().setOffline(false);
  await expect.poll(getQuantity).toBe(0);
});

test('an edited stock-out cannot use a delivery that follows it', async ({ page, getQuantity }) => {
  await submitMovement(page, 'Stock Out', 8);
  await submitMovement(page, 'Stock In', 20);

  await openEditor(page, /^Out 8/);
  await getField(page, 'Quantity').fill('11');
  await getButton(page, 'Take out 11 cans').click();

  await expect(page.getByText('Only 10 in stock')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(getQuantity).toBe(22);
});

test('an edited count keeps the sale that followed it', async ({ page, getQuantity }) => {
  await submitMovement(page, 'Count stock', 90);
  await submitMovement(page, 'Stock Out', 2);

  await openEditor(page, /^Correction/);
  await expect(getField(page, 'Counted quantity')).toHaveValue('90');
  await getField(page, 'Counted quantity').fill('9');
  await getButton(page, /^Set stock to 9/).click();

  await expect(getItemQuantity(page, '7 cans')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(getQuantity).toBe(7);
});

test('a write that is sent while its form is open is not saved again', async ({
  page,
  getQuantity,
}) => {
  await submitMovement(page, 'Stock Out', 8);
  await openEditor(page, /^Out 8/);
  await page.context().setOffline(false);
  await expect.poll(getQuantity).toBe(2);

  await getField(page, 'Quantity').fill('1');
  await getButton(page, 'Take out 1 can').click();

  await expect(page.getByText(ALREADY_SAVED)).toBeVisible();
  expect(await getQuantity()).toBe(2);
});

test('a write that is sent while its sheet is open can no longer be edited', async ({
  page,
  getQuantity,
}) => {
  await submitMovement(page, 'Stock Out', 8);
  await getButton(page, /^Out 8/).click();

  await page.context().setOffline(false);

  await expect(page.getByText(/has just been sent/)).toBeVisible();
  await expect(getButton(page, 'Edit')).toBeHidden();
  expect(await getQuantity()).toBe(2);
});

test('an edit of a write whose response was lost is reported, not applied', async ({
  page,
  getQuantity,
}) => {
  await dropMovementResponses(page);
  await submitMovement(page, 'Stock Out', 8);
  await openEditor(page, /^Out 8.*Pending/);
  await page.context().setOffline(true);
  await getField(page, 'Quantity').fill('1');
  await getButton(page, 'Take out 1 can').click();
  await expect(getItemQuantity(page, '9 cans')).toBeVisible();

  await page.unroute('**/items/*/movements');
  await page.context().setOffline(false);

  await expect(getItemQuantity(page, '2 cans')).toBeVisible();
  await getButton(page, /^Failed sync/).click();
  await expect(page.getByText(ALREADY_SAVED)).toBeVisible();
  expect(await getQuantity()).toBe(2);
});

test('discarding a write whose response was lost warns, and shows the server’s quantity', async ({
  page,
  getQuantity,
}) => {
  await dropMovementResponses(page);
  await submitMovement(page, 'Stock Out', 8);
  await getButton(page, /^Out 8.*Pending/).click();

  await getButton(page, 'Discard').click();
  await expect(page.getByRole('alertdialog')).toContainText('It may have reached the server');
  await getDialogButton(page, 'Discard').click();

  await expect(getButton(page, /^Out 8, result 2/)).not.toContainText('Pending');
  await expect(getItemQuantity(page, '2 cans')).toBeVisible();
  expect(await getQuantity()).toBe(2);
});

test.describe('a waiting new item', () => {
  test.beforeEach(async ({ page, arrange }) => {
    const outlet = await arrange.createOutlet();
    await arrange.createItem(outlet);
    await signIn(page, await arrange.createWorker(outlet));
    await goOffline(page);
    await addItem(page, 'Stout 640ml', 120);
    await getItemRow(page, 'Stout 640ml').click();
  });

  test('takes an edited opening quantity', async ({ page }) => {
    await openEditor(page, /^In 120/);
    await getField(page, 'Opening quantity').fill('12');
    await getButton(page, 'Add item').click();

    await page.context().setOffline(false);

    await expect(getButton(page, /^In 12, result 12/)).not.toContainText('Pending');
  });

  test('is discarded with its movements, and its screen closes', async ({ page }) => {
    await submitMovement(page, 'Stock Out', 2);
    await getButton(page, /^In 120/).click();

    await getButton(page, 'Discard').click();
    await getDialogButton(page, 'Discard').click();

    await expect(getItemRow(page)).toBeVisible();
    await expect(getItemRow(page, 'Stout 640ml')).toBeHidden();
    await expect(getButton(page, 'Offline')).toBeVisible();
  });
});
