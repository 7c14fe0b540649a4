import { expect, type Page } from '@playwright/test';

export async function clickButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).last().click();
}

/** Opens an entry of the Stock tab's actions menu. */
export async function openStockAction(page: Page, name: string): Promise<void> {
  await clickButton(page, 'Stock actions');
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Shows `code` to the open camera. */
export async function scanBarcode(page: Page, code: string): Promise<void> {
  await expect(page.getByLabel('Simulated scan')).toBeVisible();
  await page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('stand-in:scan', { detail })),
    code,
  );
}

/** Types into the open quantity sheet and confirms it. */
export async function enterQuantity(page: Page, quantity: number): Promise<void> {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox').fill(String(quantity));
  await sheet.getByRole('button', { name: /^(Add|Change to|Counted) / }).click();
  await expect(sheet).toBeHidden();
}

/** Sets an item's line in the open editor. */
export async function enterLine(page: Page, itemName: string, quantity: number): Promise<void> {
  await clickButton(page, itemName);
  await enterQuantity(page, quantity);
}
