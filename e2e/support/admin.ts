import { expect, type Locator, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import type { TestServer } from './server';

type AdminSection = 'Outlets' | 'Staff' | 'Settings' | 'Import' | 'Export';

export async function openAdminSection(page: Page, section: AdminSection): Promise<void> {
  await page.getByRole('tab', { name: 'Admin' }).click();
  await page.getByRole('button', { name: new RegExp(`^${section} `) }).click();
}

/** Fills in and submits the invitation form, from the Staff screen. */
export async function submitInvitation(
  page: Page,
  { name, email, outletName }: { name: string; email: string; outletName: string },
): Promise<void> {
  await page.getByRole('button', { name: 'Invite staff' }).click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Outlet', { exact: true }).selectOption({ label: outletName });
  await page.getByRole('button', { name: 'Send invitation' }).click();
}

/** Waits for mail to `email`, and returns the link in the latest one. */
export async function getMailedLink(server: TestServer, email: string): Promise<string> {
  const listMail = async () => (await server.listMail()).filter(({ to }) => to.includes(email));
  await expect.poll(listMail).not.toEqual([]);
  return findLink((await listMail()).at(-1)?.body ?? '');
}

export function findLink(text: string): string {
  const [link] = /https?:\/\/\S+/.exec(text) ?? [];
  if (!link) throw new Error(`No link in: ${text}`);
  return link;
}

/** Opens a set-password link in another tab, and saves `password` there. */
export async function setPassword(page: Page, link: string, password: string): Promise<void> {
  const tab = await page.context().newPage();
  await tab.goto(link);
  await tab.getByLabel('New password').fill(password);
  await tab.getByLabel('Type it again').fill(password);
  await tab.getByRole('button', { name: 'Save password' }).click();
  await expect(tab.getByRole('heading', { name: 'Password saved' })).toBeVisible();
  await tab.close();
}

/** Picks a CSV file with this content, from the Import screen. */
export function chooseCsv(
  page: Page,
  content: string | Buffer,
  name = 'import.csv',
): Promise<void> {
  return chooseFile(page, { name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

export async function chooseFile(
  page: Page,
  file: { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose file' }).click();
  await (await chooser).setFiles(file);
}

/** Clicks `control`, and returns the text that it hands to the share sheet. */
export async function readSharedText(control: Locator): Promise<string> {
  const download = control.page().waitForEvent('download');
  await control.click();
  return readFile(await (await download).path(), 'utf8');
}
