import { ExportSheet } from './screens/ExportSheet';
import { ImportScreen } from './screens/ImportScreen';

export const importsScreens = { Import: ImportScreen };
export const importsSheets = { Export: ExportSheet };
