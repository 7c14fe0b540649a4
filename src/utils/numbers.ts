const MINUS_SIGN = '\u2212';

export function formatInteger(value: number): string {
  const digits = String(Math.abs(value)).replace(/\B(?=(\d{3})+$)/g, ',');
  return value < 0 ? MINUS_SIGN + digits : digits;
}

export function formatSignedInteger(value: number): string {
  return value > 0 ? `+${formatInteger(value)}` : formatInteger(value);
}

/** Parses `1200` or `1,200`, in full-width digits too. Returns null for anything else. */
export function parseWholeNumber(text: string): number | null {
  const normalized = text.normalize('NFKC').trim();
  const isWholeNumber = /^(\d+|[1-9]\d{0,2}(,\d{3})+)$/.test(normalized);
  return isWholeNumber ? Number(normalized.replaceAll(',', '')) : null;
}
