import { expect, type Locator, type Page } from '@playwright/test';

import type { Customer, Outlet } from '../../src/services/api/generated';
import type { Arrange } from './arrange';
import type { Credentials } from './staff';
import { signIn } from './signIn';

/** Outlet A with a worker and the customer 012-345 6789, who has one visit if `spendSen` is given. */
export async function arrangeCounter(
  arrange: Arrange,
  { name, spendSen }: { name?: string; spendSen?: number } = {},
): Promise<{ outlet: Outlet; worker: Credentials; customer: Customer }> {
  const outlet = await arrange.createOutlet();
  const worker = await arrange.createWorker(outlet);
  const customer = await arrange.registerCustomer(outlet, { name });
  if (spendSen) await arrange.logVisit(customer, outlet, { spendSen });
  return { outlet, worker, customer };
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function openCustomersTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Customers' }).click();
}

export async function searchCustomers(page: Page, query: string): Promise<void> {
  await page.getByPlaceholder('Phone number or name').fill(query);
}

/** Opens the customer whose phone is 012-345 6789, by its last four digits. */
export async function openCustomer(page: Page): Promise<void> {
  await openCustomersTab(page);
  await searchCustomers(page, '6789');
  await getButton(page, /012-345 6789/).click();
}

export async function signInAndOpenCustomer(page: Page, staff: Credentials): Promise<void> {
  await signIn(page, staff);
  await openCustomer(page);
}

/** Fills in the open registration form, with 14 March as the birthday, and submits it. */
export async function submitRegistration(page: Page, phone: string): Promise<void> {
  await page.getByLabel('Phone number', { exact: true }).fill(phone);
  await page.getByLabel('Day', { exact: true }).fill('14');
  await page.getByLabel('Month', { exact: true }).selectOption('Mar');
  await getButton(page, 'Register customer').last().click();
}

export async function logVisit(page: Page, amount: string): Promise<void> {
  await getButton(page, 'Log visit + spend').click();
  await page.getByLabel('Amount spent').fill(amount);
  await getButton(page, `Log RM${amount}`).click();
}

export async function redeemPoints(page: Page, points: number): Promise<void> {
  await getButton(page, 'Redeem').click();
  await page.getByLabel('Points to redeem').fill(String(points));
  await getButton(page, `Redeem ${points} points`).click();
}

export async function chooseMenuAction(page: Page, name: string): Promise<void> {
  await getButton(page, 'More actions').click();
  await page.getByRole('menuitem', { name }).click();
}

export async function expectBalance(page: Page, points: number): Promise<void> {
  await expect(page.getByLabel(`Balance: ${points} points`)).toBeVisible();
}

/** The directory's cursor is stored last, so its presence means that the directory is stored. */
export async function waitForStoredDirectory(page: Page): Promise<void> {
  await page.waitForFunction(() => localStorage.getItem('cache/customerDirectory/v1/cursor'));
}
