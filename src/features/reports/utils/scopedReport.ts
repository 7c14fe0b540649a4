import { i18n } from '../../../i18n';
import type { Report, ReportPeriod } from '../../../services/api';
import { formatPeriod } from '../../../utils/period';
import { joinDetails } from '../../../utils/text';

const ISO_DATE_LENGTHS: Record<ReportPeriod, number> = { day: 10, month: 7, year: 4 };

/** A report with the context that its exports state. */
export interface ScopedReport {
  report: Report;
  outletName: string;
  /** When the server gave the figures, in epoch milliseconds. Offline, this can be long ago. */
  fetchedAt: number;
}

export function isReportEmpty(report: Report): boolean {
  return report.type === 'stock'
    ? report.rows.length === 0
    : Object.values(report.totals).every((total) => total === 0);
}

/** `Stock movement report · Bangsar · Jan 2027` */
export function describeReport({ report, outletName }: ScopedReport): string {
  return joinDetails(
    i18n.t(`reports.pdf.titles.${report.type}`),
    outletName,
    formatPeriod(report.period, report.startDate),
  );
}

/** `stock-bangsar-2027-01.pdf` */
export function buildFileName(
  { report, outletName }: ScopedReport,
  extension: 'pdf' | 'csv',
): string {
  const outletWords = outletName.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const date = report.startDate.slice(0, ISO_DATE_LENGTHS[report.period]);
  return `${[report.type, ...outletWords, date].join('-')}.${extension}`;
}
