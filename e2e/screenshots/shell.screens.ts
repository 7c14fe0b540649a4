import { ADMIN, expect, signIn } from '../support';
import { test } from '../support/screenshotFixtures';

test('outlet switcher', async ({ page, capture }) => {
  await signIn(page, ADMIN);
  await page.getByRole('button', { name: /Switch outlet/ }).click();
  await expect(page.getByRole('radio', { name: 'Cheras' })).toBeVisible();
  await capture('outlet-switcher');
});

test('outlet pill beside the longest title', async ({ page, capture }) => {
  await signIn(page, ADMIN);
  await page.getByRole('button', { name: /Switch outlet/ }).click();
  await page.getByRole('radio', { name: 'All outlets' }).click();
  await page.getByRole('tab', { name: 'Customers' }).click();
  await expect(page.getByRole('button', { name: /points/ }).first()).toBeVisible();
  await capture('outlet-pill');
});

test('account sheet', async ({ page, capture }) => {
  await signIn(page, ADMIN);
  await page.getByRole('button', { name: 'Account' }).click();
  await capture('account');
});

test.describe('with an empty database', () => {
  test.use({ demoData: false });

  test('first outlet', async ({ page, capture }) => {
    await signIn(page, ADMIN);
    await expect(page.getByText('Create your first outlet')).toBeVisible();
    await capture('first-outlet');

    await page.getByRole('button', { name: 'Create outlet' }).click();
    await page.getByLabel('Outlet name').fill('Bangsar');
    await capture('outlet-form');

    await page.getByRole('button', { name: 'Close' }).click();
    await capture('discard-dialog');

    await page.getByRole('button', { name: 'Keep editing' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Create outlet' }).click();
    await expect(page.getByText('Bangsar created')).toBeVisible();
    await capture('toast');
  });
});
