import { ExportPdfSheet } from './screens/ExportPdfSheet';
import { ReportItemsScreen } from './screens/ReportItemsScreen';

export { ReportsScreen } from './screens/ReportsScreen';

export const reportsScreens = { ReportItems: ReportItemsScreen };
export const reportsSheets = { ExportPdf: ExportPdfSheet };
