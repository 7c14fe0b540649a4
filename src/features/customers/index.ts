export { CustomersScreen } from './screens/CustomersScreen';

export const customersScreens = {};
export const customersSheets = {};

export const customerResponseHandlers = {
  registerCustomer() {},
  logVisit() {},
  createPointsEntry() {},
};
