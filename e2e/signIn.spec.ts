import { ADMIN, expect, signIn, submitSignIn, test } from './support';

test('a worker who signs in sees their outlet', async ({ page, arrange }) => {
  const worker = await arrange.createWorker(await arrange.createOutlet('Bangsar'));

  await signIn(page, worker);

  await expect(page.getByText('Bangsar').first()).toBeVisible();
});

test('a wrong password is refused and the e-mail is kept', async ({ page }) => {
  await page.goto('/');

  await submitSignIn(page, { ...ADMIN, password: 'not-the-password' });

  await expect(page.getByText('The e-mail or password is not right')).toBeVisible();
  await expect(page.getByLabel('E-mail', { exact: true })).toHaveValue('admin@example.test');
});

test('a disabled account is told to contact an admin', async ({ page, arrange }) => {
  const worker = await arrange.createWorker(await arrange.createOutlet(), { active: false });
  await page.goto('/');

  await submitSignIn(page, worker);

  await expect(page.getByText('Account not set up, contact an admin')).toBeVisible();
});

test('the session survives a restart without a connection', async ({ page, context, arrange }) => {
  await signIn(page, await arrange.createWorker(await arrange.createOutlet('Bangsar')));
  await expect(page.getByText('Bangsar').first()).toBeVisible();

  await context.setOffline(true);
  await page.reload();

  await expect(page.getByText('Bangsar').first()).toBeVisible();
});
