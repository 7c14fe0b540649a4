import type { Route } from '@playwright/test';

import { inviteStaff, listOutlets, updateOutlet } from '../../src/services/api/generated';
import { ADMIN, expect, signIn } from '../support';
import { openAdminSection, submitInvitation } from '../support/admin';
import { test } from '../support/screenshotFixtures';

const LONG_NAME = 'Nur Syafiqah Balqis binti Mohamad Zulkarnain Abdullah';

test('outlets', async ({ page, capture, arrange, adminClient }) => {
  const { id } = await arrange.createOutlet(
    'Taman Tun Dr Ismail, next to the wet market and the station',
  );
  await updateOutlet({ client: adminClient, path: { outletId: id }, body: { active: false } });
  await signIn(page, ADMIN);
  await page.getByRole('tab', { name: 'Admin' }).click();
  await expect(page.getByText('4 active')).toBeVisible();
  await capture('admin-tab');

  await openAdminSection(page, 'Outlets');
  await capture('admin-outlets');
  await page.getByRole('button', { name: /^Cheras/ }).click();
  await capture('admin-outlet-actions');
  await page.getByRole('button', { name: /^Deactivate/ }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture('admin-outlet-deactivation');
});

test('staff', async ({ page, server, context, capture, arrange, adminClient }) => {
  const [outlet] = (await listOutlets({ client: adminClient })).data.results;
  await arrange.createWorker(
    { id: outlet?.id ?? '' },
    { displayName: 'Jason Wong', active: false },
  );
  await inviteStaff({
    client: adminClient,
    body: {
      displayName: LONG_NAME,
      email: 'nur.syafiqah.balqis.zulkarnain@example.test',
      role: 'admin',
    },
  });
  await signIn(page, ADMIN);
  await openAdminSection(page, 'Staff');
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await capture('admin-staff');

  await page.getByText(LONG_NAME).click();
  await capture('admin-staff-actions');
  await page.getByRole('button', { name: /^Resend invitation/ }).click();
  await expect(page.getByRole('heading', { name: 'Link sent' })).toBeVisible();
  await capture('admin-invitation-sent');
  await page.getByRole('button', { name: 'Done' }).click();

  await server.rejectMail();
  await submitInvitation(page, { name: 'Siti', email: ADMIN.email, outletName: 'Cheras' });
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('admin-staff-form');
  await page.getByLabel('E-mail', { exact: true }).fill('siti@example.test');
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await expect(page.getByRole('button', { name: 'Share link' })).toBeVisible();
  await capture('admin-invitation-failed');
  await page.getByRole('button', { name: 'Done' }).click();

  await context.setOffline(true);
  await page.getByPlaceholder('Search name or e-mail').fill('zzz');
  await capture('admin-staff-offline-no-match');
});

test('settings', async ({ page, context, capture }) => {
  await signIn(page, ADMIN);
  await openAdminSection(page, 'Settings');
  await page.getByLabel('Points per RM1').fill('1.5');
  await capture('admin-settings');

  await page.getByLabel('Points per RM1').fill('0');
  await page.getByRole('button', { name: 'Save settings' }).click();
  await context.setOffline(true);
  await capture('admin-settings-invalid-offline');
});

test.describe('with an empty database', () => {
  test.use({ demoData: false });

  test('no outlets', async ({ page, capture }) => {
    await signIn(page, ADMIN);
    await openAdminSection(page, 'Outlets');
    await capture('admin-outlets-empty');
    await page.getByRole('button', { name: 'Back' }).click();
    await openAdminSection(page, 'Staff');
    await page.getByRole('button', { name: 'Invite staff' }).click();
    await capture('admin-staff-form-no-outlet');
  });

  test('staff that does not load', async ({ page, context, capture }) => {
    const staffRequest = new Promise<Route>((resolve) => void page.route('**/staff', resolve));
    await signIn(page, ADMIN);
    await openAdminSection(page, 'Staff');
    await capture('admin-staff-loading');

    await (
      await staffRequest
    ).fulfill({ status: 500, json: { code: 'server_error', message: '', details: {} } });
    await expect(page.getByText('This could not be loaded')).toBeVisible();
    await capture('admin-staff-error');

    await page.unroute('**/staff');
    await context.setOffline(true);
    await page.getByRole('button', { name: 'Try again' }).click();
    await expect(page.getByText('You are offline')).toBeVisible();
    await capture('admin-staff-offline');
  });

  test('passwords', async ({ page, capture }) => {
    await page.goto('/');
    await page.getByLabel('E-mail', { exact: true }).fill(ADMIN.email);
    await capture('password-sign-in');
    await page.getByRole('button', { name: 'Forgot password?' }).click();
    await capture('password-forgot');
    await page.getByRole('button', { name: 'Send link' }).click();
    await expect(page.getByText('Check your e-mail')).toBeVisible();
    await capture('password-link-sent');

    await signIn(page, ADMIN);
    await page.getByRole('button', { name: 'Account' }).click();
    await page.getByRole('button', { name: 'Change password' }).click();
    await page.getByLabel('Current password').fill(ADMIN.password);
    await page.getByLabel('New password').fill('password123');
    await page.getByRole('button', { name: 'Save password' }).click();
    await expect(page.getByRole('alert')).toBeVisible();
    await capture('password-change');
  });
});
