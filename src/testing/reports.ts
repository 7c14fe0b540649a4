import type { Report, StockReportRow } from '../services/api';
import { BANGSAR } from './records';

const JANUARY = { period: 'month', startDate: '2027-01-01', endDate: '2027-01-31' } as const;
const DAYS = Array.from({ length: 31 }, (_, index) => index + 1);

export function buildStockRow(fields: Partial<StockReportRow> = {}): StockReportRow {
  return {
    productId: `product-${fields.name}`,
    name: 'Tiger Beer 320ml',
    category: 'beer',
    unit: 'can',
    openingQuantity: 100,
    inQuantity: 24,
    outQuantity: 6,
    correctionQuantity: -20,
    closingQuantity: 98,
    ...fields,
  };
}

/** January 2027 for `rows` of beer, with every movement on the 5th. */
export function buildStockReport(rows = [buildStockRow()]): Extract<Report, { type: 'stock' }> {
  const sumRows = (name: Extract<keyof StockReportRow, `${string}Quantity`>) =>
    rows.reduce((sum, row) => sum + row[name], 0);
  const totals = {
    openingQuantity: sumRows('openingQuantity'),
    inQuantity: sumRows('inQuantity'),
    outQuantity: sumRows('outQuantity'),
    correctionQuantity: sumRows('correctionQuantity'),
    closingQuantity: sumRows('closingQuantity'),
  };
  const noMovements = { inQuantity: 0, outQuantity: 0, correctionQuantity: 0 };
  return {
    ...JANUARY,
    type: 'stock',
    rows,
    totals,
    series: DAYS.map((bucket) => ({ bucket, ...(bucket === 5 ? totals : noMovements) })),
    comparison: null,
    categories: [{ category: 'beer', ...totals }],
    outReasons: [{ reason: 'sale', outQuantity: totals.outQuantity }],
    bestSellers: rows.slice(0, 10).map((row) => ({ ...row, soldQuantity: row.outQuantity })),
  };
}

/** January 2027 at one outlet, with two visits on the 5th. */
export function buildVisitReport(): Extract<Report, { type: 'visits' }> {
  const totals = {
    visitCount: 2,
    visitorCount: 1,
    registrationCount: 1,
    crossOutletVisitCount: 0,
    spendSen: 123450,
    pointsEarned: 1234,
    pointsRedeemed: 15,
  };
  const noVisits = { visitCount: 0, spendSen: 0 };
  return {
    ...JANUARY,
    type: 'visits',
    rows: [{ outletId: BANGSAR.id, name: BANGSAR.name, ...totals }],
    totals,
    series: DAYS.map((bucket) => ({ bucket, ...(bucket === 5 ? totals : noVisits) })),
    comparison: null,
    averageSpendSen: 61725,
  };
}
