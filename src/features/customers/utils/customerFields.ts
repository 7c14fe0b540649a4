/** The rules of the fields that registering and editing a customer share. */
import { object, string, type AnyObjectSchema } from 'yup';

import { getToday } from '../../../hooks/useToday';
import { i18n } from '../../../i18n';
import type { BirthdayInputRequest, PatchedCustomerUpdateRequest } from '../../../services/api';
import { joinDate, splitDate } from '../../../utils/calendar';
import { parseWholeNumber } from '../../../utils/numbers';
import { formatPhone, normalizePhone } from '../../../utils/phone';
import { buildOptionalTextRule, MAX_NAME_LENGTH } from '../../../utils/validation';
import type { CustomerSummary } from '../directory/directory';

const MIN_BIRTH_YEAR = 1900;
// Stands in for an absent year, so that 29 February is valid.
const LEAP_YEAR = 2000;

interface BirthdayValues {
  day: string;
  month: string;
  year: string;
}

export interface CustomerValues extends BirthdayValues {
  phone: string;
  name: string;
}

type BirthdayProblem = 'missingBirthday' | 'invalidYear' | 'invalid_date' | 'future_date';

export function parseBirthday(
  values: BirthdayValues,
  today: string,
): { birthday: BirthdayInputRequest } | { problem: BirthdayProblem } {
  if (values.day.trim() === '' || values.month === '') return { problem: 'missingBirthday' };
  const hasYear = values.year.trim() !== '';
  const year = hasYear ? parseWholeNumber(values.year) : LEAP_YEAR;
  if (year === null || year < MIN_BIRTH_YEAR) return { problem: 'invalidYear' };
  if (year > splitDate(today).year) return { problem: 'future_date' };

  const month = Number(values.month);
  const day = parseWholeNumber(values.day);
  const dayCount = splitDate(joinDate({ year, month: month + 1, day: 0 })).day;
  if (day === null || day < 1 || day > dayCount) return { problem: 'invalid_date' };
  if (joinDate({ year, month, day }) > today) return { problem: 'future_date' };
  return { birthday: { day, month, year: hasYear ? year : null } };
}

interface SchemaOptions {
  /** An imported customer may have no birthday, and can be edited without one. */
  isBirthdayRequired?: boolean;
  /** Always valid: the server's numbering data may be newer than the app's. */
  currentPhone?: string;
}

export function buildCustomerSchema({
  isBirthdayRequired = true,
  currentPhone,
}: SchemaOptions = {}): AnyObjectSchema {
  return object({
    phone: string().test({
      test: (text = '') =>
        normalizePhone(text) !== null ||
        (currentPhone !== undefined && text === formatPhone(currentPhone)),
      message: () => i18n.t('customers.problems.invalid_phone'),
    }),
    name: buildOptionalTextRule(MAX_NAME_LENGTH),
    // The birthday has one error, which this field carries.
    day: string().test((day = '', { parent, createError }) => {
      const { month = '', year = '' } = parent as Partial<BirthdayValues>;
      if (!isBirthdayRequired && day + month + year === '') return true;
      const result = parseBirthday({ day, month, year }, getToday());
      if ('birthday' in result) return true;
      return createError({ message: i18n.t(`customers.problems.${result.problem}`) });
    }),
  });
}

export function toCustomerValues(customer: {
  phone: string;
  name?: string | null;
  birthday?: BirthdayInputRequest | null;
}): CustomerValues {
  return {
    phone: formatPhone(customer.phone),
    name: customer.name ?? '',
    day: String(customer.birthday?.day ?? ''),
    month: String(customer.birthday?.month ?? ''),
    year: String(customer.birthday?.year ?? ''),
  };
}

/** `values` have passed the schema. The birthday is undefined if it was left blank. */
export function readCustomerValues(values: CustomerValues): {
  phone: string;
  name: string | null;
  birthday: BirthdayInputRequest | undefined;
} {
  const result = parseBirthday(values, getToday());
  return {
    phone: normalizePhone(values.phone) ?? values.phone,
    name: values.name.trim() || null,
    birthday: 'birthday' in result ? result.birthday : undefined,
  };
}

/** Only the fields that were edited, so that saving does not undo another person's edit. */
export function buildCustomerChanges(
  customer: CustomerSummary,
  values: CustomerValues & { marketingOptOut: boolean },
): PatchedCustomerUpdateRequest {
  const initialValues = toCustomerValues(customer);
  const isEdited = (field: keyof CustomerValues) => values[field] !== initialValues[field];
  const { phone, name, birthday } = readCustomerValues(values);
  const { marketingOptOut } = values;
  return {
    ...(isEdited('phone') && { phone }),
    ...(isEdited('name') && { name }),
    ...((isEdited('day') || isEdited('month') || isEdited('year')) && { birthday }),
    ...(marketingOptOut !== customer.marketingOptOut && { marketingOptOut }),
  };
}
