import { ADMIN, expect, signIn } from '../support';
import { chooseCsv, openAdminSection } from '../support/admin';
import { test } from '../support/screenshotFixtures';

const ITEMS_CSV = `Name,Category,Price,Barcode,In stock [Ampang],In stock [Klang]
Carlsberg Smooth Draught 580ml limited Chinese New Year can,Beer,12,,48,12
Milo 240ml,Drinks,2,,1200,9
Milo 240ml,Drinks,2,,3,9
Jacob's Creek Merlot,Wine,60,,6,2
Twisties 60g,Snacks,3,,-3,9
Mamee Monster,Snacks,1,9.55E+12,40,9
`;

const CUSTOMERS_CSV = [
  'Name,Phone,Birthday,Points',
  ...Array.from(
    { length: 1200 },
    (_, index) => `Member ${index + 1},012345${1000 + index},14/03/1990,${index * 15}`,
  ),
].join('\n');

test.use({ demoData: false });

test.beforeEach(async ({ page, arrange }) => {
  await arrange.createOutlet('Bangsar');
  await signIn(page, ADMIN);
});

test('item import', async ({ page, capture }) => {
  await openAdminSection(page, 'Import');
  await capture('import-setup');

  await chooseCsv(page, ITEMS_CSV, 'export_items.csv');
  await expect(page.getByLabel('Use the stock of')).toBeAttached();
  await capture('import-store');
  await page.getByLabel('Use the stock of').selectOption('Ampang');
  await expect(page.getByText('Match the categories')).toBeVisible();
  await capture('import-mapping');
  await page.getByLabel('Wine (1 row)').selectOption({ label: 'Liquor' });
  await expect(page.getByRole('button', { name: 'Import 3 items' })).toBeVisible();
  await page.getByText(/Barcode lost digits/).scrollIntoViewIfNeeded();
  await capture('import-refused-rows');

  await page.getByRole('button', { name: 'Import 3 items' }).click();
  await expect(page.getByText('3 items imported')).toBeVisible();
  await page.getByRole('radio', { name: /Created/ }).click();
  await capture('import-result');
});

test('customer import', async ({ page, capture }) => {
  await openAdminSection(page, 'Import');
  await page.getByRole('radio', { name: 'Customers' }).click();
  await chooseCsv(page, ITEMS_CSV, 'export_items.csv');
  await expect(page.getByText('This file cannot be imported')).toBeVisible();
  await capture('import-refused-file');

  await page.getByRole('button', { name: 'Choose another file' }).click();
  await chooseCsv(page, CUSTOMERS_CSV, 'members.csv');
  await expect(page.getByText('Member 1', { exact: true })).toBeVisible();
  await capture('import-customers');

  await page.route('**/imports/customers', () => undefined);
  await page.getByRole('button', { name: 'Import 1,200 customers' }).click();
  await capture('import-progress');
});

test('file saved by Excel on Windows', async ({ page, capture }) => {
  await openAdminSection(page, 'Import');
  await chooseCsv(page, Buffer.from('Name,Category\nNescafé,Drinks\n', 'latin1'), 'stock.csv');
  await expect(page.getByText('Which language is it in?')).toBeVisible();
  await capture('import-language');

  await page.getByRole('button', { name: 'Chinese' }).click();
  await expect(page.getByText('This file cannot be imported')).toBeVisible();
  await capture('import-language-refused');

  await page.getByLabel('Language of the text').selectOption({ label: 'English or Malay' });
  await expect(page.getByRole('button', { name: 'Import 1 item' })).toBeVisible();
  await capture('import-language-preview');
});

test('export', async ({ page, capture }) => {
  await openAdminSection(page, 'Export');
  await capture('import-export');
});
