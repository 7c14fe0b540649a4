import { readFile } from 'node:fs/promises';

import { expect, signIn, test } from './support';
import { clickButton, openStockAction } from './support/operations';

test('the reorder list is shared as text, in whole packs', async ({ page, arrange }) => {
  const outlet = await arrange.createOutlet('Bangsar');
  const item = await arrange.createItem(outlet, { openingQuantity: 92, packSize: 24 });
  await arrange.createMovement(item, { type: 'out', reason: 'sale', quantity: 84 });
  await arrange.createItem(outlet, { name: 'Milo 240ml' });
  await signIn(page, await arrange.createWorker(outlet));
  await openStockAction(page, 'Reorder list');
  await expect(page.getByText('2 days left')).toBeVisible();

  const download = page.waitForEvent('download');
  await clickButton(page, 'Share with supplier');

  const [title, ...lines] = (await readFile(await (await download).path(), 'utf8')).split('\n');
  expect(title).toMatch(/^Order for Bangsar, /);
  expect(lines).toEqual(['', '- Tiger Beer 320ml: 2 cartons of 24 (48 cans)']);
});
