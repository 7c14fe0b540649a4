export { StockScreen } from './screens/StockScreen';

export const stockScreens = {};
export const stockSheets = {};

export const stockResponseHandlers = { createItem() {}, createMovement() {} };

export function useLowStockCount(): number {
  return 0;
}
