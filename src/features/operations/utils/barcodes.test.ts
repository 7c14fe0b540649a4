import { filterByBarcode, listProductsWithoutBarcode } from './barcodes';

const ITEMS = [{ barcode: '0036000291452' }, { barcode: '01234565' }, { barcode: null }];

test.each(['036000291452', '0036000291452', ' 0 36000 29145 2\n'])(
  '%j matches the stored EAN-13 form',
  (code) => {
    expect(filterByBarcode(ITEMS, code)).toEqual([{ barcode: '0036000291452' }]);
  },
);

test.each(['1234565', '36000291452', ''])('%j matches no item', (code) => {
  expect(filterByBarcode(ITEMS, code)).toEqual([]);
});

test('a product without a barcode is listed once for all outlets', () => {
  const items = [
    { productId: 'milo', outletId: 'bangsar', barcode: null },
    { productId: 'milo', outletId: 'cheras', barcode: null },
    { productId: 'tiger', outletId: 'cheras', barcode: '01234565' },
  ];

  expect(listProductsWithoutBarcode(items)).toMatchObject([{ productId: 'milo' }]);
});
