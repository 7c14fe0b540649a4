import { parseDigits, parsePhoneNumberFromString } from 'libphonenumber-js/max';

const DEFAULT_REGION = 'MY';

/** Returns the E.164 form of `text`, or null when it is not a valid number. */
export function normalizePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(text, DEFAULT_REGION);
  return phone?.isValid() ? phone.number : null;
}

/** Formats an E.164 number as `012-345 6789`, or with its country code when it is foreign. */
export function formatPhone(e164: string): string {
  const phone = parsePhoneNumberFromString(e164);
  if (!phone) return e164;
  return phone.country === DEFAULT_REGION ? phone.formatNational() : phone.formatInternational();
}

/** The digits of `text`, with full-width and Arabic ones converted to ASCII. */
export function extractDigits(text: string): string {
  return parseDigits(text);
}
