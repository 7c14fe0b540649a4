export { ActivityScreen } from './screens/ActivityScreen';

export const activityScreens = {};
export const activitySheets = {};
