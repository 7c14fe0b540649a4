import { CustomerDetailScreen } from './screens/CustomerDetailScreen';

export { CustomersScreen } from './screens/CustomersScreen';
export {
  describeCustomerWrite,
  isCustomerWrite,
  openCustomerWriteEditor,
} from './utils/customerWrites';
export { getCustomerDisplayName } from './utils/displayName';

export const customersScreens = { CustomerDetail: CustomerDetailScreen };
export const customersSheets = {};

export const customerResponseHandlers = {
  registerCustomer() {},
  logVisit() {},
  createPointsEntry() {},
};
