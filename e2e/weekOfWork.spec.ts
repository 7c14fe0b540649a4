import type { Page } from '@playwright/test';

import { ADMIN, expect, signIn, test } from './support';
import {
  chooseCsv,
  getMailedLink,
  openAdminSection,
  setPassword,
  submitInvitation,
} from './support/admin';
import {
  expectBalance,
  logVisit,
  openCustomer,
  openCustomersTab,
  redeemPoints,
  searchCustomers,
  submitRegistration,
} from './support/customers';
import { clickButton, enterLine, openStockAction } from './support/operations';
import { openTab, openVisitReport, readCsvLines, readPdfText } from './support/reports';
import { getButton, getItemRow, showAllOutlets, submitMovement } from './support/stock';
import { goOffline, moveStock, reconnectToFailedSync } from './support/sync';

const TIGER = 'Tiger Beer 320ml';
const MILO = 'Milo 240ml';
const TWISTIES = 'Twisties 60g';

const PASSWORD = 'durian-season-88';
const SITI = { name: 'Siti', email: 'siti@example.test', outletName: 'Bangsar' };
const KUMAR = { name: 'Kumar', email: 'kumar@example.test', outletName: 'Cheras' };
const LILY = { name: 'Lily', email: 'lily@example.test', outletName: 'Puchong' };

const ITEMS_CSV = [
  'Name,Category,Unit,Pack size,In stock [Bangsar],In stock [Cheras],In stock [Puchong]',
  `${TIGER},Beer,can,24,20,4,12`,
  `${MILO},Drinks,can,24,30,18,6`,
  `${TWISTIES},Snacks,pack,,15,10,8`,
].join('\n');
const CUSTOMERS_CSV = 'Phone,Name,Birthday,Points\n016-234 5678,Tan Wei Sheng,02/07/1988,120\n';

async function openStockTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: /^Stock/ }).click();
}

async function goBack(page: Page): Promise<void> {
  await getButton(page, 'Back').click();
}

async function expectStock(page: Page, itemName: string, quantity: number): Promise<void> {
  await expect(getItemRow(page, itemName)).toHaveAccessibleName(new RegExp(` ${quantity} \\w+$`));
}

async function importCsv(page: Page, kind: string, outletName: string, text: string) {
  await openAdminSection(page, 'Import');
  await page.getByRole('radio', { name: kind }).click();
  await page.getByLabel('Outlet', { exact: true }).selectOption({ label: outletName });
  await chooseCsv(page, text);
  await clickButton(page, /^Import \d/);
  await clickButton(page, 'Done');
}

// Every record is made through the screens, each person on their own phone.
test("a week's work at three outlets adds up in the month's exports", async ({
  page: admin,
  openPhone,
  server,
}) => {
  test.setTimeout(600_000);

  async function acceptInvitation({ email }: { email: string }): Promise<Page> {
    const page = await openPhone();
    await setPassword(page, await getMailedLink(server, email), PASSWORD);
    await signIn(page, { email, password: PASSWORD });
    return page;
  }

  await test.step('the admin creates three outlets', async () => {
    await signIn(admin, ADMIN);
    await clickButton(admin, 'Create outlet');
    await admin.getByLabel('Outlet name').fill('Bangsar');
    await clickButton(admin, 'Create outlet');
    await openAdminSection(admin, 'Outlets');
    for (const name of ['Cheras', 'Puchong']) {
      await clickButton(admin, 'Add outlet');
      await admin.getByLabel('Outlet name').fill(name);
      await clickButton(admin, 'Create outlet');
      await expect(admin.getByRole('dialog')).toBeHidden();
    }
    await goBack(admin);
  });

  await test.step('the admin invites a worker to each outlet', async () => {
    await openAdminSection(admin, 'Staff');
    for (const worker of [SITI, KUMAR, LILY]) {
      await submitInvitation(admin, worker);
      await clickButton(admin, 'Done');
    }
    await goBack(admin);
  });

  await test.step('the admin imports the items and the customers', async () => {
    for (const { outletName } of [SITI, KUMAR, LILY]) {
      await importCsv(admin, 'Items', outletName, ITEMS_CSV);
    }
    await importCsv(admin, 'Customers', 'Puchong', CUSTOMERS_CSV);
    await openStockTab(admin);
    await showAllOutlets(admin);
    await expectStock(admin, TIGER, 36);
  });

  const [bangsar, cheras, puchong] = await test.step('the workers sign in', async () =>
    [
      await acceptInvitation(SITI),
      await acceptInvitation(KUMAR),
      await acceptInvitation(LILY),
    ] as const);

  await test.step('Bangsar receives a delivery', async () => {
    await openStockAction(bangsar, 'Receive a delivery');
    await enterLine(bangsar, TIGER, 48);
    await enterLine(bangsar, MILO, 24);
    await clickButton(bangsar, 'Review 2 items');
    await clickButton(bangsar, 'Bring in 2 items');
    await expectStock(bangsar, TIGER, 68);
  });

  await test.step('Bangsar registers a customer and corrects a mistyped spend', async () => {
    await openCustomersTab(bangsar);
    await searchCustomers(bangsar, '0123456789');
    await clickButton(bangsar, 'Register customer');
    await submitRegistration(bangsar, '0123456789');
    await logVisit(bangsar, '459.00');
    await expectBalance(bangsar, 459);
    await clickButton(bangsar, /Earned · RM459\.00/);
    await bangsar.getByLabel('Correct amount spent').fill('45.90');
    await clickButton(bangsar, 'Correct to RM45.90');
    await expectBalance(bangsar, 45);
    await goBack(bangsar);
    await expect(getButton(bangsar, /012-345 6789.* 45 points/)).toBeVisible();
  });

  await test.step('Bangsar reverses a mistyped stock-out', async () => {
    await openStockTab(bangsar);
    await getItemRow(bangsar, TIGER).click();
    await submitMovement(bangsar, 'Stock Out', 60);
    await clickButton(bangsar, /^Out 60/);
    await getButton(bangsar, 'Reverse').click();
    await submitMovement(bangsar, 'Stock Out', 6);
    await goBack(bangsar);
    await expectStock(bangsar, TIGER, 62);
  });

  await test.step('Puchong redeems imported points', async () => {
    await openCustomersTab(puchong);
    await searchCustomers(puchong, '5678');
    await clickButton(puchong, 'Tan Wei Sheng');
    await logVisit(puchong, '12.50');
    await redeemPoints(puchong, 100);
    await expectBalance(puchong, 32);
  });

  await test.step("Cheras serves Bangsar's customer offline", async () => {
    await openCustomersTab(cheras);
    await expect(getButton(cheras, /012-345 6789/)).toBeVisible();
    await openStockTab(cheras);
    await goOffline(cheras);
    await moveStock(cheras, TIGER, 'Stock Out', 3);
    await moveStock(cheras, TWISTIES, 'Stock Out', 8);
    await openCustomer(cheras);
    await logVisit(cheras, '30.00');
    await expectBalance(cheras, 75);
    await goBack(cheras);
    await expect(getButton(cheras, /^Offline.*3 changes waiting/)).toBeVisible();
  });

  await test.step('the admin records damage at Cheras meanwhile', async () => {
    await getItemRow(admin, TWISTIES).click();
    await clickButton(admin, 'Cheras');
    await clickButton(admin, 'Stock Out');
    await admin.getByLabel('Reason').selectOption({ label: 'Damage' });
    await admin.getByRole('textbox', { name: 'Quantity' }).fill('4');
    await clickButton(admin, 'Take out 4 packs');
    await expect(admin.getByRole('dialog')).toBeHidden();
    await goBack(admin);
    await goBack(admin);
    await expectStock(admin, TWISTIES, 29);
  });

  await test.step('Cheras reconnects and corrects the rejected stock-out', async () => {
    await reconnectToFailedSync(cheras);
    await expect(cheras.getByText('Only 6 in stock')).toBeVisible();
    await getButton(cheras, 'Edit').click();
    await cheras.getByRole('textbox', { name: 'Quantity' }).fill('6');
    await clickButton(cheras, 'Take out 6 packs');
    await expect(cheras.getByText('Everything is sent')).toBeVisible();
    await goBack(cheras);
    await openStockTab(cheras);
    await expectStock(cheras, TWISTIES, 0);
  });

  await test.step('Bangsar counts its stock', async () => {
    await openStockAction(bangsar, 'Stock take');
    await enterLine(bangsar, TIGER, 62);
    await enterLine(bangsar, MILO, 51);
    await enterLine(bangsar, TWISTIES, 16);
    await clickButton(bangsar, 'Review 3 items');
    await clickButton(bangsar, 'Save 3 counts');
    await expectStock(bangsar, MILO, 51);
  });

  await test.step('Bangsar sends 24 cans to Cheras, and 23 arrive', async () => {
    await openStockAction(bangsar, 'Transfers');
    await clickButton(bangsar, 'Send stock');
    await enterLine(bangsar, TIGER, 24);
    await clickButton(bangsar, 'Review 1 item');
    await bangsar.getByLabel('Send to').selectOption({ label: 'Cheras' });
    await clickButton(bangsar, 'Send 1 item');
    await expect(getButton(bangsar, /To Cheras.*In transit/)).toBeVisible();
    await goBack(bangsar);
    await expectStock(bangsar, TIGER, 38);

    await openCustomersTab(cheras);
    await openStockTab(cheras);
    await clickButton(cheras, 'Stock is on its way from Bangsar');
    await getButton(cheras, 'Receive').click();
    await cheras.getByRole('textbox', { name: 'Arrived' }).fill('23');
    await clickButton(cheras, 'Confirm with 1 missing');
    await expect(cheras.getByText('1 unit did not arrive')).toBeVisible();
    await goBack(cheras);
    await expectStock(cheras, TIGER, 24);
  });

  await test.step("the admin sees the day's activity at all outlets", async () => {
    await openTab(admin, 'Activity');
    await expect(admin.getByLabel('Visitors: 2. 3 visits · RM88.40')).toBeVisible();
    await expect(admin.getByLabel('New customers: 1.')).toBeVisible();
  });

  await test.step("the admin exports the month's stock movement", async () => {
    await openTab(admin, 'Reports');
    expect(await readPdfText(admin)).toContain('Total 0 218 43 −2 173');
    expect(await readCsvLines(admin)).toEqual([
      '\uFEFFItem,Category,Unit,Opening,In,Out,Corrections,Closing',
      'Milo 240ml,Drinks,can,0,78,0,-3,75',
      'Tiger Beer 320ml,Beer,can,0,107,33,0,74',
      'Twisties 60g,Snacks,pack,0,33,10,1,24',
    ]);
  });

  await test.step("the admin exports the month's customer visits", async () => {
    await openVisitReport(admin);
    expect(await readPdfText(admin)).toContain('Total 3 2 1 1 88.40 87 100');
    expect((await readCsvLines(admin)).slice(1)).toEqual([
      'Bangsar,1,1,1,0,45.90,45,0',
      'Cheras,1,1,0,1,30.00,30,0',
      'Puchong,1,1,0,0,12.50,12,100',
    ]);
  });
});
