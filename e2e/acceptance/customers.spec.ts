import { getCustomer, listPointsEntries, searchCustomers } from '../../src/services/api/generated';
import { expect, signIn, test } from '../support';
import {
  arrangeCounter,
  expectBalance,
  getButton,
  logVisit,
  openCustomersTab,
  redeemPoints,
  signInAndOpenCustomer,
  submitRegistration,
} from '../support/customers';

test('acceptance check 4: a new customer has their first outlet and 0 points', async ({
  page,
  arrange,
  adminClient,
}) => {
  const outlet = await arrange.createOutlet();
  await signIn(page, await arrange.createWorker(outlet));
  await openCustomersTab(page);
  await expect(page.getByText('No customers yet')).toBeVisible();

  await getButton(page, 'Register customer').click();
  await submitRegistration(page, '012-3456789');

  await expect(page.getByText('012-345 6789 is registered')).toBeVisible();
  await expectBalance(page, 0);
  await expect(page.getByLabel('Home outlet: Outlet A')).toBeVisible();
  const { data } = await searchCustomers({ client: adminClient, body: {} });
  expect(data.results).toMatchObject([
    {
      phone: '+60123456789',
      birthday: { day: 14, month: 3, year: null },
      firstOutletId: outlet.id,
      pointsBalance: 0,
    },
  ]);
});

test('acceptance check 5: registering a known phone opens the existing customer', async ({
  page,
  arrange,
  adminClient,
}) => {
  const { worker } = await arrangeCounter(arrange, { name: 'Aisyah Rahman' });
  await signIn(page, worker);
  await openCustomersTab(page);

  await getButton(page, 'Register').click();
  await submitRegistration(page, '+60 12-345 6789');

  await expect(page.getByText('This number is already registered')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Aisyah Rahman' })).toBeVisible();
  const { data } = await searchCustomers({ client: adminClient, body: {} });
  expect(data.results).toHaveLength(1);
});

test('acceptance check 6: a visit of RM45.90 earns 45 points', async ({
  page,
  arrange,
  adminClient,
}) => {
  const { worker, customer } = await arrangeCounter(arrange);
  await signInAndOpenCustomer(page, worker);

  await logVisit(page, '45.90');

  await expectBalance(page, 45);
  await expect(getButton(page, /Earned · RM45\.90.*\+45.*Balance 45/)).toBeVisible();
  const { data } = await listPointsEntries({
    client: adminClient,
    path: { customerId: customer.id },
  });
  expect(data.results).toMatchObject([{ type: 'earn', points: 45, balanceAfter: 45 }]);
});

test('acceptance check 7: 45 points cover a redemption of 20 but not of 50', async ({
  page,
  arrange,
  adminClient,
}) => {
  const { worker, customer } = await arrangeCounter(arrange, { spendSen: 4590 });
  await signInAndOpenCustomer(page, worker);

  await redeemPoints(page, 50);
  await expect(page.getByText('Not enough points. The balance is 45.')).toBeVisible();
  await page.getByLabel('Points to redeem').fill('20');
  await getButton(page, 'Redeem 20 points').click();

  await expect(page.getByText('20 points redeemed')).toBeVisible();
  await expectBalance(page, 25);
  const { data } = await getCustomer({ client: adminClient, path: { customerId: customer.id } });
  expect(data.pointsBalance).toBe(25);
});

test('acceptance check 9: a visit at another outlet marks the customer cross-outlet', async ({
  page,
  arrange,
}) => {
  await arrange.registerCustomer(await arrange.createOutlet());
  const worker = await arrange.createWorker(await arrange.createOutlet('Outlet B'));
  await signInAndOpenCustomer(page, worker);

  await logVisit(page, '20.00');
  await page.getByRole('radio', { name: 'Visits' }).click();

  await expect(page.getByRole('heading', { name: 'Today · Outlet B' })).toBeVisible();
  await expect(page.getByLabel('Cross-outlet', { exact: true })).toBeVisible();
  await expect(page.getByLabel('Home outlet: Outlet A')).toBeVisible();
});
