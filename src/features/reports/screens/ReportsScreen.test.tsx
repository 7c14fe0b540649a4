import { act, fireEvent, screen } from '@testing-library/react-native';

import type { ExportedFile } from '../../../services/device';
import { createFakeDevice } from '../../../testing/fakeDevice';
import { flushUpdates, press } from '../../../testing/interactions';
import { mockBackend } from '../../../testing/mockBackend';
import { WORKER } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';
import { buildStockReport, buildStockRow } from '../../../testing/reports';

const PDF_FILE: ExportedFile = {
  uri: 'file:///exports/stock-bangsar-2027-01.pdf',
  name: 'stock-bangsar-2027-01.pdf',
  mimeType: 'application/pdf',
};

async function openReports({ report = buildStockReport(), device = createFakeDevice() } = {}) {
  const server = mockBackend(WORKER);
  server.on('GET /reports', { body: report });
  await renderApp(WORKER, device);
  await press('Reports', 'tab');
  await flushUpdates();
  return { server, device };
}

async function openExportSheetWithSlowPrinter() {
  let resolvePdf = (_file: ExportedFile) => {};
  const createPdf = jest.fn(() => new Promise<ExportedFile>((resolve) => (resolvePdf = resolve)));
  await openReports({ device: createFakeDevice({ exports: { createPdf } }) });
  await press('Export PDF');
  return { createPdf, finishPdf: () => act(async () => resolvePdf(PDF_FILE)) };
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-10T04:00:00Z'));
});

test("a worker gets their outlet's stock report for this month", async () => {
  const { server } = await openReports();

  expect(server.getRequests('GET /reports')[0]?.query).toEqual({
    type: 'stock',
    period: 'month',
    date: '2027-01-01',
    outletId: 'outlet-bangsar',
  });
});

test('an empty period says so and offers no export', async () => {
  await openReports({ report: buildStockReport([]) });

  expect(await screen.findByText('No stock in this period')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export PDF' })).toBeNull();
});

test('a screen reader steps from the highest bar to the next', async () => {
  await openReports();
  const chart = await screen.findByRole('slider', { name: 'Units out by day' });

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(chart).toHaveAccessibilityValue({ text: '6 Jan: 0' });
});

test('See all finds an item that the preview leaves out', async () => {
  const rows = ['A', 'B', 'C', 'D', 'E', 'Kopi'].map((name) => buildStockRow({ name }));
  await openReports({ report: buildStockReport(rows) });

  await press('See all 6');
  fireEvent.changeText(screen.getByPlaceholderText('Search items'), 'kop');
  await flushUpdates();

  expect(screen.getAllByLabelText(/, Opening /).map((row) => row.props['aria-label'])).toEqual([
    'Kopi, Opening 100, In 24, Out 6, Corrections −20, Closing 98',
  ]);
});

test('Share opens the share sheet with the named PDF', async () => {
  const { device } = await openReports();

  await press('Export PDF');
  await press('Share');

  expect(device.exports.shareFile).toHaveBeenCalledWith(PDF_FILE);
});

test('E-mail attaches the PDF to a message that names the report', async () => {
  const { device } = await openReports();

  await press('Export PDF');
  await press('E-mail');

  expect(device.exports.emailFile).toHaveBeenCalledWith(PDF_FILE, {
    subject: 'Stock movement report · Bangsar · Jan 2027',
    body: 'The report is attached: Stock movement report · Bangsar · Jan 2027.',
  });
});

test('CSV opens the share sheet with the named file', async () => {
  const { device } = await openReports();

  await press('CSV');

  expect(device.exports.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'stock-bangsar-2027-01.csv' }),
  );
});

test('progress shows until the PDF is ready', async () => {
  const { finishPdf } = await openExportSheetWithSlowPrinter();

  await press('E-mail');
  expect(screen.getByText('Creating the PDF…')).toBeOnTheScreen();
  await finishPdf();

  expect(screen.queryByText('Creating the PDF…')).toBeNull();
});

test('a second tap creates no second PDF', async () => {
  const { createPdf, finishPdf } = await openExportSheetWithSlowPrinter();

  await press('Share');
  await press('Share');
  await finishPdf();

  expect(createPdf).toHaveBeenCalledTimes(1);
});

test.each([
  ['createPdf', 'Share'],
  ['shareFile', 'Share'],
  ['emailFile', 'E-mail'],
])('a failure of %s is shown, and %s can be tapped again', async (method, buttonName) => {
  const exports = { [method]: jest.fn().mockRejectedValue(new Error('ENOSPC')) };
  await openReports({ device: createFakeDevice({ exports }) });

  await press('Export PDF');
  await press(buttonName);

  expect(await screen.findByText(/^The report could not be exported/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: buttonName })).not.toBeBusy();
});
