/** How the Sync screen shows and corrects the writes of this feature. */
import type { NavigationProp } from '@react-navigation/native';

import type { IconName } from '../../../components/shared';
import { i18n } from '../../../i18n';
import { resolveRecordId, type QueuedWrite } from '../../../services/offline';
import type { Tone } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { MOVEMENT_APPEARANCES } from './movements';

type StockWrite = QueuedWrite<'createItem' | 'createMovement'>;

export function describeStockWrite(write: StockWrite): {
  title: string;
  icon: IconName;
  tone: Tone;
} {
  if (write.kind === 'createItem') {
    const title = joinDetails(i18n.t('stock.writes.createItem'), write.recordLabel);
    return { title, icon: 'package-variant-closed-plus', tone: 'primary' };
  }
  const { type, quantity, countedQuantity } = write.body;
  const action = i18n.t(`stock.writes.${type}`, { quantity: countedQuantity ?? quantity ?? 0 });
  return { title: joinDetails(action, write.recordLabel), ...MOVEMENT_APPEARANCES[type] };
}

export function openStockWriteEditor(
  navigation: Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>,
  write: StockWrite,
): void {
  if (write.kind === 'createItem')
    return navigation.navigate('AddItem', { editedWriteId: write.id });
  navigation.navigate('StockMovement', {
    itemId: resolveRecordId(write.recordId),
    outletId: write.outletId,
    type: write.body.type,
    editedWriteId: write.id,
  });
}
