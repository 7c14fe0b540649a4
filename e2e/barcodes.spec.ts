import { getItem } from '../src/services/api/generated';
import { ADMIN, expect, signIn, test } from './support';
import { clickButton, scanBarcode } from './support/operations';

const BARCODE = '9551000100074';

test('scanning opens the item after an offline start', async ({ page, context, arrange }) => {
  const outlet = await arrange.createOutlet();
  await arrange.createItem(outlet, { barcode: BARCODE });
  await signIn(page, await arrange.createWorker(outlet));
  await expect(page.getByText('Tiger Beer 320ml')).toBeVisible();
  await context.setOffline(true);
  await page.reload();

  await clickButton(page, 'Scan barcode');
  await scanBarcode(page, BARCODE);

  await expect(page.getByRole('heading', { name: 'Tiger Beer 320ml' })).toBeVisible();
});

test('a typed UPC-A code finds its EAN-13 form when the camera is blocked', async ({
  page,
  arrange,
}) => {
  const outlet = await arrange.createOutlet();
  await arrange.createItem(outlet, { barcode: '0036000291452' });
  await page.addInitScript(() => localStorage.setItem('standIn.cameraPermission', 'blocked'));
  await signIn(page, await arrange.createWorker(outlet));
  await clickButton(page, 'Scan barcode');
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();

  await page.getByLabel('Or type the barcode').fill('0 36000 29145 2');
  await clickButton(page, 'Find item');

  await expect(page.getByRole('heading', { name: 'Tiger Beer 320ml' })).toBeVisible();
});

test('a worker attaches an unknown barcode to an item', async ({ page, arrange, adminClient }) => {
  const outlet = await arrange.createOutlet();
  const item = await arrange.createItem(outlet);
  await signIn(page, await arrange.createWorker(outlet));
  await clickButton(page, 'Scan barcode');
  await scanBarcode(page, BARCODE);

  await clickButton(page, 'Attach to an item');
  await clickButton(page, 'Tiger Beer 320ml');
  await clickButton(page, /^Attach$/);

  await expect(page.getByText('Barcode attached to Tiger Beer 320ml')).toBeVisible();
  const { data } = await getItem({ client: adminClient, path: { itemId: item.id } });
  expect(data.barcode).toBe(BARCODE);
});

test('an unknown barcode fills in the form of a new item', async ({ page, arrange }) => {
  await signIn(page, await arrange.createWorker(await arrange.createOutlet()));
  await clickButton(page, 'Scan barcode');
  await scanBarcode(page, BARCODE);

  await clickButton(page, 'Add a new item');

  await expect(page.getByLabel('Barcode (optional)')).toHaveValue(BARCODE);
});

test("a barcode that only another outlet stocks suggests that outlet's product", async ({
  page,
  arrange,
}) => {
  await arrange.createItem(await arrange.createOutlet('Cheras'), { barcode: BARCODE });
  await signIn(page, await arrange.createWorker(await arrange.createOutlet()));
  await clickButton(page, 'Scan barcode');
  await scanBarcode(page, BARCODE);
  await clickButton(page, 'Add a new item');

  await clickButton(page, 'Tiger Beer 320ml');

  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Tiger Beer 320ml');
});

test('the item form reads a barcode from the camera', async ({ page, arrange }) => {
  await signIn(page, await arrange.createWorker(await arrange.createOutlet()));
  await clickButton(page, 'Add item');
  await expect(page.getByLabel('Barcode (optional)')).toBeVisible();

  await clickButton(page, 'Scan barcode');
  await scanBarcode(page, BARCODE);

  await expect(page.getByLabel('Barcode (optional)')).toHaveValue(BARCODE);
});

test('a scan under "All outlets" asks which outlet', async ({ page, arrange }) => {
  await arrange.createItem(await arrange.createOutlet('Bangsar'), { barcode: BARCODE });
  await arrange.createItem(await arrange.createOutlet('Cheras'));
  await signIn(page, ADMIN);
  await clickButton(page, /Switch outlet/);
  await page.getByRole('radio', { name: 'All outlets' }).click();
  await clickButton(page, 'Scan barcode');

  await scanBarcode(page, BARCODE);
  await clickButton(page, 'Cheras');

  await expect(page.getByText('Beer · Cheras')).toBeVisible();
});
