import { FieldError } from '../../../components/forms';
import { i18n } from '../../../i18n';
import { ApiError, hasFieldProblem } from '../../../services/api';

/** In order of priority: the server reports every rule that a password breaks. */
const PASSWORD_RULES = [
  { fieldName: 'currentPassword', code: 'password_incorrect' },
  { fieldName: 'newPassword', code: 'password_too_short' },
  { fieldName: 'newPassword', code: 'password_entirely_numeric' },
  { fieldName: 'newPassword', code: 'password_too_similar' },
  { fieldName: 'newPassword', code: 'password_too_common' },
] as const;

/** Returns the first password rule that `error` reports as broken, or null for any other error. */
export function findPasswordError(error: unknown): FieldError | null {
  if (!(error instanceof ApiError)) return null;
  const rule = PASSWORD_RULES.find(({ fieldName, code }) =>
    hasFieldProblem(error, fieldName, code),
  );
  return rule ? new FieldError(rule.fieldName, i18n.t(`auth.passwordErrors.${rule.code}`)) : null;
}
