import { parseWholeNumber } from '../../../utils/numbers';

export interface PackEntry {
  packs: string;
  looseUnits: string;
}

export function convertUnitsToPacks(unitCount: number, packSize: number): PackEntry {
  const packs = String(Math.floor(unitCount / packSize));
  return { packs, looseUnits: String(unitCount % packSize) };
}

/** Returns the text of a quantity in units. Blank stays blank, and invalid text stays invalid. */
export function convertPacksToUnits({ packs, looseUnits }: PackEntry, packSize: number): string {
  if (packs.trim() === '' && looseUnits.trim() === '') return '';
  const packCount = parseWholeNumber(packs.trim() || '0');
  const looseUnitCount = parseWholeNumber(looseUnits.trim() || '0');
  if (packCount === null) return packs;
  if (looseUnitCount === null) return looseUnits;
  return String(packCount * packSize + looseUnitCount);
}
