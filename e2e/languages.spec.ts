import type { Page } from '@playwright/test';

import { ADMIN, expect, signIn, test } from './support';
import { readSharedText } from './support/admin';
import { clickButton } from './support/operations';
import { printPages } from './support/reports';
import { getButton, getField, getItemRow } from './support/stock';

async function chooseLanguage(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name }).first().click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function chooseLanguageInAccount(page: Page, name: string): Promise<void> {
  await getButton(page, 'Account').click();
  await clickButton(page, 'Language');
  await chooseLanguage(page, name);
}

test.describe('with an item', () => {
  test.beforeEach(async ({ page, arrange }) => {
    await arrange.createItem(await arrange.createOutlet(), { openingQuantity: 1 });
    await signIn(page, ADMIN);
    await expect(getItemRow(page)).toContainText('Beer');
  });

  test('a new language shows at once in the list that is open', async ({ page }) => {
    await chooseLanguageInAccount(page, '简体中文');

    await expect(getItemRow(page)).toContainText('啤酒');
    await expect(page.getByRole('tab', { name: '顾客' })).toBeVisible();
  });

  test('the language survives a reload', async ({ page }) => {
    await chooseLanguageInAccount(page, 'Bahasa Melayu');

    await page.reload();

    await expect(getButton(page, 'Tambah barang')).toBeVisible();
  });

  test('the language survives sign-out', async ({ page }) => {
    await chooseLanguageInAccount(page, 'Bahasa Melayu');

    await getButton(page, 'Akaun').click();
    await getButton(page, 'Log keluar').click();
    await expect(getButton(page, 'Log masuk')).toBeVisible();
    await page.reload();

    await expect(getButton(page, 'Log masuk')).toBeVisible();
  });

  test("a report's PDF is in the language", async ({ page }) => {
    await chooseLanguageInAccount(page, 'Bahasa Melayu');
    await page.getByRole('tab', { name: 'Laporan' }).click();
    await getButton(page, 'Eksport PDF').click();

    const popupPromise = page.waitForEvent('popup');
    await getButton(page, 'Kongsi').click();
    const popup = await popupPromise;
    await popup.locator('footer').first().waitFor();
    const [text] = await printPages(popup);

    expect(text).toContain('Laporan pergerakan stok');
    expect(text).toContain('Tiger Beer 320ml Bir tin 0 1 0 0 1');
  });

  test("a report's CSV is in the language", async ({ page }) => {
    await chooseLanguageInAccount(page, '简体中文');
    await page.getByRole('tab', { name: '报表' }).click();

    const csv = await readSharedText(getButton(page, 'CSV'));

    expect(csv).toContain('商品,类别,单位,期初,入库,出库,更正,期末');
    expect(csv).toContain('Tiger Beer 320ml,啤酒,罐,0,1,0,0,1');
  });
});

test('changing the language on the sign-in screen keeps the typed e-mail', async ({ page }) => {
  await page.goto('/');
  await getField(page, 'E-mail').fill('siti@example.com');

  await clickButton(page, 'Change language');
  await chooseLanguage(page, 'Bahasa Melayu');

  await expect(getField(page, 'E-mel')).toHaveValue('siti@example.com');
});

test.describe('on a phone in Chinese', () => {
  test.use({ locale: 'zh-Hans-MY' });

  test('the app starts in Chinese', async ({ page }) => {
    await page.goto('/');

    await expect(getButton(page, '登录')).toBeVisible();
  });

  test("a chosen language can go back to the phone's", async ({ page }) => {
    await page.goto('/');
    await clickButton(page, '更改语言');
    await chooseLanguage(page, 'English');

    await clickButton(page, 'Change language');
    await chooseLanguage(page, 'Same as the phone');

    await expect(getButton(page, '登录')).toBeVisible();
  });
});
