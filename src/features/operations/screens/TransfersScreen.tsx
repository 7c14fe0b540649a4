import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, QueryFallback } from '../../../components/feedback';
import {
  Badge,
  CardList,
  ChipBar,
  DetailScreen,
  FloatingButton,
  IconTile,
  Row,
} from '../../../components/shared';
import { useToday } from '../../../hooks/useToday';
import type { Transfer, TransferStatus } from '../../../services/api';
import { spacing } from '../../../theme';
import { toLocalDate } from '../../../utils/calendar';
import { formatRelativeDate, formatTime } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import { useActiveOutlets, useOutletNames } from '../../outlets';
import { cacheTransfer, useTransfers } from '../hooks/useTransfers';
import { getOutletRoute } from '../utils/outletTasks';
import { describeRoute, describeStatus } from '../utils/transfers';

const STATUSES = ['sent', 'received', 'cancelled'] as const;

/** `outletId` may be `all`. */
export function TransfersScreen({ route }: StaticScreenProps<{ outletId: string }>) {
  const { outletId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const getOutletName = useOutletNames();
  const canSend = useActiveOutlets().length > 1;
  const [status, setStatus] = useState<TransferStatus | 'all'>('all');
  const query = useTransfers(outletId, status === 'all' ? undefined : status);

  function renderTransfer(transfer: Transfer) {
    const { label, icon, tone } = describeStatus(transfer, outletId);
    return (
      <Row
        title={describeRoute(transfer, outletId)}
        subtitle={joinDetails(
          t('operations.itemCount', { count: transfer.lines.length }),
          formatTime(transfer.createdAt),
        )}
        leading={<IconTile content={{ icon }} tone={tone} shape="circle" size={40} />}
        trailing={<Badge label={label} tone={tone} />}
        onPress={() => {
          cacheTransfer(transfer);
          navigation.navigate('TransferDetail', { transferId: transfer.id });
        }}
      />
    );
  }

  return (
    <DetailScreen
      title={t('operations.transfers.title')}
      subtitle={getOutletName(outletId) || t('outlets.all')}
    >
      <View style={styles.filters}>
        <ChipBar
          label={t('operations.transfers.filter')}
          options={[
            { value: 'all', label: t('operations.transfers.all') },
            ...STATUSES.map((value) => ({
              value,
              label: t(`operations.transfers.status.${value}`),
            })),
          ]}
          value={status}
          onChange={setStatus}
        />
      </View>
      <CardList
        items={query.data ?? []}
        getKey={(transfer) => transfer.id}
        getSectionTitle={({ createdAt }) => formatRelativeDate(toLocalDate(createdAt), today)}
        renderItem={renderTransfer}
        onRefresh={query.refetch}
        paging={query}
        empty={
          query.data ? (
            <EmptyState
              icon="swap-horizontal"
              tone="purple"
              title={t('operations.transfers.empty.title')}
              hint={t(`operations.transfers.empty.${canSend ? 'hint' : 'oneOutletHint'}`)}
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
      />
      {canSend && (
        <FloatingButton
          isAboveInset
          label={t('operations.transfer.title')}
          onPress={() =>
            navigation.dispatch(StackActions.push(...getOutletRoute('transfer', outletId)))
          }
        />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ filters: { paddingTop: spacing.xs } });
