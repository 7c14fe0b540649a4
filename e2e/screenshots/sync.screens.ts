import type { Page } from '@playwright/test';

import { ADMIN, expect, signIn, submitSignIn } from '../support';
import type { Arrange } from '../support/arrange';
import { test } from '../support/screenshotFixtures';
import { choosePhoto, fillNewItem, getButton, getItemRow } from '../support/stock';
import {
  addItem,
  backdateWrites,
  failRepeatedly,
  getDialogButton,
  goOffline,
  moveStock,
  reconnectToFailedSync,
  signOutOffline,
} from '../support/sync';

const TIGER = 'Tiger Beer 320ml';
const LONG_NAME = 'Ayamas Premium Breaded Chicken Drummets Hot and Spicy 850g';

test.use({ demoData: false });

async function openCounterOffline(page: Page, arrange: Arrange) {
  const outlet = await arrange.createOutlet('Bangsar');
  const item = await arrange.createItem(outlet);
  await arrange.createItem(outlet, { name: LONG_NAME, category: 'frozen_food', unit: 'pack' });
  await signIn(page, await arrange.createWorker(outlet, { displayName: 'Farid Hakim' }));
  await goOffline(page);
  return { outlet, item };
}

async function waitForToast(page: Page): Promise<void> {
  await expect(page.getByText(/^Saved on this phone\. It sends/)).not.toBeInViewport();
}

test('empty, failed and waiting', async ({ page, arrange, capture }) => {
  const { item } = await openCounterOffline(page, arrange);
  await getButton(page, /^Offline/).click();
  await capture('sync-empty');
  await getButton(page, 'Back').click();

  await moveStock(page, TIGER, 'Stock Out', 5);
  await arrange.createMovement(item, { type: 'out', reason: 'sale', quantity: 7 });
  await reconnectToFailedSync(page);
  await getButton(page, 'Back').click();
  await goOffline(page);
  await moveStock(page, TIGER, 'Stock In', 24);
  await moveStock(page, LONG_NAME, 'Stock Out', 2);
  await fillNewItem(page, 'Stout 640ml');
  await choosePhoto(page, 'Gallery');
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await getButton(page, 'Add item').click();
  await expect(getItemRow(page, 'Stout 640ml')).toBeVisible();
  await waitForToast(page);
  await capture('sync-bars');

  await getButton(page, /^Offline/).click();
  await capture('sync-failed-and-waiting');
});

test('a waiting write', async ({ page, context, arrange, capture }) => {
  await openCounterOffline(page, arrange);
  await moveStock(page, LONG_NAME, 'Stock Out', 8);
  await getItemRow(page, LONG_NAME).click();
  await waitForToast(page);
  await capture('sync-waiting-history');

  await getButton(page, /^Out 8/).click();
  await capture('sync-waiting-sheet');

  await getButton(page, 'Discard').click();
  await capture('sync-waiting-discard');
  await getDialogButton(page, 'Keep').click();

  await getButton(page, 'Edit').click();
  await capture('sync-waiting-edit');
  await getButton(page, 'Close').click();

  await getButton(page, /^Out 8/).click();
  await context.setOffline(false);
  await expect(page.getByText(/has just been sent/)).toBeVisible();
  await capture('sync-waiting-sent');
});

test('a write that is too old', async ({ page, arrange, capture }) => {
  await openCounterOffline(page, arrange);
  await moveStock(page, TIGER, 'Stock Out', 5);
  await backdateWrites(page);
  await reconnectToFailedSync(page);
  await capture('sync-too-old');

  await getButton(page, 'Send as today').click();
  await capture('sync-too-old-dialog');
});

test('an item that already exists', async ({ page, arrange, capture }) => {
  const { outlet } = await openCounterOffline(page, arrange);
  await arrange.createItem(outlet, { name: 'Stout 640ml' });
  await addItem(page, 'Stout 640ml', 12);
  await moveStock(page, 'Stout 640ml', 'Stock Out', 2);
  await reconnectToFailedSync(page);
  await waitForToast(page);
  await capture('sync-item-exists');

  await getButton(page, 'Discard').click();
  await capture('sync-discard');
  await getDialogButton(page, 'Keep').click();

  await getButton(page, 'Use the existing item').click();
  await getButton(page, 'Apply').click();
  await expect(page.getByText('Choose one')).toBeVisible();
  await capture('sync-existing-item');
});

test('server errors and an unreadable write', async ({ page, arrange, capture }) => {
  await openCounterOffline(page, arrange);
  await moveStock(page, LONG_NAME, 'Stock In', 6);
  await moveStock(page, TIGER, 'Stock Out', 1);
  await page.evaluate(() => localStorage.setItem('queue/write/damaged', '{'));
  await page.reload();
  await failRepeatedly(page, '**/items/*/movements');
  await capture('sync-stuck');
});

test("another person's writes", async ({ page, arrange, capture }) => {
  await openCounterOffline(page, arrange);
  await moveStock(page, TIGER, 'Stock In', 24);
  await moveStock(page, LONG_NAME, 'Stock Out', 2);
  await signOutOffline(page);
  await waitForToast(page);
  await capture('sync-sign-in-notice');

  await submitSignIn(page, ADMIN);
  await getButton(page, /from other staff/).click();
  await capture('sync-other-staff');
});
