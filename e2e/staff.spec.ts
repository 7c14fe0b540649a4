import { createMovement, inviteStaff, listStaff, updateStaff } from '../src/services/api/generated';
import { ADMIN, expect, signIn, submitSignIn, test } from './support';
import {
  findLink,
  getMailedLink,
  openAdminSection,
  readSharedText,
  setPassword,
  submitInvitation,
} from './support/admin';

const SITI = { name: 'Siti', email: 'siti@example.test', outletName: 'Outlet A' };
const SITI_REQUEST = { displayName: 'Siti', email: 'siti@example.test', role: 'admin' } as const;
const NEW_PASSWORD = 'durian-season-88';

test('an invited worker is listed as invited', async ({ page, arrange }) => {
  await arrange.createOutlet();
  await signIn(page, ADMIN);
  await openAdminSection(page, 'Staff');

  await submitInvitation(page, { ...SITI, email: ' Siti@Example.test ' });
  await expect(page.getByText('E-mailed to siti@example.test')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('heading', { name: 'Invited' })).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Siti Outlet A · siti@example.test' }),
  ).toBeVisible();
});

test('an address that is in use is refused beside its field', async ({ page, arrange }) => {
  await arrange.createOutlet();
  await signIn(page, ADMIN);
  await openAdminSection(page, 'Staff');

  await submitInvitation(page, { ...SITI, email: ADMIN.email });

  await expect(page.getByRole('alert')).toHaveText(
    'A staff member already has this e-mail address',
  );
});

test('when the mail server rejects the invitation, the shared link sets the password', async ({
  page,
  server,
  arrange,
  connectAs,
}) => {
  await arrange.createOutlet();
  await server.rejectMail();
  await signIn(page, ADMIN);
  await openAdminSection(page, 'Staff');
  await submitInvitation(page, SITI);
  await expect(page.getByRole('heading', { name: 'The e-mail was not sent' })).toBeVisible();

  const message = await readSharedText(page.getByRole('button', { name: 'Share link' }));
  await setPassword(page, findLink(message), NEW_PASSWORD);

  await expect(connectAs({ email: SITI.email, password: NEW_PASSWORD })).resolves.toBeDefined();
});

test('resending an invitation e-mails a new link', async ({ page, server, adminClient }) => {
  const { data: invited } = await inviteStaff({ client: adminClient, body: SITI_REQUEST });
  await signIn(page, ADMIN);
  await openAdminSection(page, 'Staff');

  await page.getByRole('button', { name: /^Siti/ }).click();
  await page.getByRole('button', { name: /^Resend invitation/ }).click();

  await expect(page.getByText('E-mailed to siti@example.test')).toBeVisible();
  expect(await getMailedLink(server, SITI.email)).not.toBe(invited.inviteUrl);
});

test('correcting an invited address sends the invitation there', async ({
  page,
  server,
  adminClient,
}) => {
  await inviteStaff({
    client: adminClient,
    body: { ...SITI_REQUEST, email: 'sitti@example.test' },
  });
  await signIn(page, ADMIN);
  await openAdminSection(page, 'Staff');

  await page.getByRole('button', { name: /^Siti/ }).click();
  await page.getByRole('button', { name: /^Edit details/ }).click();
  await page.getByLabel('E-mail', { exact: true }).fill(SITI.email);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('E-mailed to siti@example.test')).toBeVisible();
  expect((await server.listMail()).at(-1)?.to).toEqual(['siti@example.test']);
});

test('an admin moves a worker to another outlet', async ({ page, arrange }) => {
  await arrange.createWorker(await arrange.createOutlet());
  await arrange.createOutlet('Outlet B');
  await signIn(page, ADMIN);
  await openAdminSection(page, 'Staff');

  await page.getByRole('button', { name: /^Worker 1/ }).click();
  await page.getByRole('button', { name: /^Edit details/ }).click();
  await page.getByLabel('Outlet', { exact: true }).selectOption({ label: 'Outlet B' });
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /^Worker 1 Outlet B/ })).toBeVisible();
});

test('a disabled worker can be enabled again', async ({ page, arrange, adminClient }) => {
  await arrange.createWorker(await arrange.createOutlet());
  await signIn(page, ADMIN);
  await openAdminSection(page, 'Staff');
  await page.getByRole('button', { name: /^Worker 1/ }).click();
  await page.getByRole('button', { name: /^Disable account/ }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Disable' }).click();
  await expect(page.getByRole('heading', { name: 'Disabled' })).toBeVisible();

  await page.getByRole('button', { name: /^Worker 1/ }).click();
  await page.getByRole('button', { name: /^Enable account/ }).click();

  await expect(page.getByText('Worker 1 can sign in again')).toBeVisible();
  const { data } = await listStaff({ client: adminClient });
  expect(data.results.map(({ status }) => status)).toEqual(['active', 'active']);
});

test.describe('an admin who makes themselves a worker', () => {
  test.beforeEach(async ({ page, arrange }) => {
    await arrange.createOutlet();
    await signIn(page, ADMIN);
    await openAdminSection(page, 'Staff');
    await page.getByRole('button', { name: /^Mei Ling/ }).click();
    await page.getByRole('button', { name: /^Edit details/ }).click();
    await page.getByRole('radio', { name: /^Worker/ }).click();
    await page.getByLabel('Outlet', { exact: true }).selectOption({ label: 'Outlet A' });
    await page.getByRole('button', { name: 'Save' }).click();
  });

  test('is refused as the last admin', async ({ page }) => {
    await page.getByRole('button', { name: 'Become a worker' }).click();

    await expect(page.getByRole('alert')).toContainText('Make someone else an admin first.');
  });

  test('loses the Admin tab when there is another admin', async ({ page, arrange }) => {
    await arrange.createWorker(await arrange.createOutlet('Outlet B'), { role: 'admin' });

    await page.getByRole('button', { name: 'Become a worker' }).click();

    await expect(page.getByRole('tab', { name: /^Stock/ })).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Admin' })).toBeHidden();
  });
});

test.describe('a signed-in worker, at their next request', () => {
  let path: { staffId: string };
  let credentials: { email: string; password: string };

  test.beforeEach(async ({ page, arrange }) => {
    const outlet = await arrange.createOutlet();
    const worker = await arrange.createWorker(outlet);
    await arrange.createItem(outlet);
    path = { staffId: worker.id };
    credentials = worker;
    await signIn(page, worker);
    await expect(page.getByText('Tiger Beer 320ml')).toBeVisible();
    await page.waitForLoadState('networkidle');
  });

  test('follows a change of outlet', async ({ page, arrange, adminClient }) => {
    const outlet = await arrange.createOutlet('Outlet B');
    await arrange.createItem(outlet, { name: 'Milo 240ml', category: 'drinks' });
    await updateStaff({ client: adminClient, path, body: { outletId: outlet.id } });

    await page.getByRole('tab', { name: 'Activity' }).click();
    await page.getByRole('tab', { name: /^Stock/ }).click();

    await expect(page.getByText('Milo 240ml')).toBeVisible();
    await expect(page.getByText('Tiger Beer 320ml')).toBeHidden();
  });

  test('gets the Admin tab after a promotion', async ({ page, adminClient }) => {
    await updateStaff({ client: adminClient, path, body: { role: 'admin' } });

    await page.getByRole('tab', { name: 'Activity' }).click();

    await expect(page.getByRole('tab', { name: 'Admin' })).toBeVisible();
  });

  test('is signed out when disabled, and told why at sign-in', async ({ page, adminClient }) => {
    await updateStaff({ client: adminClient, path, body: { active: false } });

    await page.getByRole('tab', { name: 'Activity' }).click();
    await expect(page.getByText('You were signed out. Sign in again.')).toBeVisible();
    await submitSignIn(page, credentials);

    await expect(page.getByText('Account not set up, contact an admin')).toBeVisible();
  });
});

test("history keeps a disabled worker's name", async ({
  page,
  arrange,
  adminClient,
  connectAs,
}) => {
  const outlet = await arrange.createOutlet();
  const worker = await arrange.createWorker(outlet, { displayName: 'Farid' });
  const item = await arrange.createItem(outlet);
  await createMovement({
    client: await connectAs(worker),
    path: { itemId: item.id },
    body: { type: 'out', reason: 'sale', quantity: 1 },
  });
  await updateStaff({ client: adminClient, path: { staffId: worker.id }, body: { active: false } });
  await signIn(page, ADMIN);

  await page.getByText('Tiger Beer 320ml').click();

  await expect(page.getByText(/· Farid/)).toBeVisible();
});
