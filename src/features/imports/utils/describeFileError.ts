import { i18n } from '../../../i18n';
import { hasErrorCode, type ImportErrorDetails } from '../../../services/api';
import type { ImportKind } from './types';

export function isEncodingError(error: unknown): boolean {
  if (!hasErrorCode(error, 'validation_error')) return false;
  const details: ImportErrorDetails = error.details;
  return details.reason === 'unknown_encoding';
}

/** Returns why the file as a whole was refused, or null when `error` has another cause. */
export function describeFileError(error: unknown, kind: ImportKind): string | null {
  if (!hasErrorCode(error, 'validation_error', 'payload_too_large')) return null;
  const details: ImportErrorDetails = error.details;
  const reason = details.reason ?? (error.code === 'payload_too_large' ? 'file_too_large' : null);
  if (reason === null) return null;
  if (reason === 'no_heading_row') return i18n.t(`imports.${kind}.noHeadingRow`);
  const { limit = 0, rowNumber = 0, heading = '' } = details;
  return i18n.t(`imports.fileErrors.${reason}`, { limit, rowNumber, heading });
}
