import { searchItems } from './searchItems';

const ROWS = [
  { name: 'Tiger Beer 320ml', category: 'beer', barcode: '0036000291452' },
  { name: 'Nescafé Latte', category: 'drinks', barcode: '9553201000000' },
  { name: "Jack Daniel's", category: 'liquor', barcode: null },
];

test.each([
  ['BEER  tiger ', 'Tiger Beer 320ml'],
  ['nescafe', 'Nescafé Latte'],
  ['daniel\u2019s', "Jack Daniel's"],
  ['３２０', 'Tiger Beer 320ml'],
  ['320', 'Tiger Beer 320ml'],
  ['036000291452', 'Tiger Beer 320ml'],
])('%j finds only %s', (query, expectedName) => {
  expect(searchItems(ROWS, query).map((row) => row.name)).toEqual([expectedName]);
});

test('every word must match', () => {
  expect(searchItems(ROWS, 'tiger latte')).toEqual([]);
});

test('a category filters without a query', () => {
  expect(searchItems(ROWS, '', 'drinks')).toMatchObject([{ name: 'Nescafé Latte' }]);
});
