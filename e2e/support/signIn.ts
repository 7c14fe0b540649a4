import { expect, type Page } from '@playwright/test';

import type { Credentials } from './staff';

/** Fills in and submits the sign-in screen, which must be open. */
export async function submitSignIn(page: Page, { email, password }: Credentials): Promise<void> {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Opens the app, signs in and waits until the sign-in screen has gone. */
export async function signIn(page: Page, credentials: Credentials): Promise<void> {
  await page.goto('/');
  await submitSignIn(page, credentials);
  await expect(page.getByLabel('Password', { exact: true })).toBeHidden();
}
