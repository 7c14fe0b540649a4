import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, QueryFallback, UncountedWritesBanner } from '../../../components/feedback';
import { CardList, DetailScreen } from '../../../components/shared';
import { ALL_OUTLETS } from '../../../stores/selectedOutlet';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import { useOutletNames } from '../../outlets';
import { DayVisitRow } from '../components/DayVisitRow';
import { useActivityRefresh, useDayVisits, type DayQuery } from '../hooks/activityQueries';

export function DayVisitsScreen({ route }: StaticScreenProps<DayQuery>) {
  const { t } = useTranslation();
  const { outletId, date } = route.params;
  const visits = useDayVisits({ outletId, date });
  const refreshActivity = useActivityRefresh();
  const getOutletName = useOutletNames();
  const isAllOutlets = outletId === ALL_OUTLETS;

  return (
    <DetailScreen
      title={t('activity.visits.title')}
      subtitle={joinDetails(
        formatDate(date),
        isAllOutlets ? t('outlets.all') : getOutletName(outletId),
      )}
    >
      <CardList
        items={visits.data ?? []}
        getKey={(visit) => visit.id}
        renderItem={(visit) => (
          <DayVisitRow
            visit={visit}
            outletName={isAllOutlets ? getOutletName(visit.outletId) : undefined}
          />
        )}
        paging={visits}
        onRefresh={refreshActivity}
        header={
          <View style={styles.header}>
            <UncountedWritesBanner />
          </View>
        }
        empty={
          visits.data ? (
            <EmptyState
              icon="receipt-text"
              title={t('activity.visits.empty')}
              hint={t('activity.visits.emptyHint')}
            />
          ) : (
            <QueryFallback query={visits} />
          )
        }
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: spacing.sm } });
