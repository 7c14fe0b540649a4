import { buildDirectoryCustomer } from '../../../testing/customerRecords';
import { searchCustomers } from './search';

const CUSTOMERS = [
  buildDirectoryCustomer({ id: 'siti', phone: '+60123456789', name: 'Siti Aminah' }),
  buildDirectoryCustomer({ id: 'chen', phone: '+60177770000', name: '陈美玲' }),
  buildDirectoryCustomer({ id: 'unnamed', phone: '+60177771111', name: null }),
];

function findIds(query: string, limit = 50) {
  return searchCustomers(CUSTOMERS, query, limit).map(({ id }) => id);
}

test.each([
  '0123',
  '6789',
  '012-345',
  '012-3456789',
  '60123456789',
  '+60 12-345 6789',
  '(012) 345 6789',
  '0060123456789',
  '+60 012-345 6789',
  '\u202a+60\u00a012\u2011345\u202c',
  '\uff10\uff11\uff12\uff13',
])('the digits of %j find the phone', (query) => {
  expect(findIds(query)).toEqual(['siti']);
});

test.each(['siti', 'MINA', 'aminah  si'])('the words of %j find the name', (query) => {
  expect(findIds(query)).toEqual(['siti']);
});

test('one Chinese character finds the name', () => {
  expect(findIds('美')).toEqual(['chen']);
});

test.each(['%', '.*', '\\', 'siti 6789'])('%j matches nobody', (query) => {
  expect(findIds(query)).toEqual([]);
});

test.each(['', '+'])('%j matches everybody', (query) => {
  expect(findIds(query)).toEqual(['siti', 'chen', 'unnamed']);
});

test('the search stops at the limit', () => {
  expect(findIds('01', 2)).toEqual(['siti', 'chen']);
});

test('a phone that ends in the digits precedes a more recent one that only contains them', () => {
  const customers = [
    buildDirectoryCustomer({ id: 'contains', phone: '+60126789000' }),
    buildDirectoryCustomer({ id: 'ends', phone: '+60123456789' }),
  ];

  const matches = searchCustomers(customers, '6789', 50);

  expect(matches.map(({ id }) => id)).toEqual(['ends', 'contains']);
});
