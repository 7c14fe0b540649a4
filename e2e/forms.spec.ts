import type { Page } from '@playwright/test';

import { getSettings, listOutlets } from '../src/services/api/generated';
import { ADMIN, expect, signIn, test } from './support';
import { openAdminSection } from './support/admin';
import { getButton, getField } from './support/stock';

const SMALL_PHONE = { width: 320, height: 640 };
const ABOVE_KEYBOARD = { width: 320, height: 360 };

/** Lets the server apply the next matching write, and drops its response. */
async function loseNextResponse(page: Page, urlPattern: string): Promise<void> {
  let isLost = false;
  await page.route(urlPattern, async (route) => {
    if (isLost || route.request().method() === 'GET') return route.fallback();
    isLost = true;
    await route.fetch();
    await route.abort();
  });
}

test.use({ viewport: SMALL_PHONE });

test.beforeEach(async ({ page, arrange }) => {
  await arrange.createOutlet();
  await arrange.createOutlet('Outlet B');
  await signIn(page, ADMIN);
});

test('the focused field stays in view when a keyboard shrinks the form', async ({ page }) => {
  await openAdminSection(page, 'Settings');
  await getField(page, 'Default alert level').focus();

  await page.setViewportSize(ABOVE_KEYBOARD);

  await expect(getField(page, 'Default alert level')).toBeInViewport({ ratio: 1 });
});

test('a refused form scrolls to an error that is out of view', async ({ page }) => {
  await openAdminSection(page, 'Staff');
  await getButton(page, 'Invite staff').click();
  await getField(page, 'Name').fill('Siti');
  await page.getByLabel('Outlet', { exact: true }).selectOption('');
  await getField(page, 'E-mail').fill('siti@example.test');

  await getButton(page, 'Send invitation').click();

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('a form with several errors scrolls to the first', async ({ page }) => {
  await openAdminSection(page, 'Staff');
  await getButton(page, 'Invite staff').click();
  await page.getByLabel('Outlet', { exact: true }).selectOption('');
  await page.getByLabel('Outlet', { exact: true }).scrollIntoViewIfNeeded();

  await getButton(page, 'Send invitation').click();

  await expect(page.getByRole('alert').first()).toBeInViewport({ ratio: 1 });
});

test('an edit that is corrected after a lost response is saved', async ({ page, adminClient }) => {
  await openAdminSection(page, 'Settings');
  await loseNextResponse(page, '**/settings');
  await getField(page, 'Default alert level').fill('12');
  await getButton(page, 'Save settings').click();
  await expect(getButton(page, /^Offline/)).toBeVisible();

  await getField(page, 'Default alert level').fill('20');
  await getButton(page, 'Save settings').click();

  await expect(page.getByText('Settings saved')).toBeVisible();
  expect((await getSettings({ client: adminClient })).data.defaultLowThreshold).toBe(20);
});

test('a new record that is corrected after a lost response is not doubled', async ({
  page,
  adminClient,
}) => {
  await openAdminSection(page, 'Outlets');
  await loseNextResponse(page, '**/outlets');
  await getButton(page, 'Add outlet').click();
  await getField(page, 'Outlet name').fill('Chras');
  await getButton(page, 'Create outlet').click();
  await expect(page.getByText(/^This needs a connection/)).toBeVisible();

  await getField(page, 'Outlet name').fill('Cheras');
  await getButton(page, 'Create outlet').click();

  await expect(page.getByText(/^This was already saved as you first entered it/)).toBeVisible();
  expect((await listOutlets({ client: adminClient })).data.results).toHaveLength(3);
});
