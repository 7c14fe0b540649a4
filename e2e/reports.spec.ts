import type { Page } from '@playwright/test';

import { createPointsEntry, voidVisit } from '../src/services/api/generated';
import { buildStockReport, buildStockRow } from '../src/testing/reports';
import { addDays } from '../src/utils/calendar';
import { ADMIN, expect, signIn, test } from './support';
import {
  getPreviousMonthEnd,
  openTab,
  openVisitReport,
  pickDate,
  printPages,
  readCsvLines,
  readPdfText,
  sharePdf,
} from './support/reports';
import { getButton, getItemRow, showAllOutlets, submitMovement } from './support/stock';

async function openPreviousMonth(page: Page) {
  await page.getByRole('button', { name: 'Previous month' }).click();
}

test('a stock-out that syncs after a later count shows as out, with no correction', async ({
  page,
  arrange,
}) => {
  const item = await arrange.createItem(await arrange.createOutlet(), { openingQuantity: 0 });
  const getTime = (hour: number) => `${getPreviousMonthEnd()}T${hour}:00:00+08:00`;
  await arrange.createMovement(item, {
    type: 'in',
    reason: 'delivery',
    quantity: 10,
    occurredAt: getTime(10),
  });
  await arrange.createMovement(item, {
    type: 'correction',
    reason: 'count',
    countedQuantity: 8,
    occurredAt: getTime(15),
  });
  await arrange.createMovement(item, {
    type: 'out',
    reason: 'sale',
    quantity: 2,
    occurredAt: getTime(14),
  });
  await signIn(page, ADMIN);

  await openTab(page, 'Reports');
  await openPreviousMonth(page);

  await expect(
    page.getByLabel('Tiger Beer 320ml, Opening 0, In 10, Out 2, Corrections 0, Closing 8'),
  ).toBeVisible();
  expect(await readPdfText(page)).toContain('Tiger Beer 320ml Beer can 0 10 2 0 8');
  expect((await readCsvLines(page))[1]).toBe('Tiger Beer 320ml,Beer,can,0,10,2,0,8');
});

test.describe('on a phone set to UTC', () => {
  test.use({ timezoneId: 'UTC' });

  test('a day and a month end at midnight in Kuala Lumpur', async ({ page, arrange }) => {
    const outlet = await arrange.createOutlet();
    const customer = await arrange.registerCustomer(outlet);
    const lastDay = getPreviousMonthEnd();
    await arrange.logVisit(customer, outlet, {
      spendSen: 1000,
      occurredAt: `${lastDay}T15:59:59Z`,
    });
    await arrange.logVisit(customer, outlet, {
      spendSen: 2000,
      occurredAt: `${lastDay}T16:00:00Z`,
    });
    await signIn(page, ADMIN);

    await openTab(page, 'Activity');
    await pickDate(page, lastDay);
    await expect(page.getByLabel('Visitors: 1. 1 visit · RM10.00')).toBeVisible();
    await pickDate(page, addDays(lastDay, 1));
    await expect(page.getByLabel('Visitors: 1. 1 visit · RM20.00')).toBeVisible();
    await openVisitReport(page);
    await openPreviousMonth(page);
    expect(await readPdfText(page)).toContain('Outlet A 1 1 0 0 10.00 10 0');
    expect((await readCsvLines(page))[1]).toBe('Outlet A,1,1,0,0,10.00,10,0');
  });
});

test('two redemptions do not multiply two visits', async ({ page, arrange, adminClient }) => {
  const outlet = await arrange.createOutlet();
  const customer = await arrange.registerCustomer(outlet);
  for (const spendSen of [1000, 2000]) {
    await arrange.logVisit(customer, outlet, { spendSen });
    const body = { outletId: outlet.id, type: 'redeem', points: 5 } as const;
    await createPointsEntry({ client: adminClient, path: { customerId: customer.id }, body });
  }
  await signIn(page, ADMIN);

  await openTab(page, 'Activity');
  await expect(page.getByLabel('Visitors: 1. 2 visits · RM30.00')).toBeVisible();
  await expect(page.getByLabel('Customers who redeemed: 1. 2 times · 10 points')).toBeVisible();
  await openVisitReport(page);
  await expect(page.getByLabel('Outlet A, Visits 2, Member spend (RM) 30.00')).toBeVisible();
  expect(await readPdfText(page)).toContain('Outlet A 2 1 1 0 30.00 30 10');
  expect((await readCsvLines(page))[1]).toBe('Outlet A,2,1,1,0,30.00,30,10');
});

test('a corrected visit counts once, at the corrected amount', async ({
  page,
  arrange,
  adminClient,
}) => {
  const outlet = await arrange.createOutlet();
  const { visit } = await arrange.logVisit(await arrange.registerCustomer(outlet), outlet, {
    spendSen: 45900,
  });
  await voidVisit({
    client: adminClient,
    path: { visitId: visit.id },
    body: { correctedSpendSen: 4590 },
  });
  await signIn(page, ADMIN);

  await openTab(page, 'Activity');
  await expect(page.getByLabel('Visitors: 1. 1 visit · RM45.90')).toBeVisible();
  await openVisitReport(page);
  await expect(page.getByLabel('Outlet A, Visits 1, Member spend (RM) 45.90')).toBeVisible();
  expect(await readPdfText(page)).toContain('Outlet A 1 1 1 0 45.90 45 0');
  expect((await readCsvLines(page))[1]).toBe('Outlet A,1,1,1,0,45.90,45,0');
});

test('item names stay text in the PDF and the CSV, and -20 stays a number', async ({
  page,
  arrange,
}) => {
  const outlet = await arrange.createOutlet();
  await arrange.createItem(outlet, { name: '<b>Kopi & Teh</b>' });
  const item = await arrange.createItem(outlet, { name: '=1+1', openingQuantity: 30 });
  await arrange.createMovement(item, { type: 'correction', reason: 'count', countedQuantity: 10 });
  await signIn(page, ADMIN);

  await openTab(page, 'Reports');

  expect(await readPdfText(page)).toContain('<b>Kopi & Teh</b> Beer can 0 10 0 0 10');
  expect(await readCsvLines(page)).toEqual([
    '\uFEFFItem,Category,Unit,Opening,In,Out,Corrections,Closing',
    '<b>Kopi & Teh</b>,Beer,can,0,10,0,0,10',
    `"'=1+1",Beer,can,0,30,0,-20,10`,
  ]);
});

test('a customer who visits two outlets is one visitor, and the second visit is marked', async ({
  page,
  arrange,
}) => {
  const homeOutlet = await arrange.createOutlet();
  const otherOutlet = await arrange.createOutlet('Outlet B');
  const customer = await arrange.registerCustomer(homeOutlet);
  await arrange.logVisit(customer, homeOutlet);
  await arrange.logVisit(customer, otherOutlet);
  await signIn(page, ADMIN);

  await openTab(page, 'Activity');
  await showAllOutlets(page);

  await expect(page.getByLabel('Visitors: 1. 2 visits · RM91.80')).toBeVisible();
  await page.getByRole('button', { name: /Visits on this day/ }).click();
  await expect(page.getByText(/Outlet B · Mei Ling · Cross-outlet/)).toBeVisible();
});

test("an item's figures are drawn under its name", async ({ page, arrange }) => {
  await arrange.createItem(await arrange.createOutlet(), { openingQuantity: 48 });
  await signIn(page, ADMIN);

  await openTab(page, 'Reports');

  await expect(page.getByLabel('Tiger Beer 320ml, Opening').getByText('48').last()).toBeVisible();
});

test('a queued write is named as not counted, and is counted once it syncs', async ({
  page,
  context,
  arrange,
}) => {
  await arrange.createItem(await arrange.createOutlet());
  await signIn(page, ADMIN);
  await openTab(page, 'Reports');
  await expect(page.getByLabel('Closing stock: 10')).toBeVisible();
  await page.getByRole('tab', { name: 'Stock' }).click();
  await getItemRow(page).click();
  await context.setOffline(true);
  await submitMovement(page, 'Stock In', 5);
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Back').click();
  await openTab(page, 'Reports');
  await expect(page.getByText('1 change on this phone is not counted')).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByLabel('Closing stock: 15')).toBeVisible();
  await expect(page.getByText('is not counted')).toBeHidden();
});

test('a tap on the chart shows the value of that bar', async ({ page, arrange }) => {
  await arrange.createOutlet();
  await page.route('**/reports?*', (route) => route.fulfill({ json: buildStockReport() }));
  await signIn(page, ADMIN);
  await openTab(page, 'Reports');
  const chart = page.getByRole('slider', { name: 'Units out by day' });
  await expect(chart).toHaveAttribute('aria-valuetext', '5 Jan: 6');

  await chart.click({ position: { x: 15, y: 20 } });

  await expect(chart).toHaveAttribute('aria-valuetext', '2 Jan: 0');
});

test.describe('a PDF of 2,000 rows with long and Chinese names', () => {
  const NAMES = [
    'Tiger Beer 320ml',
    'Ayamas Golden Crispy Chicken Nuggets Family Pack 850g',
    '青岛啤酒经典十度罐装',
    '正宗怡保白咖啡三合一榛果味即溶饮料家庭装'.repeat(3).slice(0, 55),
    'W'.repeat(55),
    'CARLSBERG SMOOTH DRAUGHT 皇帽啤酒 🍺',
  ];
  const rows = Array.from({ length: 2000 }, (_, index) =>
    buildStockRow({
      name: `#${index + 1} ${NAMES[index % NAMES.length]}`,
      unit: index % 7 === 0 ? 'carton of 24 cans' : 'can',
    }),
  );

  test.beforeEach(async ({ page, arrange }) => {
    await arrange.createOutlet('蒲种 Puchong');
    await page.route('**/reports?*', (route) => route.fulfill({ json: buildStockReport(rows) }));
    await signIn(page, ADMIN);
    await openTab(page, 'Reports');
  });

  test('prints as many pages as it numbers, each with headings, and loses no row', async ({
    page,
  }) => {
    const pages = await printPages(await sharePdf(page));

    expect(pages.map((text) => text.match(/Page \d+ of \d+/g))).toEqual(
      pages.map((_, index) => [`Page ${index + 1} of ${pages.length}`]),
    );
    expect(pages.filter((text) => !/(Item|Category) .*(Closing|Sold)/.test(text))).toEqual([]);
    expect(new Set(pages.join('\n').match(/#\d+/g)).size).toBe(2000);
  });

  test('has no text outside its cell and no table over a footer', async ({ page }) => {
    const printable = await sharePdf(page);

    const overflowingTexts = await printable.evaluate(() =>
      [...document.querySelectorAll('td, th')]
        .filter((cell) => {
          const footer = cell.closest('section')?.querySelector('footer');
          const footerTop = footer?.getBoundingClientRect().top ?? 0;
          return (
            cell.scrollWidth > cell.clientWidth || cell.getBoundingClientRect().bottom > footerTop
          );
        })
        .map((cell) => cell.textContent),
    );

    expect(overflowingTexts).toEqual([]);
  });
});
