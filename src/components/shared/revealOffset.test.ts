import { calculateRevealOffset } from './revealOffset';

const FIELD = { top: 300, height: 80 };

test('a field that is in view needs no scrolling', () => {
  expect(calculateRevealOffset(FIELD, { top: 0, height: 500 })).toBeNull();
});

test('a field below the viewport is shown at its bottom edge', () => {
  expect(calculateRevealOffset(FIELD, { top: 0, height: 200 })).toBe(188);
});

test('a field above the viewport is shown at its top edge', () => {
  expect(calculateRevealOffset(FIELD, { top: 400, height: 200 })).toBe(292);
});

test('a field taller than the viewport is shown from its label', () => {
  expect(calculateRevealOffset(FIELD, { top: 0, height: 60 })).toBe(292);
});

test('a viewport that has no layout yet is not scrolled', () => {
  expect(calculateRevealOffset(FIELD, { top: 0, height: 0 })).toBeNull();
});
