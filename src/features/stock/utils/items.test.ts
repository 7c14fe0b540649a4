import { buildItem } from '../../../testing/stockRecords';
import { pickChangedFields } from './itemForm';
import { isLowStock, normalizeBarcode, upsertByName } from './items';
import { flattenProducts, mergeItemIntoProducts } from './products';

test.each([
  [{ quantity: 6 }, false],
  [{ quantity: 5 }, true],
  [{ quantity: 0, archived: true }, false],
])('with a threshold of 5, %j is low: %s', (fields, expected) => {
  expect(isLowStock(buildItem(fields))).toBe(expected);
});

test('a UPC-A code takes its EAN-13 form', () => {
  expect(normalizeBarcode('0 36000 29145 2')).toBe('0036000291452');
});

test('a renamed row moves to its sorted index', () => {
  const rows = [
    { id: '1', name: 'Anchor' },
    { id: '2', name: 'Skol' },
  ];

  expect(upsertByName(rows, { id: '1', name: 'tiger' }).map(({ id }) => id)).toEqual(['2', '1']);
});

test("an archived item leaves its product's total", () => {
  const items = [buildItem(), buildItem({ id: 'item-cheras', quantity: 7 })];
  const products = items.reduce(mergeItemIntoProducts, []);

  const mergedProducts = mergeItemIntoProducts(products, buildItem({ archived: true }));

  expect(flattenProducts(mergedProducts)).toMatchObject([{ id: 'item-cheras', quantity: 7 }]);
});

test('an edit holds only the changed fields', () => {
  const original = buildItem({ barcode: '123' });

  expect(pickChangedFields(original, { name: 'Tiger Beer', barcode: null })).toEqual({
    barcode: null,
  });
});
