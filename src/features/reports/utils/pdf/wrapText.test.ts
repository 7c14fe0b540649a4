import { wrapText } from './wrapText';

test.each([
  ['between words', 'Tiger Beer 320ml', 6, ['Tiger Beer', '320ml']],
  ['between Chinese characters', '青岛啤酒经典', 4, ['青岛啤酒', '经典']],
  ['inside a word that is too wide', 'WWWWW', 3, ['WWW', 'WW']],
  ['between emoji', '🍺🍺🍺', 3, ['🍺🍺', '🍺']],
])('text breaks %s', (_, text, maxWidthEm, expected) => {
  expect(wrapText(text, maxWidthEm)).toEqual(expected);
});

test('a line break in the text becomes a space', () => {
  expect(wrapText('Kopi\nTeh', 20)).toEqual(['Kopi Teh']);
});

test('empty text is one line', () => {
  expect(wrapText('', 20)).toEqual(['']);
});
