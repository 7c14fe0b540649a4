/** The rules for typed spend and points. */
import { string, type StringSchema } from 'yup';

import { askConfirmation } from '../../../components/feedback';
import { i18n } from '../../../i18n';
import { formatMoney, parseHundredths, type DecimalProblem } from '../../../utils/money';
import { parseWholeNumber } from '../../../utils/numbers';
import { buildWholeNumberRule } from '../../../utils/validation';

const MIN_SPEND_SEN = 1;
const MAX_SPEND_SEN = 9_999_999;
const MAX_USUAL_SPEND_SEN = 100_000;
const MAX_POINTS_PER_REQUEST = 10_000_000;

export const pointsRule = buildWholeNumberRule({ min: 1, max: MAX_POINTS_PER_REQUEST });

export const spendRule: StringSchema = string().test((text = '', { createError }) => {
  const problem = findSpendProblem(text);
  if (problem === null) return true;
  const limits = { min: formatMoney(MIN_SPEND_SEN), max: formatMoney(MAX_SPEND_SEN) };
  return createError({ message: i18n.t(`customers.problems.amount.${problem}`, limits) });
});

/** The typed spend in sen, or 0 while it is not valid. */
export function readSpendSen(text: string): number {
  const result = parseHundredths(text);
  return 'hundredths' in result && result.hundredths <= MAX_SPEND_SEN ? result.hundredths : 0;
}

/** The typed points, or 0 while they are not valid. */
export function readPoints(text: string): number {
  const points = parseWholeNumber(text) ?? 0;
  return points <= MAX_POINTS_PER_REQUEST ? points : 0;
}

/** Resolves to true at once for a usual amount, and otherwise to the user's answer. */
export async function confirmSpend(spendSen: number): Promise<boolean> {
  if (spendSen <= MAX_USUAL_SPEND_SEN) return true;
  return askConfirmation({
    title: i18n.t('customers.visit.confirmTitle', { amount: formatMoney(spendSen) }),
    message: i18n.t('customers.visit.confirmMessage'),
    confirmLabel: i18n.t('customers.visit.confirm'),
  });
}

function findSpendProblem(text: string): DecimalProblem | 'outOfRange' | null {
  const result = parseHundredths(text);
  if ('problem' in result) return result.problem;
  return readSpendSen(text) < MIN_SPEND_SEN ? 'outOfRange' : null;
}
