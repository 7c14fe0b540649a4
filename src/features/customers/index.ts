import { AdjustPointsSheet } from './screens/AdjustPointsSheet';
import { CustomerDetailScreen } from './screens/CustomerDetailScreen';
import { EditCustomerScreen } from './screens/EditCustomerScreen';
import { LogVisitSheet } from './screens/LogVisitSheet';
import { RedeemPointsSheet } from './screens/RedeemPointsSheet';
import { RegisterCustomerScreen } from './screens/RegisterCustomerScreen';
import { ReverseEntrySheet } from './screens/ReverseEntrySheet';
import { VoidVisitSheet } from './screens/VoidVisitSheet';

export { customerResponseHandlers } from './hooks/customerCache';
export { useDirectorySync } from './hooks/useDirectorySync';
export { CustomersScreen } from './screens/CustomersScreen';
export {
  describeCustomerWrite,
  isCustomerWrite,
  openCustomerWriteEditor,
} from './utils/customerWrites';
export { getCustomerDisplayName } from './utils/displayName';

export const customersScreens = {
  CustomerDetail: CustomerDetailScreen,
  RegisterCustomer: RegisterCustomerScreen,
  EditCustomer: EditCustomerScreen,
};

export const customersSheets = {
  LogVisit: LogVisitSheet,
  RedeemPoints: RedeemPointsSheet,
  AdjustPoints: AdjustPointsSheet,
  VoidVisit: VoidVisitSheet,
  ReverseEntry: ReverseEntrySheet,
};
