import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, QueryFallback, SkeletonRows } from '../../../components/feedback';
import { Banner, CardList, SegmentedControl, Text } from '../../../components/shared';
import { useToday } from '../../../hooks/useToday';
import type { PointsEntry, Visit } from '../../../services/api';
import { queryClient } from '../../../services/offline';
import { useIsOnline } from '../../../stores/connectivity';
import { useIsAdmin } from '../../../stores/session';
import { spacing } from '../../../theme';
import { formatRelativeDate } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import { useOutletNames } from '../../outlets';
import { getCustomerKey, useLedger, useVisits } from '../hooks/customerQueries';
import { useCorrections } from '../hooks/useCorrections';
import type { CustomerView } from '../hooks/useCustomer';
import { groupVisits } from '../utils/history';
import { EntryRow, VisitRow } from './HistoryRows';
import { StatisticsCard } from './StatisticsCard';

type HistoryTab = 'visits' | 'ledger';
type HistoryRecord = Visit | PointsEntry;

/** The body of the customer's screen: their statistics above their visits or points ledger. */
export function CustomerHistory({ view, notice }: { view: CustomerView; notice?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isOnline = useIsOnline();
  const isAdmin = useIsAdmin();
  const getOutletName = useOutletNames();
  const { getVisitOpener, getEntryOpener } = useCorrections(today);
  const [tab, setTab] = useState<HistoryTab>('ledger');
  const { customerId, isOnServer, canFetch, pendingVisits, pendingEntries } = view;
  // Both are fetched, so that either is there if the connection drops.
  const visits = useVisits(customerId, canFetch);
  const ledger = useLedger(customerId, canFetch);

  const refetchCustomer = () =>
    queryClient.refetchQueries({ queryKey: getCustomerKey(customerId) });

  const isVisitsTab = tab === 'visits';
  const query = isVisitsTab ? visits : ledger;
  const isKnown = !isOnServer || query.data !== undefined;
  const pendingIds = new Set([...pendingVisits, ...pendingEntries].map(({ id }) => id));
  const records: HistoryRecord[] = isVisitsTab
    ? groupVisits([...pendingVisits, ...(visits.data?.pages.flatMap((page) => page.results) ?? [])])
    : [...pendingEntries, ...(ledger.data?.pages.flatMap((page) => page.results) ?? [])];

  function getOpener(record: HistoryRecord): (() => void) | undefined {
    if (pendingIds.has(record.id)) return undefined;
    return 'visitedAt' in record ? getVisitOpener(record) : getEntryOpener(record);
  }

  function renderRecord(record: HistoryRecord): ReactElement {
    const isPending = pendingIds.has(record.id);
    const openWrite = () => navigation.navigate('WaitingWrite', { writeId: record.id });
    const rowProps = { isPending, onPress: isPending ? openWrite : getOpener(record) };
    return 'visitedAt' in record ? (
      <VisitRow {...rowProps} visit={record} />
    ) : (
      <EntryRow
        {...rowProps}
        entry={record}
        dateText={formatRelativeDate(record.localDate, today)}
        outletName={getOutletName(record.outletId)}
      />
    );
  }

  const getVisitGroupTitle = ({ localDate, outletId }: HistoryRecord) =>
    joinDetails(formatRelativeDate(localDate, today), getOutletName(outletId));

  function getHint(): string | null {
    if (!isOnline) return pendingIds.size > 0 ? t('customers.history.pendingHint') : null;
    if (!records.some(getOpener)) return null;
    return t(isAdmin ? 'customers.history.adminHint' : 'customers.history.workerHint');
  }
  const hint = getHint();

  function renderEmpty(): ReactElement {
    if (isKnown) {
      return (
        <EmptyState
          icon={isVisitsTab ? 'receipt-text-outline' : 'star-outline'}
          title={t(
            isVisitsTab ? 'customers.history.noVisitsTitle' : 'customers.history.noEntriesTitle',
          )}
          hint={t('customers.history.emptyHint')}
        />
      );
    }
    if (isOnline) {
      return (
        <QueryFallback
          query={{ error: query.error, refetch: refetchCustomer }}
          skeleton={<SkeletonRows rowCount={4} />}
        />
      );
    }
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title={t('customers.history.offlineTitle')}
        hint={t('customers.history.offlineHint')}
      />
    );
  }

  return (
    <CardList
      items={records}
      getKey={({ id }) => `${tab}/${id}`}
      getSectionTitle={isVisitsTab ? getVisitGroupTitle : undefined}
      renderItem={renderRecord}
      header={
        <View style={[styles.header, isVisitsTab && records.length > 0 && styles.aboveSection]}>
          {notice ? <Banner tone="primary" icon="account-check" message={notice} /> : null}
          <StatisticsCard statistics={view.statistics} today={today} />
          <SegmentedControl
            label={t('customers.detail.history')}
            options={[
              { value: 'visits', label: t('customers.detail.visits') },
              { value: 'ledger', label: t('customers.detail.ledger') },
            ]}
            value={tab}
            onChange={setTab}
          />
          {hint && (
            <Text variant="caption" color="secondaryText" style={styles.hint}>
              {hint}
            </Text>
          )}
        </View>
      }
      empty={renderEmpty()}
      footer={
        !isKnown && records.length > 0 ? (
          <Text variant="small" color="secondaryText" style={styles.note}>
            {t('customers.history.incomplete')}
          </Text>
        ) : null
      }
      onRefresh={refetchCustomer}
      paging={query}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingVertical: spacing.md },
  aboveSection: { paddingBottom: 0 },
  hint: { marginVertical: -spacing.xs, textAlign: 'center' },
  note: { padding: spacing.lg, textAlign: 'center' },
});
