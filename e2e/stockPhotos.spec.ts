import { listItems } from '../src/services/api/generated';
import { ADMIN, expect, signIn, submitSignIn, test as base } from './support';
import { choosePhoto, fillNewItem, getButton, getItemRow } from './support/stock';
import { getDialogButton, signOutOffline } from './support/sync';

const test = base.extend<{ getPhotoUrl: () => Promise<string | null | undefined> }>({
  getPhotoUrl: ({ adminClient }, provide) =>
    provide(async () => (await listItems({ client: adminClient })).data.results[0]?.photoUrl),
});

test.beforeEach(async ({ page, arrange }) => {
  await signIn(page, await arrange.createWorker(await arrange.createOutlet()));
  await fillNewItem(page, 'Tiger Beer 320ml');
});

test("a new item's photo is uploaded, and enlarges on a tap", async ({ page, getPhotoUrl }) => {
  await choosePhoto(page, 'Camera');
  await expect(getButton(page, 'Remove photo')).toBeVisible();

  await getButton(page, 'Add item').click();

  await expect.poll(getPhotoUrl).toMatch(/\.jpg$/);
  await page.reload();
  await getItemRow(page).click();
  await getButton(page, 'Enlarge photo').click();
  const photo = page.getByRole('img', { name: 'Photo of Tiger Beer 320ml' }).last();
  await expect(photo).toHaveJSProperty('naturalWidth', 1024);
});

test('a worker adds a missing photo from the gallery', async ({ page, getPhotoUrl }) => {
  await getButton(page, 'Add item').click();
  await getItemRow(page).click();

  await getButton(page, 'Add photo').click();
  await choosePhoto(page, 'Gallery');

  await expect.poll(getPhotoUrl).toMatch(/\.jpg$/);
  await expect(getButton(page, 'Gallery')).toBeHidden();
});

test('a denied camera is explained, and the item saves without a photo', async ({
  page,
  getPhotoUrl,
}) => {
  await page.evaluate(() => localStorage.setItem('standIn.cameraPermission', 'blocked'));

  await getButton(page, 'Camera').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await getButton(page, 'Skip photo').click();
  await getButton(page, 'Add item').click();

  await expect.poll(getPhotoUrl).toBeNull();
});

test('a failed upload leaves the item saved, and Retry sends the photo', async ({
  page,
  getPhotoUrl,
}) => {
  const json = { code: 'server_error', message: '', details: {} };
  await page.route('**/items/*/photo', (route) => route.fulfill({ status: 500, json }), {
    times: 1,
  });
  await choosePhoto(page, 'Gallery');
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await getButton(page, 'Add item').click();
  await getItemRow(page).click();
  await expect(page.getByText('The photo was not uploaded')).toBeVisible();
  expect(await getPhotoUrl()).toBeNull();

  await getButton(page, 'Retry').click();

  await expect.poll(getPhotoUrl).toMatch(/\.jpg$/);
});

test('a photo taken offline survives a restart and follows its item', async ({
  page,
  context,
  getPhotoUrl,
}) => {
  await context.setOffline(true);
  await choosePhoto(page, 'Camera');
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await getButton(page, 'Add item').click();
  await expect(getItemRow(page)).toBeVisible();

  await page.reload();
  await expect(getItemRow(page).locator('img')).toBeVisible();
  await context.setOffline(false);

  await expect.poll(getPhotoUrl).toMatch(/\.jpg$/);
});

test.describe('a photo whose author signed out', () => {
  test.beforeEach(async ({ page, context }) => {
    await context.setOffline(true);
    await choosePhoto(page, 'Camera');
    await expect(getButton(page, 'Remove photo')).toBeVisible();
    await getButton(page, 'Add item').click();
    await expect(getItemRow(page)).toBeVisible();
    await signOutOffline(page);
    await submitSignIn(page, ADMIN);
    await getButton(page, /^2 changes from other staff/).click();
  });

  test('is sent with its item by an admin', async ({ page, getPhotoUrl }) => {
    await getButton(page, 'Send').click();
    await getDialogButton(page, 'Send').click();

    await expect.poll(getPhotoUrl).toMatch(/\.jpg$/);
  });

  test('is discarded with its item by an admin', async ({ page }) => {
    await getButton(page, 'Discard').click();
    await getDialogButton(page, 'Discard').click();

    await expect(page.getByText('Everything is sent')).toBeVisible();
  });
});
