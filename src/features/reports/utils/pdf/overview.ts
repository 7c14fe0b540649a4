import { i18n } from '../../../../i18n';
import type { Report } from '../../../../services/api';
import { toLocalDate } from '../../../../utils/calendar';
import { formatDate, formatTime } from '../../../../utils/dateFormat';
import { formatMoney } from '../../../../utils/money';
import { formatInteger } from '../../../../utils/numbers';
import { joinDetails } from '../../../../utils/text';
import { formatFigure, STOCK_FIGURES } from '../figures';
import { findPeak, formatDateRange, listMetrics } from '../metrics';
import type { ScopedReport } from '../scopedReport';
import { markup, type Markup } from './markup';

/** The top of the first page: title, key figures, chart and a note on how to read them. */
export function renderOverview(source: ScopedReport, exportedAt: number): Markup {
  const { report, outletName, fetchedAt } = source;
  const keyFigures = listKeyFigures(report).map(
    ([label, value]) => markup`<div>${label}<b>${value}</b></div>`,
  );
  return markup`
    <div class="overview">
      <header>
        <div class="spread">
          <h1>${i18n.t(`reports.pdf.titles.${report.type}`)}</h1>
          <p class="brand">${i18n.t('common.appName')}</p>
        </div>
        <div class="spread">
          <p class="scope"><b>${outletName}</b><br>${formatDateRange(report)}</p>
          <p>${describeTime('exported', exportedAt)}<br>${describeTime('fetched', fetchedAt)}</p>
        </div>
      </header>
      <div class="figures">${keyFigures}</div>
      ${renderChart(report)}
      <p class="note muted">${listNotes(report).join(' ')}</p>
    </div>`;
}

function describeTime(event: 'exported' | 'fetched', instant: number): string {
  return i18n.t(`reports.pdf.${event}`, {
    date: formatDate(toLocalDate(instant)),
    time: formatTime(instant),
  });
}

function listKeyFigures(report: Report): [label: string, value: string][] {
  if (report.type === 'stock') {
    return STOCK_FIGURES.map((name) => [
      i18n.t(`reports.stock.${name}`),
      formatFigure(name, report.totals[name]),
    ]);
  }
  const { totals, averageSpendSen } = report;
  return [
    [i18n.t('reports.columns.visitCount'), formatInteger(totals.visitCount)],
    [i18n.t('reports.columns.visitorCount'), formatInteger(totals.visitorCount)],
    [i18n.t('reports.columns.registrationCount'), formatInteger(totals.registrationCount)],
    [i18n.t('reports.visits.averageSpend'), formatMoney(averageSpendSen ?? 0)],
    [i18n.t('reports.metrics.spendSen'), formatMoney(totals.spendSen)],
  ];
}

function listNotes(report: Report): string[] {
  const note = i18n.t(`reports.${report.type}.note`);
  const hasSeveralOutlets = report.type === 'visits' && report.rows.length > 1;
  return hasSeveralOutlets ? [note, i18n.t('reports.visits.visitorsNote')] : [note];
}

function renderChart(report: Report): Markup {
  const [{ label, bars, change }] = listMetrics(report);
  const peak = findPeak(bars);
  const peakBar = bars.find((bar) => bar.value > 0 && bar.value === peak);
  const title = i18n.t(`reports.chart.label.${report.period}`, { metric: label });
  const peakText = peakBar
    ? i18n.t('reports.chart.peak', { label: peakBar.label, value: peakBar.formattedValue })
    : i18n.t('reports.chart.empty');
  const columns = bars.map(
    (bar) => markup`
      <div>
        <div class="bar ${bar === peakBar ? 'peak' : ''}" style="height: ${(bar.value / (peak || 1)) * 100}%"></div>
        <span class="tick muted">${bar.tick ?? ''}</span>
      </div>`,
  );
  return markup`
    <div class="spread"><b>${title}</b><span class="muted">${joinDetails(peakText, change?.text)}</span></div>
    <div class="chart">${columns}</div>`;
}
