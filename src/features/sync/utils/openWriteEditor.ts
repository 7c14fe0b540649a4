import type { NavigationProp } from '@react-navigation/native';

import type { QueuedWrite } from '../../../services/offline';
import { isCustomerWrite, openCustomerWriteEditor } from '../../customers';
import { openStockWriteEditor } from '../../stock';

export function openWriteEditor(
  navigation: Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>,
  write: QueuedWrite,
): void {
  if (isCustomerWrite(write)) openCustomerWriteEditor(navigation, write);
  else openStockWriteEditor(navigation, write);
}
