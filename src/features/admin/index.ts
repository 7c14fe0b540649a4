export { AdminScreen } from './screens/AdminScreen';

export const adminScreens = {};
export const adminSheets = {};
