import { createOutlet, listItems, searchCustomers } from '../src/services/api/generated';
import { ADMIN, expect, signIn, test } from './support';
import { chooseCsv, chooseFile, openAdminSection, readSharedText } from './support/admin';

const ITEMS_CSV =
  'Name,Category,Unit,In stock\nMilo 240ml,Drinks,can,24\nTwisties,Snacks,pack,-3\n';

// "Moët" and "虎牌啤酒", as Excel on Windows saves them. Node has no GBK encoder.
const WINDOWS_1252_CSV = Buffer.from('Name,Category,In stock\r\nMoët,Liquor,3\r\n', 'latin1');
const GBK_CSV = Buffer.concat([
  Buffer.from('Name,Category,In stock\r\n'),
  Buffer.from('bba2c5c6c6a1bec6', 'hex'),
  Buffer.from(',Liquor,3\r\n'),
]);

test.describe('with one outlet', () => {
  test.beforeEach(async ({ page, arrange }) => {
    await arrange.createOutlet();
    await signIn(page, ADMIN);
    await openAdminSection(page, 'Import');
  });

  test('the preview names a refused row and stores nothing', async ({ page, adminClient }) => {
    await chooseCsv(page, ITEMS_CSV);

    await expect(page.getByText('Row 3 · Twisties')).toBeVisible();
    await expect(page.getByText('In stock cannot be below zero · "-3"')).toBeVisible();
    expect((await listItems({ client: adminClient })).data.results).toEqual([]);
  });

  test('confirmed items appear in the Stock tab', async ({ page }) => {
    await chooseCsv(page, ITEMS_CSV);

    await page.getByRole('button', { name: 'Import 1 item' }).click();
    await expect(page.getByText('1 item imported')).toBeVisible();
    await page.getByRole('button', { name: 'Done' }).click();
    await page.getByRole('tab', { name: /^Stock/ }).click();

    await expect(page.getByRole('button', { name: /Milo 240ml.*24/ })).toBeVisible();
  });

  test('confirmed customers are stored with their points', async ({ page, adminClient }) => {
    await page.getByRole('radio', { name: 'Customers' }).click();
    await chooseCsv(page, 'Nama;Phone;Points balance\r\n陈美玲;123456789;120\r\n');

    await page.getByRole('button', { name: 'Import 1 customer' }).click();

    await expect(page.getByText('1 customer imported')).toBeVisible();
    const { data } = await searchCustomers({ client: adminClient, body: { query: '6789' } });
    expect(data.results).toMatchObject([
      { name: '陈美玲', phone: '+60123456789', pointsBalance: 120 },
    ]);
  });

  test('an Excel file with phones saved as numbers is imported', async ({
    page,
    server,
    adminClient,
  }) => {
    const buffer = await server.buildWorkbook([
      ['Name', 'Phone', 'Points'],
      ['Aisyah', 123456789, 120],
    ]);
    await page.getByRole('radio', { name: 'Customers' }).click();
    await chooseFile(page, { name: 'members.xlsx', mimeType: 'application/octet-stream', buffer });

    await page.getByRole('button', { name: 'Import 1 customer' }).click();

    await expect(page.getByText('1 customer imported')).toBeVisible();
    const { data } = await searchCustomers({ client: adminClient, body: { query: '6789' } });
    expect(data.results).toMatchObject([
      { name: 'Aisyah', phone: '+60123456789', pointsBalance: 120 },
    ]);
  });

  test('rows of an unknown category are imported as mapped', async ({ page, adminClient }) => {
    await chooseCsv(page, 'Name,Category\nMerlot,Wine\nKuaci,\nLighter,Other\n');

    await page.getByLabel('Wine (1 row)').selectOption({ label: 'Liquor' });
    await page.getByLabel('No category (1 row)').selectOption({ label: 'Snacks' });
    await page.getByRole('button', { name: 'Import 2 items' }).click();

    await expect(page.getByText('2 items imported')).toBeVisible();
    expect((await listItems({ client: adminClient })).data.results).toMatchObject([
      { name: 'Kuaci', category: 'snacks' },
      { name: 'Merlot', category: 'liquor' },
    ]);
  });

  test("the chosen store's column gives the opening stock", async ({ page, adminClient }) => {
    await chooseCsv(page, 'Name,Category,In stock [Ampang],In stock [Klang]\nMilo,Drinks,5,9\n');

    await page.getByLabel('Use the stock of').selectOption('Klang');
    await page.getByRole('button', { name: 'Import 1 item' }).click();

    await expect(page.getByText('1 item imported')).toBeVisible();
    expect((await listItems({ client: adminClient })).data.results).toMatchObject([
      { quantity: 9 },
    ]);
  });

  for (const { file, language, name } of [
    { file: WINDOWS_1252_CSV, language: 'English or Malay', name: 'Moët' },
    { file: GBK_CSV, language: 'Chinese', name: '虎牌啤酒' },
  ]) {
    test(`a Windows file in ${language} imports after one answer`, async ({
      page,
      adminClient,
    }) => {
      await chooseCsv(page, file);

      await page.getByRole('button', { name: language }).click();
      await page.getByRole('button', { name: 'Import 1 item' }).click();

      await expect(page.getByText('1 item imported')).toBeVisible();
      expect((await listItems({ client: adminClient })).data.results).toMatchObject([
        { name, category: 'liquor', quantity: 3 },
      ]);
    });
  }

  test("a Windows file's language can be changed in the preview", async ({ page }) => {
    await chooseCsv(page, GBK_CSV);
    await page.getByRole('button', { name: 'English or Malay' }).click();

    await page.getByLabel('Language of the text').selectOption({ label: 'Chinese' });

    await expect(page.getByText('虎牌啤酒', { exact: true })).toBeVisible();
  });

  test('a language that does not fit the file can be changed', async ({ page }) => {
    await page.getByRole('radio', { name: 'Customers' }).click();
    await chooseCsv(page, Buffer.from('Name,Phone\nRené,0123456789\n', 'latin1'));
    await page.getByRole('button', { name: 'Chinese' }).click();
    await expect(page.getByText('The text is not in the language chosen')).toBeVisible();

    await page.getByLabel('Language of the text').selectOption({ label: 'English or Malay' });

    await expect(page.getByText('René', { exact: true })).toBeVisible();
  });

  test('a file without the needed headings is refused with its reason', async ({ page }) => {
    await page.getByRole('radio', { name: 'Customers' }).click();

    await chooseCsv(page, ITEMS_CSV);

    await expect(page.getByText('The file needs a Phone column.')).toBeVisible();
  });

  test('going back from the preview keeps the chosen kind', async ({ page }) => {
    await page.getByRole('radio', { name: 'Customers' }).click();
    await chooseCsv(page, 'Phone\n0123456789\n');
    await expect(page.getByRole('button', { name: 'Import 1 customer' })).toBeVisible();

    await page.getByRole('button', { name: 'Back' }).click();

    await expect(page.getByRole('radio', { name: 'Customers' })).toBeChecked();
  });

  test('after a lost response, the preview shows the stored rows as skipped', async ({
    page,
    adminClient,
  }) => {
    await chooseCsv(page, ITEMS_CSV);
    const confirmButton = page.getByRole('button', { name: 'Import 1 item' });
    await expect(confirmButton).toBeVisible();
    await page.route('**/imports/items', (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });

    await confirmButton.click();

    await expect(page.getByText('the import may have finished')).toBeVisible();
    await expect(page.getByRole('radio', { name: '1 Skipped' })).toBeVisible({ timeout: 15_000 });
    expect((await listItems({ client: adminClient })).data.results).toMatchObject([
      { quantity: 24 },
    ]);
  });

  for (const [kind, confirmLabel] of [
    ['Items', 'Import 1 item'],
    ['Customers', 'Import 1 customer'],
  ]) {
    test(`the template of ${kind} can be imported`, async ({ page }) => {
      await page.getByRole('radio', { name: kind }).click();

      await chooseCsv(
        page,
        await readSharedText(page.getByRole('button', { name: /^Get a template/ })),
      );

      await expect(page.getByRole('button', { name: confirmLabel })).toBeVisible();
    });
  }
});

test('exported items import into another outlet without loss', async ({
  page,
  arrange,
  adminClient,
}) => {
  const fields = {
    name: '青岛啤酒, "Tsingtao"',
    barcode: '0012345678905',
    packSize: 24,
    lowThreshold: 7,
  };
  await arrange.createItem(await arrange.createOutlet(), fields);
  const outletB = await arrange.createOutlet('Outlet B');
  await signIn(page, ADMIN);
  await openAdminSection(page, 'Export');
  const csv = await readSharedText(page.getByRole('button', { name: /^All items With/ }));
  await page.getByRole('button', { name: 'Close' }).click();

  await openAdminSection(page, 'Import');
  await page.getByLabel('Outlet', { exact: true }).selectOption({ label: 'Outlet B' });
  await chooseCsv(page, csv);
  await page.getByLabel('Use the stock of').selectOption('Outlet A');
  await page.getByRole('button', { name: 'Import 1 item' }).click();

  await expect(page.getByText('1 item imported')).toBeVisible();
  const { data } = await listItems({ client: adminClient, query: { outletId: outletB.id } });
  expect(data.results).toMatchObject([{ ...fields, category: 'beer', unit: 'can', quantity: 10 }]);
});

test('exported customers import into an empty installation without loss', async ({
  page,
  server,
  arrange,
  connectAs,
}) => {
  const outlet = await arrange.createOutlet();
  await arrange.logVisit(await arrange.registerCustomer(outlet, { name: '陈美玲' }), outlet);
  await signIn(page, ADMIN);
  await openAdminSection(page, 'Export');
  const csv = await readSharedText(page.getByRole('button', { name: /^All customers/ }));
  await server.control.post('/reset', { demoData: false });
  const client = await connectAs(ADMIN);
  await createOutlet({ client, body: { name: 'Outlet A' } });
  await signIn(page, ADMIN);

  await openAdminSection(page, 'Import');
  await page.getByRole('radio', { name: 'Customers' }).click();
  await chooseCsv(page, csv);
  await page.getByRole('button', { name: 'Import 1 customer' }).click();

  await expect(page.getByText('1 customer imported')).toBeVisible();
  expect((await searchCustomers({ client, body: { query: '6789' } })).data.results).toMatchObject([
    { name: '陈美玲', phone: '+60123456789', birthday: { day: 14, month: 3 }, pointsBalance: 45 },
  ]);
});
