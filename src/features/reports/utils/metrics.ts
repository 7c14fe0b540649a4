import { i18n } from '../../../i18n';
import type { Report } from '../../../services/api';
import { joinDate, splitDate } from '../../../utils/calendar';
import { formatDate, formatDayMonth, formatTime, getMonthName } from '../../../utils/dateFormat';
import { formatMoney } from '../../../utils/money';
import { formatInteger } from '../../../utils/numbers';
import { formatPeriod } from '../../../utils/period';
import { calculatePercent } from './figures';

export type MetricName = 'outQuantity' | 'inQuantity' | 'spendSen' | 'visitCount';

export interface Bar {
  label: string;
  /** Set on the few bars that the axis names. */
  tick: string | null;
  value: number;
  formattedValue: string;
}

export interface Change {
  direction: 'up' | 'down' | 'level';
  text: string;
}

/** One figure of a report: its total, its bars and its change against the previous period. */
export interface Metric {
  name: MetricName;
  label: string;
  formattedTotal: string;
  bars: Bar[];
  /** Null when the previous period's figure is zero. */
  change: Change | null;
}

interface DateRange {
  startDate: string;
  endDate: string;
}

type MetricSource<Name extends MetricName> = Pick<Report, 'period' | 'startDate'> & {
  totals: Record<Name, number>;
  series: (Record<Name, number> & { bucket: number })[];
  comparison: {
    isUnfinished: boolean;
    current: Record<Name, number>;
    previous: Record<Name, number> & DateRange;
  } | null;
};

/** Returns the report's two metrics. The first is the default: one with bars, if there is any. */
export function listMetrics(report: Report): [Metric, Metric] {
  const [main, other] =
    report.type === 'stock'
      ? [buildMetric(report, 'outQuantity'), buildMetric(report, 'inQuantity')]
      : [buildMetric(report, 'spendSen'), buildMetric(report, 'visitCount')];
  return findPeak(main.bars) === 0 && findPeak(other.bars) > 0 ? [other, main] : [main, other];
}

export function findPeak(bars: Bar[]): number {
  return Math.max(0, ...bars.map((bar) => bar.value));
}

/** Names an hour of a day, a day of a month or a month of a year. */
export function describeBucket(
  { period, startDate }: Pick<Report, 'period' | 'startDate'>,
  bucket: number,
): Pick<Bar, 'label' | 'tick'> {
  const parts = splitDate(startDate);
  switch (period) {
    case 'day': {
      const label = formatTime(`${startDate}T${String(bucket).padStart(2, '0')}:00:00+08:00`);
      return { label, tick: bucket % 6 === 3 ? label : null };
    }
    case 'month':
      return {
        label: formatDayMonth({ ...parts, day: bucket }),
        tick: bucket % 7 === 1 ? String(bucket) : null,
      };
    case 'year':
      return {
        label: formatPeriod('month', joinDate({ ...parts, month: bucket })),
        tick: bucket % 2 === 1 ? getMonthName(bucket) : null,
      };
  }
}

/** `1 Dec – 10 Dec 2026`. Both dates are in one year. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) return formatDate(endDate);
  return i18n.t('reports.dateRange', {
    start: formatDayMonth(splitDate(startDate)),
    end: formatDayMonth(splitDate(endDate)),
    year: splitDate(endDate).year,
  });
}

function buildMetric<Name extends MetricName>(source: MetricSource<Name>, name: Name): Metric {
  const formatValue = name === 'spendSen' ? formatMoney : formatInteger;
  return {
    name,
    label: i18n.t(`reports.metrics.${name as MetricName}`),
    formattedTotal: formatValue(source.totals[name]),
    bars: source.series.map((point) => ({
      ...describeBucket(source, point.bucket),
      value: point[name],
      formattedValue: formatValue(point[name]),
    })),
    change: describeChange(source, name),
  };
}

function describeChange<Name extends MetricName>(
  { period, comparison }: MetricSource<Name>,
  name: Name,
): Change | null {
  if (!comparison || comparison.previous[name] === 0) return null;
  const { current, previous, isUnfinished } = comparison;
  const percent = calculatePercent(Math.abs(current[name] - previous[name]), previous[name]);
  const trend = current[name] > previous[name] ? 'up' : 'down';
  const direction = percent === 0 ? 'level' : trend;
  const text = i18n.t(`reports.change.${direction}`, {
    percent,
    previous: isUnfinished ? formatDateRange(previous) : formatPeriod(period, previous.startDate),
  });
  return { direction, text };
}
