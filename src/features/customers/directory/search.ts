import { extractDigits, normalizePhone } from '../../../utils/phone';
import type { CustomerSummary } from './directory';

export function isPhoneQuery(query: string): boolean {
  return extractDigits(query) !== '' && !/\p{L}/u.test(query);
}

/** The first `limit` matches, by the rules of the server's search. */
export function searchCustomers<Row extends CustomerSummary>(
  customers: readonly Row[],
  query: string,
  limit: number,
): Row[] {
  const isMatch = isPhoneQuery(query) ? buildPhoneMatcher(query) : buildNameMatcher(query);
  const matches: Row[] = [];
  for (const customer of customers) {
    if (matches.length === limit) break;
    if (isMatch(customer)) matches.push(customer);
  }
  return matches;
}

function buildPhoneMatcher(query: string): (customer: CustomerSummary) => boolean {
  // Malaysia's country code ends in 0, so a national number is a substring of its E.164 form.
  const digits = extractDigits(query);
  const wholeNumber = normalizePhone(query);
  return ({ phone }) => phone.includes(digits) || phone === wholeNumber;
}

function buildNameMatcher(query: string): (customer: CustomerSummary) => boolean {
  // A lone "+" is the start of a phone number, and matches every customer.
  const words = query.trim().replace(/^\+/, '').toLowerCase().split(/\s+/);
  return ({ name }) => {
    const lowerCaseName = name?.toLowerCase() ?? '';
    return words.every((word) => lowerCaseName.includes(word));
  };
}
