import { useTranslation } from 'react-i18next';

import { IconTile, Row, RowGroup } from '../../../components/shared';
import { useToday } from '../../../hooks/useToday';
import type { Transfer } from '../../../services/api';
import { toLocalDate } from '../../../utils/calendar';
import { formatRelativeDate, formatTime } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import { describeStatus } from '../utils/transfers';

/** Who sent the transfer, and who received or cancelled it. */
export function TransferTimeline({ transfer }: { transfer: Transfer }) {
  const { status, fromOutletName, toOutletName, closedAt, closedByName } = transfer;
  const { t } = useTranslation();
  const today = useToday();
  const { label, icon, tone } = describeStatus(transfer);
  const describeStep = (outletName: string, instant: string) =>
    joinDetails(outletName, formatRelativeDate(toLocalDate(instant), today), formatTime(instant));
  const statusTile = <IconTile content={{ icon }} tone={tone} shape="circle" />;

  return (
    <RowGroup>
      <Row
        title={t('operations.transfers.sentBy', { name: transfer.sentByName })}
        subtitle={describeStep(fromOutletName, transfer.createdAt)}
        leading={<IconTile content={{ icon: 'storefront' }} shape="circle" />}
      />
      {status === 'sent' || !closedAt || !closedByName ? (
        <Row
          title={label}
          subtitle={t('operations.transfers.waitingFor', { name: toOutletName })}
          leading={statusTile}
        />
      ) : (
        <Row
          title={t(`operations.transfers.${status}By`, { name: closedByName })}
          subtitle={describeStep(status === 'received' ? toOutletName : fromOutletName, closedAt)}
          leading={statusTile}
        />
      )}
    </RowGroup>
  );
}
