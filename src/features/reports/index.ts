export { ReportsScreen } from './screens/ReportsScreen';

export const reportsScreens = {};
export const reportsSheets = {};
