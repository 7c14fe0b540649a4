import { deleteCustomer } from '../../src/services/api/generated';
import { ADMIN, DEMO_WORKERS, expect, signIn } from '../support';
import {
  arrangeCounter,
  chooseMenuAction,
  getButton,
  logVisit,
  openCustomer,
  openCustomersTab,
  redeemPoints,
  searchCustomers,
  signInAndOpenCustomer,
  waitForStoredDirectory,
} from '../support/customers';
import { test } from '../support/screenshotFixtures';

const CUSTOMER_READS = /\/customers\/(directory|search)/;
const DETAIL_READS = /\/customers\/[\da-f-]{36}/;
const SERVER_ERROR = { status: 500, json: { code: 'server_error', message: '', details: {} } };

test('customer list and registration', async ({ page, capture }) => {
  await signIn(page, DEMO_WORKERS.bangsar);
  await waitForStoredDirectory(page);
  await openCustomersTab(page);
  await expect(page.getByText('Recent')).toBeVisible();
  await capture('customers-list');

  await searchCustomers(page, '0198770000');
  await expect(page.getByText(/No customer matches/)).toBeVisible();
  await capture('customers-no-match');

  await getButton(page, 'Register customer').click();
  await page.getByLabel('Day', { exact: true }).fill('31');
  await page.getByLabel('Month', { exact: true }).selectOption('Sep');
  await getButton(page, 'Register customer').last().click();
  await expect(page.getByText('This date does not exist')).toBeVisible();
  await capture('customers-register');
});

test("a worker's customer screen", async ({ page, capture }) => {
  await signInAndOpenCustomer(page, DEMO_WORKERS.bangsar);
  await expect(page.getByText(/^Earned/).first()).toBeVisible();
  await capture('customers-detail-ledger');

  await page.getByRole('radio', { name: 'Visits' }).click();
  await capture('customers-detail-visits');

  await getButton(page, 'Log visit + spend').click();
  await page.getByLabel('Amount spent').fill('32.50');
  await capture('customers-log-visit');

  await page.getByLabel('Amount spent').fill('3250');
  await getButton(page, 'Log RM3,250.00').click();
  await capture('customers-log-visit-unusual');
});

test("an admin's corrections", async ({ page, capture }) => {
  await signInAndOpenCustomer(page, ADMIN);
  await getButton(page, /^Redeemed/)
    .first()
    .click();
  await capture('customers-reverse');
  await getButton(page, 'Close').click();

  await getButton(page, /^Earned/)
    .first()
    .click();
  await page.getByLabel('Correct amount spent').fill('12.30');
  await capture('customers-correct-visit');
  await getButton(page, 'Correct to RM12.30').click();
  await expect(page.getByText(/^Visit voided/)).toBeVisible();
  await expect(page.getByText('Visit corrected to RM12.30')).toBeInViewport();
  await expect(page.getByText('Visit corrected to RM12.30')).not.toBeInViewport({
    timeout: 10_000,
  });
  await capture('customers-detail-admin');

  await chooseMenuAction(page, 'Delete customer');
  await expect(page.getByText(/The record is anonymised/)).toBeVisible();
  await capture('customers-delete');
  await getButton(page, 'Cancel').click();

  await chooseMenuAction(page, 'Edit customer');
  await capture('customers-edit');
  await getButton(page, 'Back').last().click();

  await getButton(page, 'Adjust').click();
  await page.getByRole('textbox', { name: 'Points' }).fill('50');
  await page.getByLabel('Reason').fill('Birthday gift');
  await capture('customers-adjust');
});

test('customers offline', async ({ page, context, capture }) => {
  await signIn(page, DEMO_WORKERS.bangsar);
  await waitForStoredDirectory(page);
  await context.setOffline(true);
  await openCustomer(page);
  await expect(page.getByText('History loads when you are online')).toBeVisible();
  await capture('customers-detail-offline');

  await logVisit(page, '32.50');
  await expect(page.getByText(/^Earned/)).toBeVisible();
  await capture('customers-detail-pending');

  await getButton(page, 'Redeem').click();
  await page.getByLabel('Points to redeem').fill('20');
  await capture('customers-redeem-offline');
  await getButton(page, 'Redeem 20 points').click();
  await getButton(page, 'Back').click();
  await searchCustomers(page, '');
  await capture('customers-list-pending');
});

test.describe('without demo data', () => {
  test.use({ demoData: false });

  test('customer list without rows', async ({ page, context, arrange, capture }) => {
    const worker = await arrange.createWorker(await arrange.createOutlet());
    let releaseReads = () => {};
    const readsReleased = new Promise<void>((resolve) => (releaseReads = resolve));
    await page.route(CUSTOMER_READS, async (route) => {
      await readsReleased;
      await route.fulfill(SERVER_ERROR);
    });
    await signIn(page, worker);
    await openCustomersTab(page);
    await capture('customers-skeleton');

    releaseReads();
    await expect(page.getByText('This could not be loaded')).toBeVisible();
    await capture('customers-error');

    await page.unroute(CUSTOMER_READS);
    await context.setOffline(true);
    await getButton(page, 'Try again').last().click();
    await expect(page.getByText('You are offline')).toBeVisible();
    await capture('customers-offline-no-data');

    await context.setOffline(false);
    await expect(page.getByText('No customers yet')).toBeVisible();
    await capture('customers-empty');
  });

  test('a customer without history', async ({ page, arrange, capture }) => {
    const { worker } = await arrangeCounter(arrange);
    await page.route(DETAIL_READS, (route) => route.fulfill(SERVER_ERROR));
    await signInAndOpenCustomer(page, worker);
    await expect(page.getByText('This could not be loaded')).toBeVisible();
    await capture('customers-detail-error');

    await page.unroute(DETAIL_READS);
    await getButton(page, 'Try again').click();
    await expect(page.getByText('No points yet')).toBeVisible();
    await capture('customers-detail-empty');
  });

  test('a customer whose history is loading', async ({ page, arrange, capture }) => {
    const { worker } = await arrangeCounter(arrange);
    await page.route(DETAIL_READS, () => {});
    await signInAndOpenCustomer(page, worker);
    await capture('customers-detail-loading');
  });

  test('a deleted customer', async ({ page, arrange, adminClient, capture }) => {
    const { worker, customer } = await arrangeCounter(arrange);
    await signIn(page, worker);
    await openCustomersTab(page);
    await expect(getButton(page, /012-345 6789/)).toBeVisible();
    await deleteCustomer({ client: adminClient, path: { customerId: customer.id } });
    await getButton(page, /012-345 6789/).click();
    await expect(page.getByText('This customer was deleted')).toBeVisible();
    await capture('customers-detail-deleted');
  });

  test('a void of points that were already used', async ({ page, arrange, capture }) => {
    await arrangeCounter(arrange, { spendSen: 4590 });
    await signInAndOpenCustomer(page, ADMIN);
    await redeemPoints(page, 40);
    await getButton(page, /^Earned/).click();
    await page.getByRole('radio', { name: 'Void visit' }).click();
    await capture('customers-void-shortfall');
  });

  test('a customer with long text', async ({ page, arrange, capture }) => {
    const outlet = await arrange.createOutlet('Taman Tun Dr Ismail Jalan Burhanuddin Helmi');
    const name = 'Tengku Nurul Aisyah Humaira binti Tengku Abdul Rahman Shah';
    const customer = await arrange.registerCustomer(outlet, { name });
    await arrange.logVisit(customer, outlet, { spendSen: 9_999_999 });
    await arrange.logVisit(customer, await arrange.createOutlet(), { spendSen: 9_999_999 });
    await signIn(page, ADMIN);
    await openCustomersTab(page);
    await expect(page.getByText(name)).toBeVisible();
    await capture('customers-list-long-text');

    await openCustomer(page);
    await expect(page.getByText(/^Earned/).first()).toBeVisible();
    await capture('customers-detail-long-text');
  });
});
