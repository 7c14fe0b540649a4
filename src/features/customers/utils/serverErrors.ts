import { FieldError } from '../../../components/forms';
import { i18n } from '../../../i18n';
import { describeError } from '../../../i18n/describeError';
import { hasErrorCode } from '../../../services/api';

const FIELD_PROBLEMS = [
  { requestField: 'phone', code: 'invalid_phone', formField: 'phone' },
  { requestField: 'birthday', code: 'invalid_date', formField: 'day' },
  { requestField: 'birthday', code: 'future_date', formField: 'day' },
] as const;

/** Rethrows `error`, as a `FieldError` if it concerns one field of a customer form. */
export function throwAsFieldError(error: unknown): never {
  if (hasErrorCode(error, 'insufficient_points'))
    throw new FieldError('points', describeError(error));
  if (hasErrorCode(error, 'phone_exists')) throw new FieldError('phone', describeError(error));

  const details = hasErrorCode(error, 'validation_error') ? error.details : {};
  const problem = FIELD_PROBLEMS.find(({ requestField, code }) => {
    const fieldErrors = details[requestField];
    return Array.isArray(fieldErrors) && fieldErrors.some((entry) => entry.code === code);
  });
  if (!problem) throw error;
  throw new FieldError(problem.formField, i18n.t(`customers.problems.${problem.code}`));
}
