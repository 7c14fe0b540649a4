import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/shared';
import { useOutletScope } from '../../outlets';
import { cacheTransfer, useTransfers } from '../hooks/useTransfers';

/** Shown on the Stock tab while stock is on its way to the outlet. */
export function IncomingTransferBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outlet, queryValue } = useOutletScope();
  const { data: transfers = [] } = useTransfers(queryValue, 'sent');
  const incoming = transfers.filter(({ toOutletId }) => !outlet || toOutletId === outlet.id);
  const onlyTransfer = outlet && incoming.length === 1 ? incoming[0] : undefined;
  if (incoming.length === 0) return null;

  function openTransfers(): void {
    if (!onlyTransfer) return navigation.navigate('Transfers', { outletId: queryValue });
    cacheTransfer(onlyTransfer);
    navigation.navigate('TransferDetail', { transferId: onlyTransfer.id });
  }

  const message = onlyTransfer
    ? t('operations.transfers.incomingFrom', { name: onlyTransfer.fromOutletName })
    : t('operations.transfers.incomingCount', { count: incoming.length });
  return <Banner tone="primary" icon="truck" message={message} onPress={openTransfers} />;
}
