import type { NavigationProp } from '@react-navigation/native';

import type { IconName } from '../../../components/shared';
import { i18n } from '../../../i18n';
import type { QueuedWrite } from '../../../services/offline';
import type { Tone } from '../../../theme';
import { formatMoney } from '../../../utils/money';
import { formatSignedInteger } from '../../../utils/numbers';

export type CustomerWrite = QueuedWrite<'registerCustomer' | 'logVisit' | 'createPointsEntry'>;

export function isCustomerWrite(write: QueuedWrite): write is CustomerWrite {
  return ['registerCustomer', 'logVisit', 'createPointsEntry'].includes(write.kind);
}

/** What the write does. The Sync screen adds whom it is for. */
export function describeCustomerWrite(write: CustomerWrite): {
  title: string;
  icon: IconName;
  tone: Tone;
} {
  if (write.kind === 'registerCustomer') {
    return { title: i18n.t('customers.writes.register'), icon: 'account-plus', tone: 'purple' };
  }
  if (write.kind === 'logVisit') {
    const title = i18n.t('customers.writes.visit', { amount: formatMoney(write.body.spendSen) });
    return { title, icon: 'cash-register', tone: 'success' };
  }
  const { type, points } = write.body;
  if (type === 'redeem') {
    const title = i18n.t('customers.writes.redeem', { count: points });
    return { title, icon: 'gift', tone: 'primary' };
  }
  const title = i18n.t('customers.writes.adjust', { points: formatSignedInteger(points) });
  return { title, icon: 'tune-variant', tone: 'warning' };
}

export function openCustomerWriteEditor(
  navigation: Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>,
  write: CustomerWrite,
): void {
  const params = { customerId: write.recordId, editedWriteId: write.id };
  if (write.kind === 'registerCustomer') {
    navigation.navigate('RegisterCustomer', { editedWriteId: write.id });
  } else if (write.kind === 'logVisit') {
    navigation.navigate('LogVisit', params);
  } else {
    navigation.navigate(write.body.type === 'redeem' ? 'RedeemPoints' : 'AdjustPoints', params);
  }
}
