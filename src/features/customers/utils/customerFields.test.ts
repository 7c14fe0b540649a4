import { buildDirectoryCustomer } from '../../../testing/customerRecords';
import {
  buildCustomerChanges,
  buildCustomerSchema,
  parseBirthday,
  readCustomerValues,
  toCustomerValues,
} from './customerFields';

const TODAY = '2027-03-04';
const VALUES = { phone: '012-3456789', name: '', day: '14', month: '3', year: '' };

test.each([
  ['29', '2', '', { day: 29, month: 2, year: null }],
  ['29', '2', '2004', { day: 29, month: 2, year: 2004 }],
  ['31', '12', '', { day: 31, month: 12, year: null }],
  ['04', '3', '2027', { day: 4, month: 3, year: 2027 }],
])('day %j, month %j and year %j are a birthday', (day, month, year, birthday) => {
  expect(parseBirthday({ day, month, year }, TODAY)).toEqual({ birthday });
});

test.each([
  ['29', '2', '2001', 'invalid_date'],
  ['31', '4', '', 'invalid_date'],
  ['0', '4', '', 'invalid_date'],
  ['5', '3', '2027', 'future_date'],
  ['5', '3', '99999999', 'future_date'],
  ['5', '3', '90', 'invalidYear'],
  ['5', '', '', 'missingBirthday'],
])('day %j, month %j and year %j give %s', (day, month, year, problem) => {
  expect(parseBirthday({ day, month, year }, TODAY)).toEqual({ problem });
});

test.each(['012-3456789', '+60 12-345 6789', '60123456789'])('%j is sent in E.164', (phone) => {
  expect(readCustomerValues({ ...VALUES, phone }).phone).toBe('+60123456789');
});

test('a number that is one digit short is refused', async () => {
  const validation = buildCustomerSchema().validate({ ...VALUES, phone: '011-234 5678' });

  await expect(validation).rejects.toThrow('Enter a valid phone number, such as 012-345 6789');
});

test('an imported customer can be edited without a birthday', async () => {
  const schema = buildCustomerSchema({ isBirthdayRequired: false });

  expect(await schema.isValid({ ...VALUES, day: '', month: '' })).toBe(true);
});

test('an edit sends only the edited fields', () => {
  const customer = buildDirectoryCustomer();
  const values = { ...toCustomerValues(customer), name: ' ', marketingOptOut: false };

  expect(buildCustomerChanges(customer, values)).toEqual({ name: null });
});
