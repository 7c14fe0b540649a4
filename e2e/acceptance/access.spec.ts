import { createPointsEntry, getCustomer, listItems } from '../../src/services/api/generated';
import { expect, signIn, test } from '../support';
import { signInAndOpenCustomer } from '../support/customers';

const PERMISSION_DENIED = { status: 403, error: { code: 'permission_denied' } };

test("acceptance check 8: a worker cannot open another outlet's stock", async ({
  page,
  arrange,
  connectAs,
}) => {
  const outletA = await arrange.createOutlet();
  const outletB = await arrange.createOutlet('Outlet B');
  const worker = await arrange.createWorker(outletA);
  await arrange.createItem(outletA);
  await arrange.createItem(outletB, { name: 'Milo 240ml', category: 'drinks' });

  await signIn(page, worker);
  const response = await listItems({
    client: await connectAs(worker),
    query: { outletId: outletB.id },
    throwOnError: false,
  });

  await expect(page.getByText('Tiger Beer 320ml')).toBeVisible();
  await expect(page.getByText('Milo 240ml')).toBeHidden();
  await expect(page.getByRole('button', { name: /Switch outlet/ })).toBeHidden();
  await expect(page.getByRole('tab', { name: 'Admin' })).toBeHidden();
  expect({ status: response.status, error: response.error }).toMatchObject(PERMISSION_DENIED);
});

test('acceptance check 8: a worker cannot adjust points', async ({
  page,
  arrange,
  adminClient,
  connectAs,
}) => {
  const outlet = await arrange.createOutlet();
  const worker = await arrange.createWorker(outlet);
  const path = { customerId: (await arrange.registerCustomer(outlet)).id };

  await signInAndOpenCustomer(page, worker);
  const response = await createPointsEntry({
    client: await connectAs(worker),
    path,
    body: { outletId: outlet.id, type: 'adjust', points: 100, reason: 'Goodwill' },
    throwOnError: false,
  });

  await expect(page.getByRole('button', { name: 'Log visit + spend' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Adjust' })).toBeHidden();
  expect({ status: response.status, error: response.error }).toMatchObject(PERMISSION_DENIED);
  expect((await getCustomer({ client: adminClient, path })).data.pointsBalance).toBe(0);
});
