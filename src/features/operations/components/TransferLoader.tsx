import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback, SkeletonRows } from '../../../components/feedback';
import { DetailScreen, ScrollBody } from '../../../components/shared';
import type { Transfer } from '../../../services/api';
import { useTransfer } from '../hooks/useTransfers';

export type TransferParams = { transferId: string };

interface Props extends TransferParams {
  children: (transfer: Transfer, refresh: () => Promise<unknown>) => ReactElement;
}

/** Shows a skeleton or an error until the transfer is there. */
export function TransferLoader({ transferId, children }: Props) {
  const { t } = useTranslation();
  const query = useTransfer(transferId);
  if (query.data) return children(query.data, query.refetch);
  return (
    <DetailScreen title={t('operations.transfers.detailTitle')}>
      <ScrollBody>
        <QueryFallback query={query} skeleton={<SkeletonRows rowCount={4} />} />
      </ScrollBody>
    </DetailScreen>
  );
}
