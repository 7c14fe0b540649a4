import { ApiError, type ErrorDescription } from '../services/api/errors';
import { i18n } from './index';

export function describeErrorCode({ code, details }: ErrorDescription): string {
  return i18n.t(`errors.${code}`, { replace: details, defaultValue: i18n.t('errors.unknown') });
}

/** Returns the sentence that a user sees for anything that was thrown. */
export function describeError(error: unknown): string {
  return error instanceof ApiError ? describeErrorCode(error) : i18n.t('errors.unknown');
}
