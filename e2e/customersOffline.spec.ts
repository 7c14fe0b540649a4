import type { BrowserContext, Page } from '@playwright/test';

import * as sdk from '../src/services/api/generated';
import { ADMIN, expect, signIn, test } from './support';
import {
  arrangeCounter,
  expectBalance,
  getButton,
  logVisit,
  openCustomer,
  openCustomersTab,
  redeemPoints,
  submitRegistration,
  waitForStoredDirectory,
} from './support/customers';
import type { Credentials } from './support/staff';

/** The Customers tab is never opened while online. */
async function startOffline(page: Page, context: BrowserContext, staff: Credentials) {
  await signIn(page, staff);
  await expect(page.getByText('Add your first item')).toBeVisible();
  await waitForStoredDirectory(page);
  await context.setOffline(true);
  await page.reload();
}

test('a visit, a redemption and an adjustment work from an offline cold start', async ({
  page,
  context,
  arrange,
  adminClient,
}) => {
  const { customer } = await arrangeCounter(arrange, { spendSen: 4590 });
  await startOffline(page, context, ADMIN);

  await openCustomer(page);
  await logVisit(page, '20.00');
  await redeemPoints(page, 60);
  await getButton(page, 'Adjust').click();
  await page.getByRole('textbox', { name: 'Points' }).fill('3');
  await page.getByLabel('Reason').fill('Goodwill');
  await getButton(page, 'Add 3 points').click();
  await expectBalance(page, 8);
  await expect(page.getByLabel('Pending', { exact: true })).toBeVisible();
  await context.setOffline(false);

  await expect(page.getByLabel('Pending', { exact: true })).toBeHidden();
  await expectBalance(page, 8);
  await expect(page.getByText(/^Balance \d+$/)).toHaveCount(4);
  const { data } = await sdk.listPointsEntries({
    client: adminClient,
    path: { customerId: customer.id },
  });
  expect(data.results.map(({ balanceAfter }) => balanceAfter)).toEqual([8, 5, 65, 45]);
});

test('an offline redemption is limited to the balance as of the last sync', async ({
  page,
  context,
  arrange,
}) => {
  const { worker } = await arrangeCounter(arrange, { spendSen: 4590 });
  await startOffline(page, context, worker);
  await openCustomer(page);

  await redeemPoints(page, 50);

  await expect(page.getByText(/as of the last sync/)).toBeVisible();
  await expect(page.getByText('Not enough points. The balance is 45.')).toBeVisible();
});

test('a customer registered offline survives a restart and syncs', async ({
  page,
  context,
  arrange,
  adminClient,
}) => {
  await startOffline(page, context, await arrange.createWorker(await arrange.createOutlet()));
  await openCustomersTab(page);
  await getButton(page, 'Register customer').click();
  await submitRegistration(page, '012-3456789');
  await logVisit(page, '45.90');
  await expectBalance(page, 45);

  await page.reload();
  await openCustomer(page);
  await expectBalance(page, 45);
  await context.setOffline(false);

  await expect(page.getByLabel('Pending', { exact: true })).toBeHidden();
  const { data } = await sdk.searchCustomers({ client: adminClient, body: {} });
  expect(data.results).toMatchObject([{ phone: '+60123456789', pointsBalance: 45 }]);
});

test('registering a phone that the directory holds opens that customer offline', async ({
  page,
  context,
  arrange,
}) => {
  const { worker } = await arrangeCounter(arrange, { name: 'Aisyah Rahman' });
  await startOffline(page, context, worker);
  await openCustomersTab(page);

  await getButton(page, 'Register').click();
  await submitRegistration(page, '60123456789');

  await expect(page.getByRole('heading', { name: 'Aisyah Rahman' })).toBeVisible();
  await expect(page.getByLabel('Pending', { exact: true })).toBeHidden();
});

test('a visit after registering a known phone offline reaches the existing customer', async ({
  page,
  context,
  arrange,
  adminClient,
}) => {
  const outlet = await arrange.createOutlet();
  await startOffline(page, context, await arrange.createWorker(outlet));
  const existing = await arrange.registerCustomer(outlet, { name: 'Aisyah Rahman' });
  await arrange.logVisit(existing, outlet);
  await openCustomersTab(page);
  await getButton(page, 'Register customer').click();
  await submitRegistration(page, '012-3456789');
  await logVisit(page, '20.00');
  await expectBalance(page, 20);

  await context.setOffline(false);

  await expect(page.getByRole('heading', { name: 'Aisyah Rahman' })).toBeVisible();
  await expect(page.getByText(/This number was already registered/)).toBeVisible();
  await expect(page.getByLabel('Pending', { exact: true })).toBeHidden();
  await expectBalance(page, 65);
  const path = { customerId: existing.id };
  const { data: visits } = await sdk.listCustomerVisits({ client: adminClient, path });
  expect(visits.results.map(({ spendSen }) => spendSen)).toEqual([2000, 4590]);
  const { data: customers } = await sdk.searchCustomers({ client: adminClient, body: {} });
  expect(customers.results).toHaveLength(1);
});

test('an offline redemption that the server refuses is corrected from Failed sync', async ({
  page,
  context,
  arrange,
  adminClient,
}) => {
  const { outlet, worker, customer } = await arrangeCounter(arrange, { spendSen: 4590 });
  await startOffline(page, context, worker);
  await openCustomer(page);
  await redeemPoints(page, 40);
  await expectBalance(page, 5);
  const path = { customerId: customer.id };
  const body = { outletId: outlet.id, type: 'redeem', points: 30 } as const;
  await sdk.createPointsEntry({ client: adminClient, path, body });
  await context.setOffline(false);
  await expectBalance(page, 15);

  await getButton(page, /Failed sync/).click();
  await getButton(page, /^Edit/).click();
  await page.getByLabel('Points to redeem').fill('10');
  await getButton(page, 'Redeem 10 points').click();

  await expect(page.getByText('10 points redeemed')).toBeVisible();
  await getButton(page, 'Back').click();
  await expectBalance(page, 5);
});
