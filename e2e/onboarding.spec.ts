import { listItems } from '../src/services/api/generated';
import { ADMIN, expect, signIn, submitSignIn, test } from './support';
import { getMailedLink, openAdminSection, setPassword, submitInvitation } from './support/admin';
import { fillNewItem, getItemQuantity, getItemRow, submitMovement } from './support/stock';

const SITI = { name: 'Siti', email: 'siti@example.test', password: 'durian-season-88' };

// The database holds only ADMIN, whom the global setup made with `manage.py create_admin`.
test("a new chain goes from its first admin to an invited worker's first stock-in", async ({
  page,
  server,
  adminClient,
}) => {
  test.slow();

  await test.step('the admin creates an outlet and invites a worker', async () => {
    await signIn(page, ADMIN);
    await page.getByRole('button', { name: 'Create outlet' }).click();
    await page.getByLabel('Outlet name').fill('Bangsar');
    await page.getByRole('dialog').getByRole('button', { name: 'Create outlet' }).click();
    await openAdminSection(page, 'Staff');
    await submitInvitation(page, { ...SITI, outletName: 'Bangsar' });
    await page.getByRole('button', { name: 'Done' }).click();
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Account' }).click();
    await page.getByRole('button', { name: 'Sign out' }).click();
  });

  await test.step('the worker sets a password through the e-mailed link', async () => {
    await setPassword(page, await getMailedLink(server, SITI.email), SITI.password);
    await submitSignIn(page, SITI);
  });

  await test.step('the worker adds an item and records a stock-in', async () => {
    await fillNewItem(page, 'Tiger Beer 320ml');
    await page.getByRole('button', { name: 'Add item' }).last().click();
    await getItemRow(page).click();
    await submitMovement(page, 'Stock In', 24);
  });

  await expect(getItemQuantity(page, '24 cans')).toBeVisible();
  await expect(page.getByText(/· Siti/)).toBeVisible();
  await expect
    .poll(async () => (await listItems({ client: adminClient })).data.results)
    .toMatchObject([{ name: 'Tiger Beer 320ml', quantity: 24 }]);
});
