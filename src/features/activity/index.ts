import { BirthdaysScreen } from './screens/BirthdaysScreen';
import { DayVisitsScreen } from './screens/DayVisitsScreen';

export { ActivityScreen } from './screens/ActivityScreen';

export const activityScreens = { Birthdays: BirthdaysScreen, DayVisits: DayVisitsScreen };
