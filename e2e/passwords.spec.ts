import type { Page } from '@playwright/test';

import { ADMIN, expect, signIn, submitSignIn, test } from './support';
import { getMailedLink, setPassword } from './support/admin';

const NEW_PASSWORD = 'durian-season-88';

async function submitPasswordChange(page: Page, currentPassword: string, newPassword: string) {
  await page.getByRole('button', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill(currentPassword);
  await page.getByLabel('New password').fill(newPassword);
  await page.getByRole('button', { name: 'Save password' }).click();
}

test('a forgotten password is replaced through the e-mailed link', async ({ page, server }) => {
  await page.goto('/');
  await page.getByLabel('E-mail', { exact: true }).fill(ADMIN.email);

  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send link' }).click();
  await page.getByRole('button', { name: 'Back to sign-in' }).click();
  await setPassword(page, await getMailedLink(server, ADMIN.email), NEW_PASSWORD);
  await submitSignIn(page, { ...ADMIN, password: NEW_PASSWORD });

  await expect(page.getByRole('tab', { name: 'Admin' })).toBeVisible();
});

test('a changed password works at the next sign-in', async ({ page }) => {
  await signIn(page, ADMIN);

  await submitPasswordChange(page, ADMIN.password, NEW_PASSWORD);
  await expect(page.getByText('Password changed')).toBeVisible();
  await page.getByRole('button', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await submitSignIn(page, { ...ADMIN, password: NEW_PASSWORD });

  await expect(page.getByRole('tab', { name: 'Admin' })).toBeVisible();
});

test('a wrong current password is refused without signing out', async ({ page }) => {
  await signIn(page, ADMIN);

  await submitPasswordChange(page, 'not-the-password', NEW_PASSWORD);

  await expect(page.getByRole('alert')).toHaveText('This is not your current password');
  await expect(page.getByLabel('New password')).toHaveValue(NEW_PASSWORD);
});

for (const [password, message] of [
  ['kopi-o', 'Use at least 8 characters'],
  ['83920174655', 'Add some letters. Digits alone are easy to guess.'],
  ['admin@example.test', 'This is too close to your name or e-mail address'],
  ['password123', 'This password is too easy to guess'],
] as const) {
  test(`the new password ${password} is refused with its reason`, async ({ page }) => {
    await signIn(page, ADMIN);

    await submitPasswordChange(page, ADMIN.password, password);

    await expect(page.getByRole('alert')).toHaveText(message);
  });
}
