import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, QueryFallback } from '../../../components/feedback';
import { CardList, ChipBar, DetailScreen, SegmentedControl } from '../../../components/shared';
import { useToday } from '../../../hooks/useToday';
import { ALL_OUTLETS } from '../../../stores/selectedOutlet';
import { spacing } from '../../../theme';
import { splitDate } from '../../../utils/calendar';
import { getMonthName } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import { useActiveOutlets, useOutletScope } from '../../outlets';
import { BirthdayRow } from '../components/BirthdayRow';
import { useActivityRefresh, useBirthdays } from '../hooks/activityQueries';

const DAY_RANGES = ['wholeMonth', 'fromToday'] as const;

export function BirthdaysScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const { outlet } = useOutletScope();
  const activeOutlets = useActiveOutlets();
  const [outletId, setOutletId] = useState<string>(ALL_OUTLETS);
  const [dayRange, setDayRange] = useState<(typeof DAY_RANGES)[number]>('wholeMonth');
  const { month, day } = splitDate(today);
  const fromDay = dayRange === 'fromToday' ? day : undefined;
  const birthdays = useBirthdays({ month, outletId, fromDay });
  const refreshActivity = useActivityRefresh();
  const outlets = outlet ? [outlet] : activeOutlets;

  function clearFilters(): void {
    setOutletId(ALL_OUTLETS);
    setDayRange('wholeMonth');
  }

  function renderEmptyState() {
    if (!birthdays.data) return <QueryFallback query={birthdays} />;
    const isFiltered = outletId !== ALL_OUTLETS || fromDay !== undefined;
    const showAll = { label: t('activity.birthdays.showAll'), onPress: clearFilters };
    return (
      <EmptyState
        icon="cake-variant"
        tone="purple"
        title={t(isFiltered ? 'activity.birthdays.noMatch' : 'activity.birthdays.none')}
        hint={t('activity.birthdays.noneHint')}
        action={isFiltered ? showAll : undefined}
      />
    );
  }

  return (
    <DetailScreen
      title={t('activity.birthdays.title')}
      subtitle={joinDetails(
        getMonthName(month, 'long'),
        birthdays.data &&
          t('activity.birthdays.customerCount', { count: birthdays.data.totalCount }),
      )}
    >
      <View style={styles.dayRange}>
        <SegmentedControl
          label={t('activity.birthdays.range')}
          options={DAY_RANGES.map((value) => ({ value, label: t(`activity.birthdays.${value}`) }))}
          value={dayRange}
          onChange={setDayRange}
        />
      </View>
      <View style={styles.outlets}>
        <ChipBar
          label={t('activity.birthdays.homeOutlet')}
          options={[
            { value: ALL_OUTLETS, label: t('outlets.all') },
            ...outlets.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={outletId}
          onChange={setOutletId}
        />
      </View>
      <CardList
        items={birthdays.data?.customers ?? []}
        getKey={(customer) => customer.id}
        renderItem={(customer) => <BirthdayRow customer={customer} today={today} />}
        paging={birthdays}
        onRefresh={refreshActivity}
        empty={renderEmptyState()}
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  dayRange: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  outlets: { paddingVertical: spacing.xs },
});
