import { ADMIN, BANGSAR, CHERAS, WORKER } from '../../../testing/records';
import { buildReceipt, getAllowedSteps } from './transfers';

const TRANSFER = { status: 'sent', fromOutletId: BANGSAR.id, toOutletId: CHERAS.id };
const LINES = [
  { id: 'line-1', quantity: 6 },
  { id: 'line-2', quantity: 12 },
];

test.each([
  ['the sender can only cancel', WORKER, { canCancel: true, canReceive: false }],
  [
    'the receiver can only receive',
    { ...WORKER, outletId: CHERAS.id },
    { canCancel: false, canReceive: true },
  ],
  ['an admin can do both', ADMIN, { canCancel: true, canReceive: true }],
])('%s', (_name, profile, expected) => {
  expect(getAllowedSteps(TRANSFER, profile)).toEqual(expected);
});

test('a received transfer allows no step', () => {
  const steps = getAllowedSteps({ ...TRANSFER, status: 'received' }, ADMIN);

  expect(steps).toEqual({ canCancel: false, canReceive: false });
});

test('a receipt sums what is missing', () => {
  expect(buildReceipt(LINES, { 'line-1': '0', 'line-2': '10' })).toEqual({
    lines: [
      { id: 'line-1', receivedQuantity: 0 },
      { id: 'line-2', receivedQuantity: 10 },
    ],
    missingQuantity: 8,
  });
});

test.each(['', '7', '1.5', '-1'])('%j is not a received quantity of 6 sent', (text) => {
  expect(buildReceipt(LINES, { 'line-1': text, 'line-2': '12' })).toBeNull();
});
