import { getSettings, listOutlets, updateOutlet } from '../src/services/api/generated';
import { ADMIN, expect, signIn, test } from './support';
import { openAdminSection } from './support/admin';

test('an admin with no outlet adds the first one from the Admin tab', async ({ page }) => {
  await signIn(page, ADMIN);
  await openAdminSection(page, 'Outlets');

  await page.getByRole('button', { name: 'Add outlet' }).click();
  await page.getByLabel('Outlet name').fill('Bangsar');
  await page.getByRole('dialog').getByRole('button', { name: 'Create outlet' }).click();

  await expect(page.getByRole('button', { name: 'Bangsar No workers' })).toBeVisible();
});

test('a renamed outlet shows its new name in the list', async ({ page, arrange }) => {
  await arrange.createOutlet('Bangsar');
  await signIn(page, ADMIN);
  await openAdminSection(page, 'Outlets');

  await page.getByRole('button', { name: /^Bangsar/ }).click();
  await page.getByRole('button', { name: /^Rename/ }).click();
  await page.getByLabel('Outlet name').fill('Bangsar South');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Bangsar South No workers' })).toBeVisible();
});

test('deactivating an outlet counts its workers and stock first', async ({
  page,
  arrange,
  adminClient,
}) => {
  const outlet = await arrange.createOutlet();
  await arrange.createWorker(outlet);
  await arrange.createWorker(outlet);
  await arrange.createWorker(outlet, { active: false });
  await arrange.createItem(outlet);
  await arrange.createItem(outlet, { name: 'Sold out', openingQuantity: 0 });
  await signIn(page, ADMIN);
  await openAdminSection(page, 'Outlets');

  await page.getByRole('button', { name: /^Outlet A/ }).click();
  await page.getByRole('button', { name: /^Deactivate/ }).click();
  const dialog = page.getByRole('alertdialog');
  await expect(dialog).toContainText('2 workers will have no outlet.');
  await expect(dialog).toContainText('1 item is still in stock there.');
  await dialog.getByRole('button', { name: 'Deactivate' }).click();

  await expect(page.getByRole('heading', { name: 'Deactivated' })).toBeVisible();
  expect((await listOutlets({ client: adminClient })).data.results).toMatchObject([
    { active: false },
  ]);
});

test('a deactivated outlet can be reactivated', async ({ page, arrange, adminClient }) => {
  const outlet = await arrange.createOutlet();
  await updateOutlet({
    client: adminClient,
    path: { outletId: outlet.id },
    body: { active: false },
  });
  await signIn(page, ADMIN);
  await openAdminSection(page, 'Outlets');

  await page.getByRole('button', { name: /^Outlet A/ }).click();
  await page.getByRole('button', { name: /^Reactivate/ }).click();

  await expect(page.getByText('Outlet A reactivated')).toBeVisible();
  expect((await listOutlets({ client: adminClient })).data.results).toMatchObject([
    { active: true },
  ]);
});

test('an action on an outlet says that it needs a connection', async ({
  page,
  context,
  arrange,
}) => {
  await arrange.createOutlet();
  await signIn(page, ADMIN);
  await openAdminSection(page, 'Outlets');
  await page.getByRole('button', { name: /^Outlet A/ }).click();
  await context.setOffline(true);

  await page.getByRole('button', { name: /^Deactivate/ }).click();

  await expect(page.getByText('This needs a connection.')).toBeVisible();
});

test('the worked example of a new rate is what a visit then earns', async ({ page, arrange }) => {
  const outlet = await arrange.createOutlet();
  const customer = await arrange.registerCustomer(outlet);
  await signIn(page, ADMIN);
  await openAdminSection(page, 'Settings');

  await page.getByLabel('Points per RM1').fill('1,5');
  await expect(page.getByText('A visit of RM45.90 earns 68 points.')).toBeVisible();
  await page.getByRole('button', { name: 'Save settings' }).click();

  await expect(page.getByText('1.5 points per RM1 · alert level 5')).toBeVisible();
  expect((await arrange.logVisit(customer, outlet)).pointsBalance).toBe(68);
});

test('a new default threshold is saved', async ({ page, adminClient }) => {
  await signIn(page, ADMIN);
  await openAdminSection(page, 'Settings');

  await page.getByLabel('Default alert level', { exact: true }).fill('12');
  await page.getByRole('button', { name: 'Save settings' }).click();

  await expect(page.getByText('Settings saved')).toBeVisible();
  expect((await getSettings({ client: adminClient })).data.defaultLowThreshold).toBe(12);
});
