import { formatInteger } from './numbers';

export type DecimalProblem = 'invalid' | 'tooManyDecimals' | 'ambiguousComma';
export type DecimalResult = { hundredths: number } | { problem: DecimalProblem };

/**
 * Parses an amount as typed, such as `45.9`, `45,90` or `RM 1,234.50`, into integer hundredths
 * (sen, for money). An iOS decimal pad may offer only a comma.
 */
export function parseHundredths(text: string): DecimalResult {
  const amount = text
    .normalize('NFKC')
    .trim()
    .replace(/^rm\s*/i, '');
  if (/^\d{1,3},\d{3}$/.test(amount)) return { problem: 'ambiguousComma' };

  const match =
    /^([1-9]\d{0,2}(?:,\d{3})+)\.(\d*)$/.exec(amount) ?? /^(\d*)[.,]?(\d*)$/.exec(amount);
  const [, whole = '', fraction = ''] = match ?? [];
  if (whole === '' && fraction === '') return { problem: 'invalid' };
  if (fraction.length > 2) return { problem: 'tooManyDecimals' };
  return { hundredths: Number(whole.replaceAll(',', '') + fraction.padEnd(2, '0')) };
}

/** Formats non-negative sen as `1,234.50`. */
export function formatAmount(sen: number): string {
  return `${formatInteger(Math.floor(sen / 100))}.${String(sen % 100).padStart(2, '0')}`;
}

export function formatMoney(sen: number): string {
  return `RM${formatAmount(sen)}`;
}
