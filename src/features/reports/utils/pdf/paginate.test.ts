import { i18n } from '../../../../i18n';
import { LANGUAGES } from '../../../../i18n/languages';
import { buildStockReport, buildVisitReport } from '../../../../testing/reports';
import { listHeadings, listTables } from '../tables';
import { CELL_PADDING_X, HEADING_FONT_SIZE } from './dimensions';
import { listColumnWidths } from './paginate';
import { wrapText } from './wrapText';

afterEach(() => i18n.changeLanguage('en'));

test.each(LANGUAGES)('no column heading in %s exceeds the two reserved lines', async (language) => {
  await i18n.changeLanguage(language);
  const tables = [buildStockReport(), buildVisitReport()].flatMap(listTables);

  const overflowingHeadings = tables.flatMap((table) => {
    const widths = listColumnWidths(table);
    return listHeadings(table).filter((heading, index) => {
      const widthEm = ((widths[index] ?? 0) - 2 * CELL_PADDING_X) / HEADING_FONT_SIZE;
      return wrapText(heading, widthEm).length > 2;
    });
  });

  expect(overflowingHeadings).toEqual([]);
});
