import { getItem, type Item, listMovements } from '../src/services/api/generated';
import { ADMIN, expect, signIn, submitSignIn, test as base } from './support';
import type { Credentials } from './support/staff';
import { getButton, getField, getItemRow } from './support/stock';
import {
  addItem,
  backdateWrites,
  failRepeatedly,
  getDialogButton,
  goOffline,
  moveStock,
  reconnectToFailedSync,
  signOutOffline,
} from './support/sync';

const TIGER = 'Tiger Beer 320ml';
const MOVEMENTS_URL = '**/items/*/movements';

/** Farid is signed in and offline, at an outlet with 10 cans of Tiger. */
const test = base.extend<{
  counter: { item: Item; worker: Credentials };
  getQuantity: (item?: Item) => Promise<number>;
}>({
  counter: [
    async ({ page, arrange }, provide) => {
      const outlet = await arrange.createOutlet();
      const worker = await arrange.createWorker(outlet, { displayName: 'Farid' });
      const item = await arrange.createItem(outlet);
      await signIn(page, worker);
      await goOffline(page);
      await provide({ item, worker });
    },
    { auto: true },
  ],
  getQuantity: ({ counter, adminClient: client }, provide) =>
    provide(
      async ({ id } = counter.item) =>
        (await getItem({ client, path: { itemId: id } })).data.quantity,
    ),
});

test.describe('a cold start', () => {
  test('without a connection shows the list with its waiting write, which then syncs', async ({
    page,
    context,
    getQuantity,
  }) => {
    await moveStock(page, TIGER, 'Stock In', 2);

    await page.reload();

    await expect(getButton(page, /^Offline · 1 change waiting/)).toBeVisible();
    await expect(getItemRow(page)).toContainText('Pending12cans');
    await context.setOffline(false);
    await expect.poll(() => getQuantity()).toBe(12);
  });

  test('shows the stock list before any request returns, and then says Offline', async ({
    page,
    context,
    server,
  }) => {
    await page.route(`${server.origin}/**`, (route) =>
      route.request().resourceType() === 'xhr' ? undefined : route.fallback(),
    );
    await context.setOffline(false);

    await page.reload();

    await expect(getItemRow(page)).toContainText('10cans');
    await expect(getButton(page, /^Offline/)).toBeVisible();
  });

  test('right after a write was applied counts it once', async ({ page, context }) => {
    await moveStock(page, TIGER, 'Stock In', 2);
    await page.route('**/items?*', (route) => route.abort());
    await context.setOffline(false);
    await expect(getItemRow(page)).not.toContainText('Pending');

    await context.setOffline(true);
    await page.reload();

    await expect(getItemRow(page)).toContainText('Beer12cans');
  });
});

test.describe('a stock-out that the server rejects', () => {
  test.beforeEach(async ({ page, arrange, counter }) => {
    await moveStock(page, TIGER, 'Stock Out', 5);
    await arrange.createMovement(counter.item, { type: 'out', reason: 'sale', quantity: 7 });
    await reconnectToFailedSync(page);
    await expect(page.getByRole('group', { name: `Stock Out 5 · ${TIGER}` })).toContainText(
      'Only 3 in stock',
    );
  });

  test('is applied by Try again once there is enough stock', async ({
    page,
    arrange,
    counter,
    getQuantity,
  }) => {
    await arrange.createMovement(counter.item, { type: 'in', reason: 'delivery', quantity: 6 });

    await getButton(page, 'Try again').click();

    await expect(page.getByText('Everything is sent')).toBeVisible();
    expect(await getQuantity()).toBe(4);
  });

  test('is corrected by Edit', async ({ page, getQuantity }) => {
    await getButton(page, 'Edit').click();
    await getField(page, 'Quantity').fill('2');
    await getButton(page, 'Take out 2 cans').click();

    await expect(page.getByText('Everything is sent')).toBeVisible();
    expect(await getQuantity()).toBe(1);
  });

  test('is removed by Discard, with its bar', async ({ page, getQuantity }) => {
    await getButton(page, 'Discard').click();
    await getDialogButton(page, 'Discard').click();
    await expect(page.getByText('Everything is sent')).toBeVisible();

    await page.reload();

    await expect(getItemRow(page)).toContainText('3cans');
    await expect(getButton(page, /^Failed sync/)).toBeHidden();
    expect(await getQuantity()).toBe(3);
  });
});

for (const [choice, expectedQuantity] of [
  ['Add 12 to its stock', 30],
  ['Set its stock to 12', 10],
  ['Leave it out', 18],
] as const) {
  test(`"${choice}" applies a new item's changes to the one that already exists`, async ({
    page,
    arrange,
    counter,
    getQuantity,
  }) => {
    const outlet = { id: counter.item.outletId };
    const existing = await arrange.createItem(outlet, { name: 'Stout', openingQuantity: 20 });
    await addItem(page, 'Stout', 12);
    await moveStock(page, 'Stout', 'Stock Out', 2);
    await reconnectToFailedSync(page);

    await getButton(page, 'Use the existing item').click();
    await page.getByRole('radio', { name: choice }).click();
    await getButton(page, 'Apply').click();

    await expect(page.getByText('Everything is sent')).toBeVisible();
    expect(await getQuantity(existing)).toBe(expectedQuantity);
  });
}

test("a write older than 90 days says so, and is applied once with today's date", async ({
  page,
  getQuantity,
}) => {
  await moveStock(page, TIGER, 'Stock Out', 4);
  await backdateWrites(page);
  await reconnectToFailedSync(page);
  await expect(page.getByText(/^This is more than 90 days old/)).toBeVisible();

  await getButton(page, 'Send as today').click();
  await getDialogButton(page, 'Send').click();

  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect(await getQuantity()).toBe(6);
});

test('a write with five server errors can be moved aside, so that the next is sent', async ({
  page,
  getQuantity,
}) => {
  await addItem(page, 'Stout', 12);
  await moveStock(page, TIGER, 'Stock In', 2);
  await failRepeatedly(page, '**/items');

  await getButton(page, 'Move to Failed sync').click();

  await expect(page.getByRole('group', { name: 'Add item · Stout' })).toContainText(
    'The server had a problem',
  );
  await expect.poll(() => getQuantity()).toBe(12);
});

test('a write whose reply was lost counts once while it waits, and once on the server', async ({
  page,
  context,
  getQuantity,
}) => {
  await moveStock(page, TIGER, 'Stock In', 2);
  await page.route(MOVEMENTS_URL, (route) => route.fetch().then(() => route.abort()));
  await context.setOffline(false);
  await expect.poll(() => getQuantity()).toBe(12);
  const listResponse = page.waitForResponse('**/items?*');
  await page.reload();
  await (await listResponse).finished();
  await expect(getItemRow(page)).toContainText('Pending12cans');

  await page.unrouteAll({ behavior: 'wait' });

  await expect(getItemRow(page)).toContainText('Beer12cans');
  expect(await getQuantity()).toBe(12);
});

test('signing out with a waiting write warns, and can be cancelled', async ({ page }) => {
  await moveStock(page, TIGER, 'Stock In', 2);

  await getButton(page, 'Account').click();
  await getButton(page, 'Sign out').click();

  await expect(page.getByRole('alertdialog')).toContainText('1 change has not been sent');
  await getDialogButton(page, 'Cancel').click();
  await expect(page.getByRole('dialog', { name: 'Account' })).toBeVisible();
});

test.describe('a write whose author signed out', () => {
  const NOTICE = '1 change by Farid is waiting on this phone';

  test.beforeEach(async ({ page }) => {
    await moveStock(page, TIGER, 'Stock In', 2);
    await signOutOffline(page);
  });

  test('is named at sign-in, and sent when its author returns', async ({
    page,
    counter,
    getQuantity,
  }) => {
    await expect(page.getByText(NOTICE)).toBeVisible();

    await submitSignIn(page, counter.worker);

    await expect.poll(() => getQuantity()).toBe(12);
  });

  test('is neither counted nor sent for another worker', async ({
    page,
    arrange,
    counter,
    getQuantity,
  }) => {
    await submitSignIn(page, await arrange.createWorker({ id: counter.item.outletId }));
    await expect(getItemRow(page)).toContainText('Beer10cans');

    await getButton(page, 'Account').click();
    await getButton(page, /^Sync/).click();

    await expect(page.getByText(NOTICE)).toBeVisible();
    await expect(getButton(page, 'Send')).toBeHidden();
    expect(await getQuantity()).toBe(10);
  });

  test("is sent under an admin's name when the admin chooses to", async ({
    page,
    counter,
    adminClient,
  }) => {
    await submitSignIn(page, ADMIN);
    await getButton(page, /^1 change from other staff/).click();

    await getButton(page, 'Send').click();
    await getDialogButton(page, 'Send').click();

    await expect(page.getByText('Everything is sent')).toBeVisible();
    const { data } = await listMovements({
      client: adminClient,
      path: { itemId: counter.item.id },
    });
    expect(data.results[0]).toMatchObject({ resultingQty: 12, staffName: ADMIN.displayName });
  });

  test('can be discarded by an admin', async ({ page, getQuantity }) => {
    await submitSignIn(page, ADMIN);
    await getButton(page, /^1 change from other staff/).click();

    await getButton(page, 'Discard').click();
    await getDialogButton(page, 'Discard').click();

    await expect(page.getByText('Everything is sent')).toBeVisible();
    expect(await getQuantity()).toBe(10);
  });
});
