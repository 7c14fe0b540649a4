import { string } from 'yup';

import { i18n } from '../../../i18n';
import { parseHundredths } from '../../../utils/money';

const MIN_RATE_HUNDREDTHS = 1;
const MAX_RATE_HUNDREDTHS = 10_000;

/** Returns the points per ringgit, or null unless `text` is 0.01 to 100 with at most two decimals. */
export function parsePointsRate(text: string): number | null {
  const result = parseHundredths(text);
  if ('problem' in result) return null;
  const { hundredths } = result;
  const isInRange = hundredths >= MIN_RATE_HUNDREDTHS && hundredths <= MAX_RATE_HUNDREDTHS;
  return isInRange ? hundredths / 100 : null;
}

export const pointsRateRule = string().test({
  message: () => i18n.t('admin.settings.rateInvalid'),
  test: (text = '') => parsePointsRate(text) !== null,
});
