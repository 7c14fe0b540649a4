import { createPointsEntry, getCustomer, listItems } from '../../src/services/api/generated';
import { expect, signIn, test } from '../support';
import { openCustomer } from '../support/customers';

const PERMISSION_DENIED = { status: 403, error: { code: 'permission_denied' } };

test("acceptance check 8: a worker has neither another outlet's stock nor Adjust", async ({
  page,
  arrange,
  adminClient,
  connectAs,
}) => {
  const outletA = await arrange.createOutlet();
  const outletB = await arrange.createOutlet('Outlet B');
  const worker = await arrange.createWorker(outletA);
  await arrange.createItem(outletA);
  await arrange.createItem(outletB, { name: 'Milo 240ml', category: 'drinks' });
  const path = { customerId: (await arrange.registerCustomer(outletA)).id };
  const client = await connectAs(worker);
  await signIn(page, worker);

  await test.step("Outlet B's stock", async () => {
    const { status, error } = await listItems({
      client,
      query: { outletId: outletB.id },
      throwOnError: false,
    });

    await expect(page.getByText('Tiger Beer 320ml')).toBeVisible();
    await expect(page.getByText('Milo 240ml')).toBeHidden();
    await expect(page.getByRole('button', { name: /Switch outlet/ })).toBeHidden();
    await expect(page.getByRole('tab', { name: 'Admin' })).toBeHidden();
    expect({ status, error }).toMatchObject(PERMISSION_DENIED);
  });

  await test.step('Adjust', async () => {
    await openCustomer(page);
    const { status, error } = await createPointsEntry({
      client,
      path,
      body: { outletId: outletA.id, type: 'adjust', points: 100, reason: 'Goodwill' },
      throwOnError: false,
    });

    await expect(page.getByRole('button', { name: 'Log visit + spend' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Adjust' })).toBeHidden();
    expect({ status, error }).toMatchObject(PERMISSION_DENIED);
    expect((await getCustomer({ client: adminClient, path })).data.pointsBalance).toBe(0);
  });
});
