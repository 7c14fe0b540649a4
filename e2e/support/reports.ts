import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

import { test, type Page } from '@playwright/test';

import { joinDate, splitDate, toLocalDate } from '../../src/utils/calendar';

/** The last day of the previous month in Kuala Lumpur. */
export function getPreviousMonthEnd(): string {
  return joinDate({ ...splitDate(toLocalDate(Date.now())), day: 0 });
}

export async function openTab(page: Page, name: 'Activity' | 'Reports'): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function openVisitReport(page: Page): Promise<void> {
  await openTab(page, 'Reports');
  await page.getByRole('radio', { name: 'Customer visits' }).click();
}

export async function pickDate(page: Page, date: string): Promise<void> {
  await page.getByRole('button', { name: /Choose a date/ }).click();
  await page.getByLabel('Date', { exact: true }).fill(date);
  await page.getByRole('button', { name: 'Done' }).click();
}

/** Shares the open report's PDF, and returns the tab in which the stand-in shows its HTML. */
export async function sharePdf(page: Page): Promise<Page> {
  await page.getByRole('button', { name: 'Export PDF' }).click();
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Share' }).click();
  const popup = await popupPromise;
  await popup.locator('footer').first().waitFor();
  await page.getByRole('button', { name: 'Close' }).click();
  return popup;
}

/** Prints `printable` with Chromium, and returns each page's text with runs of spaces collapsed. */
export async function printPages(printable: Page): Promise<string[]> {
  const path = test.info().outputPath('report.pdf');
  await printable.pdf({ path, format: 'A4' });
  const text = execFileSync('pdftotext', ['-layout', path, '-'], { encoding: 'utf8' });
  // pdftotext ends every page with a form feed.
  return text.replace(/ +/g, ' ').split('\f').slice(0, -1);
}

export async function readPdfText(page: Page): Promise<string> {
  return (await printPages(await sharePdf(page))).join('\n');
}

export async function readCsvLines(page: Page): Promise<string[]> {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'CSV' }).click();
  const download = await downloadPromise;
  return (await readFile(await download.path(), 'utf8')).split('\r\n');
}

export async function scrollToText(page: Page, text: string): Promise<void> {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
}
