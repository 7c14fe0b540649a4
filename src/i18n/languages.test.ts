import { selectPhoneLanguage } from './languages';

test.each([
  [['ms', 'en'], 'ms'],
  [['ta', 'zh', 'en'], 'zh'],
  [['ta', null], 'en'],
])('a phone that prefers %j gets %s', (languageCodes, expected) => {
  const locales = languageCodes.map((languageCode) => ({ languageCode }));

  expect(selectPhoneLanguage(locales)).toBe(expected);
});
