import { expect, type Locator, type Page } from '@playwright/test';

import { fillNewItem, getButton, getField, getItemRow, submitMovement } from './stock';

/** Waits for the stock list first, so that it is cached. */
export async function goOffline(page: Page): Promise<void> {
  await expect(getButton(page, 'Add item')).toBeVisible();
  await expect(page.getByLabel('Loading')).toBeHidden();
  await page.context().setOffline(true);
  await expect(getButton(page, /^Offline/)).toBeVisible();
}

/** Starts and ends on the Stock tab. */
export async function moveStock(
  page: Page,
  itemName: string,
  action: 'Stock In' | 'Stock Out',
  quantity: number,
): Promise<void> {
  await getItemRow(page, itemName).click();
  await submitMovement(page, action, quantity);
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Back').click();
}

/** Starts and ends on the Stock tab. */
export async function addItem(page: Page, name: string, openingQuantity: number): Promise<void> {
  await fillNewItem(page, name);
  await getField(page, 'Opening quantity').fill(String(openingQuantity));
  await getButton(page, 'Add item').click();
  await expect(getItemRow(page, name)).toBeVisible();
}

export async function reconnectToFailedSync(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await getButton(page, /^Failed sync/).click();
}

export function getDialogButton(page: Page, name: string): Locator {
  return page.getByRole('alertdialog').getByRole('button', { name, exact: true });
}

/** Signs out although writes are waiting, and then reconnects. */
export async function signOutOffline(page: Page): Promise<void> {
  await getButton(page, 'Account').click();
  await getButton(page, 'Sign out').click();
  await getDialogButton(page, 'Sign out').click();
  await expect(page.getByLabel('Password', { exact: true })).toBeVisible();
  await page.context().setOffline(false);
}

/** Answers every matching write with a 500, and returns to the app until it has tried five times. */
export async function failRepeatedly(page: Page, urlPattern: string): Promise<void> {
  await page.route(urlPattern, (route) =>
    route.request().method() === 'POST'
      ? route.fulfill({ status: 500, json: { code: 'server_error', message: '', details: {} } })
      : route.fallback(),
  );
  await page.context().setOffline(false);
  await getButton(page, /changes? waiting/).click();
  await expect(async () => {
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(getButton(page, 'Move to Failed sync')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100] });
}

/** Restarts the app with its queued writes dated years back. */
export async function backdateWrites(page: Page): Promise<void> {
  await page.evaluate(() => {
    for (const [key, text] of Object.entries(localStorage)) {
      if (!key.startsWith('queue/write/')) continue;
      const write = { ...JSON.parse(text), occurredAt: '2020-03-04T05:48:00.000Z' };
      localStorage.setItem(key, JSON.stringify(write));
    }
  });
  await page.reload();
  await expect(getButton(page, /^Offline/)).toBeVisible();
}
