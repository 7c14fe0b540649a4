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
  return isPhoneQuery(query)
    ? searchByPhone(customers, query, limit)
    : takeMatches(customers, buildNameMatcher(query), limit);
}

/** Staff ask for the last digits, so the phones that end in the query come first. */
function searchByPhone<Row extends CustomerSummary>(
  customers: readonly Row[],
  query: string,
  limit: number,
): Row[] {
  // Malaysia's country code ends in 0, so a national number is a substring of its E.164 form.
  const digits = extractDigits(query);
  const wholeNumber = normalizePhone(query);
  const isSuffixMatch = ({ phone }: Row) => phone.endsWith(digits) || phone === wholeNumber;
  const isInnerMatch = (customer: Row) =>
    customer.phone.includes(digits) && !isSuffixMatch(customer);
  const suffixMatches = takeMatches(customers, isSuffixMatch, limit);
  return [...suffixMatches, ...takeMatches(customers, isInnerMatch, limit - suffixMatches.length)];
}

function takeMatches<Row>(
  rows: readonly Row[],
  isMatch: (row: Row) => boolean,
  limit: number,
): Row[] {
  const matches: Row[] = [];
  for (const row of rows) {
    if (matches.length === limit) break;
    if (isMatch(row)) matches.push(row);
  }
  return matches;
}

function buildNameMatcher(query: string): (customer: CustomerSummary) => boolean {
  // A lone "+" is the start of a phone number, and matches every customer.
  const words = query.trim().replace(/^\+/, '').toLowerCase().split(/\s+/);
  return ({ name }) => {
    const lowerCaseName = name?.toLowerCase() ?? '';
    return words.every((word) => lowerCaseName.includes(word));
  };
}
