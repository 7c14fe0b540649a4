import type { Page } from '@playwright/test';

import { splitDate, toLocalDate } from '../../src/utils/calendar';
import { ADMIN, DEMO_WORKERS, expect, signIn } from '../support';
import { openTab, openVisitReport, printPages, scrollToText, sharePdf } from '../support/reports';
import { test } from '../support/screenshotFixtures';
import { getItemRow, showAllOutlets, submitMovement } from '../support/stock';

const FIGURE_URLS = /\/(activity|birthdays|reports)\?/;
const TABS = ['Activity', 'Reports'] as const;

async function queueStockIn(page: Page) {
  await page.getByRole('tab', { name: 'Stock' }).click();
  await getItemRow(page, '100Plus 325ml').click();
  await submitMovement(page, 'Stock In', 5);
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Added 5')).not.toBeInViewport();
}

test('activity', async ({ page, context, capture }) => {
  await signIn(page, DEMO_WORKERS.bangsar);
  await openTab(page, 'Activity');
  await expect(page.getByRole('button', { name: 'Call Aisyah Rahman' })).toBeVisible();
  await capture('activity');

  await page.getByRole('button', { name: /Visits on this day/ }).click();
  await expect(page.getByText(/ [ap]m · /).first()).toBeVisible();
  await capture('activity-visits');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^See all/ }).click();
  await expect(page.getByText(/ · \d+ customers/)).toBeVisible();
  await capture('activity-birthdays');

  await page.getByRole('button', { name: 'Back' }).click();
  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Offline' })).toBeVisible();
  await capture('activity-offline');

  await queueStockIn(page);
  await openTab(page, 'Activity');
  await capture('activity-pending');

  await page.getByRole('button', { name: 'Previous day' }).click();
  await expect(page.getByText('You are offline')).toBeVisible();
  await capture('activity-offline-no-cache');
});

test('stock report', async ({ page, capture }) => {
  await signIn(page, DEMO_WORKERS.bangsar);
  await openTab(page, 'Reports');
  await expect(page.getByText('Closing stock')).toBeVisible();
  await capture('reports-stock');
  await scrollToText(page, 'Most moved items');
  await capture('reports-stock-best-sellers');
  await scrollToText(page, 'By category');
  await capture('reports-stock-categories');
  await printPages(await sharePdf(page));

  await page.getByRole('button', { name: 'Export PDF' }).click();
  await capture('reports-export');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /^See all/ }).click();
  await capture('reports-items');
  await page.getByPlaceholder('Search items').last().fill('zzz');
  await capture('reports-items-no-match');
});

test('reports offline', async ({ page, context, capture }) => {
  await signIn(page, DEMO_WORKERS.bangsar);
  await openTab(page, 'Reports');
  await expect(page.getByText('Closing stock')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Offline' })).toBeVisible();
  await capture('reports-offline');

  await queueStockIn(page);
  await openTab(page, 'Reports');
  await capture('reports-pending');

  await page.getByRole('button', { name: 'Previous month' }).click();
  await expect(page.getByText('You are offline')).toBeVisible();
  await capture('reports-offline-no-cache');
});

test('all outlets', async ({ page, capture }) => {
  await signIn(page, ADMIN);
  await openTab(page, 'Activity');
  await showAllOutlets(page);
  await expect(page.getByText('By outlet')).toBeVisible();
  await capture('activity-all-outlets');

  await openVisitReport(page);
  await page.getByRole('button', { name: 'Previous month' }).click();
  await expect(page.getByText('Top customers')).toBeVisible();
  await capture('reports-visits');
  await scrollToText(page, 'Visitors');
  await capture('reports-visits-outlets');
  await scrollToText(page, 'By staff member');
  await capture('reports-visits-staff');
  await printPages(await sharePdf(page));

  for (const period of ['Day', 'Year']) {
    await page.getByLabel('Period', { exact: true }).selectOption(period);
    await expect(page.getByRole('slider')).toBeVisible();
    await scrollToText(page, 'Customer visits');
    await capture(`reports-visits-${period.toLowerCase()}`);
  }
  await scrollToText(page, 'Spend (RM)');
  await capture('reports-visits-year-table');
});

test.describe('with an empty database', () => {
  test.use({ demoData: false });

  test('empty', async ({ page, arrange, capture }) => {
    await signIn(page, await arrange.createWorker(await arrange.createOutlet()));
    await openTab(page, 'Activity');
    await expect(page.getByText('No birthdays this month')).toBeVisible();
    await capture('activity-empty');
    await page.getByRole('button', { name: /No visits on this day/ }).click();
    await expect(page.getByRole('heading', { name: 'No visits on this day' })).toBeVisible();
    await capture('activity-visits-empty');
    await page.getByRole('button', { name: 'Back' }).click();
    await openVisitReport(page);
    await expect(page.getByText('No visits in this period')).toBeVisible();
    await capture('reports-empty');
  });

  test('loading', async ({ page, arrange, capture }) => {
    await page.route(FIGURE_URLS, () => {});
    await signIn(page, await arrange.createWorker(await arrange.createOutlet()));
    for (const tab of TABS) {
      await openTab(page, tab);
      await capture(`${tab.toLowerCase()}-loading`);
    }
  });

  test('error', async ({ page, arrange, capture }) => {
    await page.route(FIGURE_URLS, (route) =>
      route.fulfill({ status: 500, json: { code: 'server_error', message: '', details: {} } }),
    );
    await signIn(page, await arrange.createWorker(await arrange.createOutlet()));
    for (const tab of TABS) {
      await openTab(page, tab);
      await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
      await capture(`${tab.toLowerCase()}-error`);
    }
  });

  test('long text', async ({ page, arrange, capture }) => {
    const outlet = await arrange.createOutlet('Bandar Baru Sri Petaling Jalan Radin Bagus');
    const { day, month } = splitDate(toLocalDate(Date.now()));
    const customer = await arrange.registerCustomer(outlet, {
      name: 'Nur Aisyah Humaira binti Mohamad Abdul Rahman Al-Habshi',
      birthday: { day, month },
    });
    await arrange.logVisit(customer, outlet, { spendSen: 9_999_999 });
    await arrange.createItem(outlet, {
      name: '正宗怡保白咖啡三合一榛果味即溶饮料家庭装 Ipoh White Coffee 3-in-1',
      openingQuantity: 999_999,
    });
    await signIn(page, ADMIN);

    await openTab(page, 'Activity');
    await expect(page.getByRole('button', { name: /^Call/ })).toBeVisible();
    await capture('activity-long-text');
    await openTab(page, 'Reports');
    await scrollToText(page, 'By item');
    await capture('reports-stock-long-text');
    await openVisitReport(page);
    await expect(page.getByText('Top customers')).toBeVisible();
    await capture('reports-visits-long-text');
  });
});
