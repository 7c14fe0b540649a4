import { splitDate, toLocalDate } from '../../src/utils/calendar';
import { expect, signIn, test } from '../support';
import { getPreviousMonthEnd, openTab, readPdfText } from '../support/reports';

test("acceptance check 10: Activity counts today's registrations and visits, and lists a birthday", async ({
  page,
  arrange,
}) => {
  const outlet = await arrange.createOutlet();
  const { day, month } = splitDate(toLocalDate(Date.now()));
  const aisyah = await arrange.registerCustomer(outlet, {
    name: 'Aisyah',
    birthday: { day, month },
  });
  const daniel = await arrange.registerCustomer(outlet, {
    name: 'Daniel',
    birthday: { day: 1, month: (month % 12) + 1 },
  });
  for (const customer of [aisyah, aisyah, daniel]) await arrange.logVisit(customer, outlet);
  await signIn(page, await arrange.createWorker(outlet));

  await openTab(page, 'Activity');

  await expect(page.getByLabel('Visitors: 2. 3 visits · RM137.70')).toBeVisible();
  await expect(page.getByLabel('New customers: 2.')).toBeVisible();
  await expect(page.getByLabel('Customers who earned: 2. 3 times · 135 points')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call Aisyah' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call Daniel' })).toBeHidden();
});

test('acceptance check 11: the monthly stock PDF has in and out totals per item', async ({
  page,
  arrange,
}) => {
  const outlet = await arrange.createOutlet();
  const beer = await arrange.createItem(outlet, { openingQuantity: 0 });
  const water = await arrange.createItem(outlet, {
    name: 'Spritzer 600ml',
    category: 'drinks',
    unit: 'bottle',
    openingQuantity: 0,
  });
  for (const [item, day, type, quantity] of [
    [beer, '03', 'in', 24],
    [beer, '08', 'out', 6],
    [water, '08', 'in', 12],
    [beer, '15', 'in', 12],
    [water, '20', 'out', 5],
    [beer, '27', 'out', 4],
  ] as const) {
    const occurredAt = `${getPreviousMonthEnd().slice(0, 7)}-${day}T12:00:00+08:00`;
    const reason = type === 'in' ? 'delivery' : 'sale';
    await arrange.createMovement(item, { type, reason, quantity, occurredAt });
  }
  await signIn(page, await arrange.createWorker(outlet));
  await openTab(page, 'Reports');
  await page.getByRole('button', { name: 'Previous month' }).click();

  const text = await readPdfText(page);

  expect(text).toContain('Item Category Unit Opening In Out Corrections Closing');
  expect(text).toContain('Spritzer 600ml Drinks bottle 0 12 5 0 7');
  expect(text).toContain('Tiger Beer 320ml Beer can 0 36 10 0 26');
  expect(text).toContain('Total 0 48 15 0 33');
});
