import type { Page } from '@playwright/test';

import { i18n } from '../../src/i18n';
import { ADMIN, DEMO_WORKERS, expect } from '../support';
import { clickButton } from '../support/operations';
import { scrollToText } from '../support/reports';
import { test } from '../support/screenshotFixtures';
import type { Credentials } from '../support/staff';
import { getField } from '../support/stock';

const LOCALES = { ms: 'ms-MY', zh: 'zh-Hans-MY' };
const TIGER = 'Tiger Beer 320ml';
const ITEMS_CSV = `Name,Category,In stock
Milo 240ml,Drinks,1200
Milo 240ml,Drinks,3
Jacob's Creek Merlot,Wine,6
Twisties 60g,Snacks,-3
`;

for (const [language, locale] of Object.entries(LOCALES)) {
  const t = i18n.getFixedT(language);

  async function waitForData(page: Page): Promise<void> {
    await expect(page.getByLabel(t('common.loading'))).toHaveCount(0);
  }

  async function signIn(page: Page, { email, password }: Credentials): Promise<void> {
    await page.goto('/');
    await getField(page, t('auth.email')).fill(email);
    await page.getByLabel(t('auth.password'), { exact: true }).fill(password);
    await clickButton(page, t('auth.signIn'));
    await expect(page.getByRole('button', { name: t('stock.list.addItem') })).toBeVisible();
    await waitForData(page);
  }

  async function openTab(page: Page, name: string): Promise<void> {
    await page.getByRole('tab', { name }).click();
    await waitForData(page);
  }

  async function openItem(page: Page): Promise<void> {
    await page.getByRole('search', { name: t('stock.list.search') }).fill(TIGER);
    await clickButton(page, TIGER);
    await waitForData(page);
  }

  test.describe(language, () => {
    test.use({ locale });

    test('sign-in and account', async ({ page, capture }) => {
      await page.goto('/');
      await expect(page.getByText(t('auth.tagline'))).toBeVisible();
      await capture(`${language}-sign-in`);

      await signIn(page, ADMIN);
      await clickButton(page, t('auth.account'));
      await capture(`${language}-account`);
      await clickButton(page, t('auth.language.title'));
      await capture(`${language}-language`);
    });

    test('stock', async ({ page, capture }) => {
      await signIn(page, DEMO_WORKERS.bangsar);
      await capture(`${language}-stock`);
      await clickButton(page, t('stock.list.addItem'));
      await capture(`${language}-add-item`);
      await clickButton(page, t('common.back'));

      await openItem(page);
      await capture(`${language}-item`);
      await clickButton(page, t('stock.movement.title.out'));
      await capture(`${language}-stock-out`);
    });

    test('delivery, stock take and reorder list', async ({ page, capture }) => {
      await signIn(page, DEMO_WORKERS.bangsar);
      await clickButton(page, t('operations.menu.title'));
      await capture(`${language}-stock-actions`);
      await clickButton(page, t('operations.stockIn.title'));
      await capture(`${language}-delivery`);
      await clickButton(page, t('common.back'));

      await clickButton(page, t('operations.menu.title'));
      await clickButton(page, t('operations.reorder.title'));
      await expect(page.getByText(t('operations.reorder.share'))).toBeVisible();
      await capture(`${language}-reorder`);
      await clickButton(page, t('common.back'));

      await clickButton(page, t('operations.menu.title'));
      await clickButton(page, t('operations.stockTake.title'));
      await clickButton(page, '100Plus 325ml');
      await page.getByRole('dialog').getByRole('textbox').first().fill('3');
      await clickButton(page, t('operations.line.count', { quantity: 3 }));
      await capture(`${language}-stock-take`);
      await clickButton(page, t('operations.editor.review', { count: 1 }));
      await capture(`${language}-stock-take-review`);
    });

    test('customers', async ({ page, capture }) => {
      await signIn(page, ADMIN);
      await openTab(page, t('common.tabs.customers'));
      await capture(`${language}-customers`);
      await clickButton(page, t('customers.list.register'));
      await capture(`${language}-register`);
      await clickButton(page, t('common.back'));

      await page.getByRole('search', { name: t('customers.list.search') }).fill('Aisyah Rahman');
      await clickButton(page, '012-345 6789');
      await waitForData(page);
      await capture(`${language}-customer`);
      await clickButton(page, t('customers.visit.title'));
      await page.getByLabel(t('customers.fields.amount')).fill('32.50');
      await capture(`${language}-log-visit`);
    });

    test('activity and reports', async ({ page, capture }) => {
      await signIn(page, ADMIN);
      await openTab(page, t('common.tabs.activity'));
      await capture(`${language}-activity`);

      await openTab(page, t('common.tabs.reports'));
      await page
        .getByRole('combobox', { name: t('reports.period') })
        .selectOption({ label: t('reports.periods.month') });
      await waitForData(page);
      await capture(`${language}-stock-report`);
      await scrollToText(page, t('reports.stock.byCategory'));
      await capture(`${language}-stock-report-tables`);
      await page
        .getByRole('radio', { name: t('reports.types.visits') })
        .first()
        .click();
      await waitForData(page);
      await scrollToText(page, t('reports.shortColumns.spendSen'));
      await capture(`${language}-visit-report`);
      await scrollToText(page, t('reports.insights.byStaff'));
      await capture(`${language}-visit-report-staff`);
    });

    test('admin', async ({ page, capture }) => {
      await signIn(page, ADMIN);
      await openTab(page, t('common.tabs.admin'));
      await capture(`${language}-admin`);
      await clickButton(page, t('admin.staff.title'));
      await waitForData(page);
      await capture(`${language}-staff`);
      await clickButton(page, t('common.back'));
      await clickButton(page, t('admin.settings.title'));
      await capture(`${language}-settings`);
      await clickButton(page, t('common.back'));

      await clickButton(page, t('imports.summary'));
      const chooser = page.waitForEvent('filechooser');
      await clickButton(page, t('imports.chooseFile'));
      const file = { name: 'items.csv', mimeType: 'text/csv', buffer: Buffer.from(ITEMS_CSV) };
      await (await chooser).setFiles(file);
      await expect(page.getByText(t('imports.mapping.title'))).toBeVisible();
      await capture(`${language}-import-preview`);
    });

    test.describe('without demo data', () => {
      test.use({ demoData: false });

      test('a failed write', async ({ page, context, arrange, capture }) => {
        const outlet = await arrange.createOutlet('Bangsar');
        const item = await arrange.createItem(outlet);
        await signIn(page, await arrange.createWorker(outlet));
        await openItem(page);
        await context.setOffline(true);
        await clickButton(page, t('stock.movement.title.out'));
        await getField(page, t('stock.movement.quantity')).fill('5');
        await clickButton(page, t('stock.movement.submit.out', { quantity: 5 }));
        await expect(page.getByText(t('common.savedPending'))).toBeVisible();
        await capture(`${language}-offline`);

        await arrange.createMovement(item, { type: 'out', reason: 'sale', quantity: 7 });
        await context.setOffline(false);
        await clickButton(page, t('common.statusBar.failed'));
        await capture(`${language}-sync-failed`);
      });
    });
  });
}
