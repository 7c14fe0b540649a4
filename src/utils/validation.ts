/** Yup rules that several forms share. Messages are functions, so they follow the language. */
import { string, type StringSchema } from 'yup';

import { i18n } from '../i18n';
import { parseWholeNumber } from './numbers';

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;
export const MAX_ITEM_QUANTITY = 1_000_000;

export function buildOptionalTextRule(max: number): StringSchema {
  return string()
    .trim()
    .max(max, () => i18n.t('validation.tooLong', { max }));
}

export function buildRequiredTextRule(max: number): StringSchema<string> {
  return buildOptionalTextRule(max).required(() => i18n.t('validation.required'));
}

export function buildEmailRule(): StringSchema<string> {
  return buildRequiredTextRule(254).email(() => i18n.t('validation.email'));
}

/** A whole number typed as text. */
export function buildWholeNumberRule({
  min,
  max,
  isRequired = true,
}: {
  min: number;
  max: number;
  isRequired?: boolean;
}): StringSchema {
  return string().test((text = '', { createError }) => {
    if (text.trim() === '') {
      return !isRequired || createError({ message: i18n.t('validation.required') });
    }
    const value = parseWholeNumber(text);
    if (value === null) return createError({ message: i18n.t('validation.wholeNumber') });
    if (value < min) return createError({ message: i18n.t('validation.atLeast', { min }) });
    if (value > max) return createError({ message: i18n.t('validation.atMost', { max }) });
    return true;
  });
}
