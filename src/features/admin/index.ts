import { InvitationSheet } from './screens/InvitationSheet';
import { OutletActionsSheet } from './screens/OutletActionsSheet';
import { OutletsScreen } from './screens/OutletsScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { StaffActionsSheet } from './screens/StaffActionsSheet';
import { StaffFormScreen } from './screens/StaffFormScreen';
import { StaffScreen } from './screens/StaffScreen';

export { AdminScreen } from './screens/AdminScreen';

export const adminScreens = {
  Outlets: OutletsScreen,
  Staff: StaffScreen,
  StaffForm: StaffFormScreen,
  Settings: SettingsScreen,
};
export const adminSheets = {
  OutletActions: OutletActionsSheet,
  StaffActions: StaffActionsSheet,
  Invitation: InvitationSheet,
};
