import * as sdk from '../src/services/api/generated';
import { ADMIN, expect, signIn, test } from './support';
import {
  arrangeCounter,
  chooseMenuAction,
  expectBalance,
  getButton,
  logVisit,
  openCustomer,
  openCustomersTab,
  redeemPoints,
  searchCustomers,
  signInAndOpenCustomer,
  submitRegistration,
  waitForStoredDirectory,
} from './support/customers';

test('a search with no match offers to register the typed number', async ({ page, arrange }) => {
  await signIn(page, await arrange.createWorker(await arrange.createOutlet()));
  await openCustomersTab(page);

  await searchCustomers(page, '0198773052');
  await expect(page.getByText('No customer matches “0198773052”')).toBeVisible();
  await getButton(page, 'Register customer').click();

  await expect(page.getByLabel('Phone number', { exact: true })).toHaveValue('0198773052');
});

test('a search finds a customer whom another outlet has just registered', async ({
  page,
  arrange,
}) => {
  const outlet = await arrange.createOutlet();
  await signIn(page, await arrange.createWorker(outlet));
  await openCustomersTab(page);
  await expect(page.getByText('No customers yet')).toBeVisible();
  await arrange.registerCustomer(outlet, { name: 'Aisyah Rahman' });

  await searchCustomers(page, 'rahman ais');

  await expect(getButton(page, /Aisyah Rahman/)).toBeVisible();
});

test('a visit whose reply is lost counts once', async ({ page, arrange, adminClient }) => {
  const { worker, customer } = await arrangeCounter(arrange);
  await signInAndOpenCustomer(page, worker);
  await expect(page.getByText('No points yet')).toBeVisible();
  let postCount = 0;
  await page.route('**/customers/*/visits', async (route) => {
    if (route.request().method() === 'POST') postCount += 1;
    if (route.request().method() !== 'POST' || postCount > 1) return route.fallback();
    await route.fetch();
    await route.abort();
  });

  await logVisit(page, '50.00');

  await expect.poll(() => postCount).toBe(2);
  await expect(page.getByText('Pending')).toHaveCount(0);
  await expect(getButton(page, /Earned · RM50\.00/)).toHaveCount(1);
  await expectBalance(page, 50);
  const { data } = await sdk.getCustomer({
    client: adminClient,
    path: { customerId: customer.id },
  });
  expect(data).toMatchObject({ pointsBalance: 50, visitCount: 1 });
});

test('the list pages beyond its first 50 customers', async ({ page, arrange }) => {
  const outlet = await arrange.createOutlet();
  const occurredAt = new Date(Date.now() - 3_600_000).toISOString();
  await arrange.registerCustomer(outlet, { name: 'Least Recent', occurredAt });
  await Promise.all(Array.from({ length: 55 }, () => arrange.registerCustomer(outlet)));
  await signIn(page, await arrange.createWorker(outlet));
  await openCustomersTab(page);

  await page.getByText('Recent', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Least Recent')).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test('a visit under "All outlets" asks for its outlet', async ({ page, arrange }) => {
  await arrange.registerCustomer(await arrange.createOutlet());
  await arrange.createOutlet('Outlet B');
  await signIn(page, ADMIN);
  await getButton(page, /^Switch outlet/).click();
  await page.getByRole('radio', { name: 'All outlets' }).click();
  await openCustomer(page);

  await logVisit(page, '20.00');
  await page.getByLabel('Outlet', { exact: true }).selectOption('Outlet B');
  await getButton(page, 'Log RM20.00').click();

  await expect(page.getByText('Today · Outlet B · Mei Ling')).toBeVisible();
});

test('an admin removes points with a reason', async ({ page, arrange }) => {
  await arrangeCounter(arrange, { spendSen: 4590 });
  await signInAndOpenCustomer(page, ADMIN);

  await getButton(page, 'Adjust').click();
  await page.getByRole('radio', { name: 'Remove' }).click();
  await page.getByRole('textbox', { name: 'Points' }).fill('5');
  await page.getByLabel('Reason').fill('Given twice');
  await getButton(page, 'Remove 5 points').click();

  await expectBalance(page, 40);
  await expect(getButton(page, /Adjusted.*Given twice/)).toBeVisible();
});

test('correcting RM459.00 to RM45.90 leaves 45 points and three entries', async ({
  page,
  arrange,
}) => {
  const { worker } = await arrangeCounter(arrange, { spendSen: 45_900 });
  await signInAndOpenCustomer(page, worker);

  await getButton(page, /Earned · RM459\.00/).click();
  await page.getByLabel('Correct amount spent').fill('45.90');
  await getButton(page, 'Correct to RM45.90').click();

  await expectBalance(page, 45);
  await expect(page.getByText(/^(Earned|Visit voided) · RM/)).toHaveCount(3);
  await expect(page.getByText('Visit voided · RM459.00')).toBeVisible();
});

test("an admin's void covers the points that were already used", async ({ page, arrange }) => {
  await arrangeCounter(arrange, { spendSen: 4590 });
  await signInAndOpenCustomer(page, ADMIN);
  await redeemPoints(page, 40);
  await page.getByRole('radio', { name: 'Visits' }).click();

  await getButton(page, /RM45\.90/).click();
  await page.getByRole('radio', { name: 'Void visit' }).click();
  await expect(page.getByText(/40 points were already used/)).toBeVisible();
  await getButton(page, 'Void visit').click();
  await getButton(page, 'Void').click();

  await expectBalance(page, 0);
  await page.getByRole('radio', { name: 'Points' }).click();
  await expect(page.getByText(/Covers points already used from a voided visit/)).toBeVisible();
});

test("a worker reverses today's redemption", async ({ page, arrange }) => {
  const { worker } = await arrangeCounter(arrange, { spendSen: 4590 });
  await signInAndOpenCustomer(page, worker);
  await redeemPoints(page, 20);

  await getButton(page, /^Redeemed/).click();
  await getButton(page, 'Reverse redemption').click();
  await getButton(page, 'Reverse').click();

  await expectBalance(page, 45);
  await expect(page.getByText(/^Reversed · Today/)).toBeVisible();
});

test("a worker edits a customer's name and opt-out", async ({ page, arrange }) => {
  const { worker } = await arrangeCounter(arrange);
  await signInAndOpenCustomer(page, worker);

  await chooseMenuAction(page, 'Edit customer');
  await page.getByLabel('Name (optional)').fill('Tan Wei Jie');
  await page.getByRole('checkbox', { name: /No offers/ }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Tan Wei Jie' })).toBeVisible();
  await expect(page.getByLabel('No offers', { exact: true })).toBeVisible();
});

test("an admin cannot give a customer another customer's phone", async ({ page, arrange }) => {
  const { outlet } = await arrangeCounter(arrange);
  await arrange.registerCustomer(outlet);
  await signInAndOpenCustomer(page, ADMIN);

  await chooseMenuAction(page, 'Edit customer');
  await page.getByLabel('Phone number', { exact: true }).fill('012-345 6790');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Another customer has this phone number')).toBeVisible();
});

test("an anonymised customer's number registers anew with no history", async ({
  page,
  arrange,
}) => {
  await arrangeCounter(arrange, { spendSen: 4590 });
  await signInAndOpenCustomer(page, ADMIN);

  await chooseMenuAction(page, 'Delete customer');
  await expect(page.getByText(/The record is anonymised/)).toBeVisible();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Register customer').click();
  await submitRegistration(page, '012-3456789');

  await expectBalance(page, 0);
  await expect(page.getByText('No points yet')).toBeVisible();
});

test("a customer deleted elsewhere leaves the phone's storage", async ({
  page,
  arrange,
  adminClient,
}) => {
  const { worker, customer } = await arrangeCounter(arrange, { name: 'Aisyah Rahman' });
  await signInAndOpenCustomer(page, worker);
  await expect(page.getByText('No points yet')).toBeVisible();
  await waitForStoredDirectory(page);

  await sdk.deleteCustomer({ client: adminClient, path: { customerId: customer.id } });
  await getButton(page, 'Back').click();

  await expect(page.getByText('No customer matches “6789”')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify({ ...localStorage })))
    .not.toMatch(/Aisyah|123456789/);
});
