import type { Locator, Page } from '@playwright/test';

const PHOTO_PATH = 'assets/icon.png';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** A row's accessible name is all of its text, which starts with `title`. */
export function getItemRow(page: Page, title = 'Tiger Beer 320ml'): Locator {
  return page.getByRole('button', { name: title });
}

/** The quantity on Item detail, such as `4 cans`. */
export function getItemQuantity(page: Page, text: string): Locator {
  return page.getByRole('group', { name: text, exact: true });
}

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** From Item detail, fills and submits Stock In, Stock Out or Count stock. */
export async function submitMovement(
  page: Page,
  action: 'Stock In' | 'Stock Out' | 'Count stock',
  quantity: number,
): Promise<void> {
  await getButton(page, action).click();
  await getField(page, action === 'Count stock' ? 'Counted quantity' : 'Quantity').fill(
    String(quantity),
  );
  await getButton(page, /^(Add|Take out|Set stock to) \d/).click();
}

/** From the Stock tab, opens Add item and fills the fields that identify a product. */
export async function fillNewItem(page: Page, name: string): Promise<void> {
  await getButton(page, 'Add item').click();
  await getField(page, 'Name').fill(name);
  await page.getByRole('combobox', { name: 'Category' }).selectOption('Beer');
  await getField(page, 'Unit').fill('can');
}

export async function choosePhoto(page: Page, origin: 'Camera' | 'Gallery'): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, origin).click();
  await (await chooser).setFiles(PHOTO_PATH);
}

export async function chooseMenuAction(page: Page, name: string): Promise<void> {
  await getButton(page, 'More actions').click();
  await page.getByRole('menuitem', { name }).click();
}

export async function showAllOutlets(page: Page): Promise<void> {
  await getButton(page, /Switch outlet/).click();
  await page.getByRole('radio', { name: 'All outlets' }).click();
}
