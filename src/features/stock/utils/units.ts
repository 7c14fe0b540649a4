import { i18n } from '../../../i18n';

const KNOWN_UNITS = [
  'bag',
  'bottle',
  'box',
  'can',
  'carton',
  'cup',
  'pack',
  'pcs',
  'piece',
  'pouch',
  'tin',
  'unit',
] as const;

/** A unit is free text: a known one is translated and pluralised, any other stays as typed. */
export function formatUnit(unit: string, count: number): string {
  const knownUnit = KNOWN_UNITS.find((candidate) => candidate === unit.toLowerCase());
  return knownUnit ? i18n.t(`stock.units.${knownUnit}`, { count }) : unit;
}

/** `3 cans` */
export function formatQuantity(quantity: number, unit: string): string {
  return i18n.t('stock.quantityWithUnit', { quantity, unit: formatUnit(unit, quantity) }).trim();
}
