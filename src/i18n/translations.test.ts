import { en } from './en';
import { i18n } from './index';
import { ms } from './ms';
import { zh } from './zh';

/** Maps each key path, without a plural suffix, to the sorted placeholders of all its forms. */
function listPlaceholders(strings: object, prefix = ''): Record<string, string[]> {
  const placeholders: Record<string, string[]> = {};
  for (const [key, value] of Object.entries(strings)) {
    const path = prefix + key.replace(/_(one|other)$/, '');
    if (typeof value === 'string') {
      const found = value.match(/{{.*?}}/g) ?? [];
      placeholders[path] = [...new Set([...(placeholders[path] ?? []), ...found])].sort();
    } else {
      Object.assign(placeholders, listPlaceholders(value, `${path}.`));
    }
  }
  return placeholders;
}

describe.each([
  ['ms', ms],
  ['zh', zh],
])('%s', (_language, translation) => {
  test('has the keys and placeholders of the English', () => {
    expect(listPlaceholders(translation)).toEqual(listPlaceholders(en));
  });

  test.each(['shortMonths', 'longMonths'] as const)('%s names twelve months', (key) => {
    expect(translation.dates[key].split(',')).toHaveLength(12);
  });
});

describe.each([
  ['with Intl.PluralRules', Intl.PluralRules],
  ['without Intl.PluralRules, as on Hermes', undefined],
])('plurals %s', (_runtime, pluralRules) => {
  const originalPluralRules = Intl.PluralRules;

  beforeEach(() => {
    Object.assign(Intl, { PluralRules: pluralRules });
    i18n.services.pluralResolver.clearCache();
  });

  afterEach(() => {
    Object.assign(Intl, { PluralRules: originalPluralRules });
  });

  test.each([
    ['en', 0, 'No workers'],
    ['en', 1, '1 worker'],
    ['en', 1200, '1,200 workers'],
    ['ms', 0, 'Tiada pekerja'],
    ['ms', 1, '1 pekerja'],
    ['ms', 1200, '1,200 pekerja'],
    ['zh', 0, '没有店员'],
    ['zh', 1, '1 位店员'],
    ['zh', 1200, '1,200 位店员'],
  ])('%s at a count of %i reads "%s"', (lng, count, expected) => {
    expect(i18n.t('admin.outlets.workerCount', { lng, count })).toBe(expected);
  });
});
