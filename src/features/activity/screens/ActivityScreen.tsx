import { useTranslation } from 'react-i18next';

import {
  QueryFallback,
  SkeletonRows,
  SkeletonTiles,
  UncountedWritesBanner,
} from '../../../components/feedback';
import { DateStepper, ScrollBody } from '../../../components/shared';
import { useSelectedDate } from '../../../hooks/useSelectedDate';
import { TabScreen, useOutletScope } from '../../outlets';
import { DayTotals } from '../components/DayTotals';
import { DayVisitsLink } from '../components/DayVisitsLink';
import { OutletActivityList } from '../components/OutletActivityList';
import { UpcomingBirthdays } from '../components/UpcomingBirthdays';
import { useActivity, useActivityRefresh } from '../hooks/activityQueries';

export function ActivityScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.activity')}>
      <ActivityBody />
    </TabScreen>
  );
}

function ActivityBody() {
  const { outlet, queryValue: outletId } = useOutletScope();
  const { date, today, selectDate } = useSelectedDate('day');
  const activity = useActivity({ outletId, date });
  const refreshActivity = useActivityRefresh();

  return (
    <ScrollBody onRefresh={refreshActivity}>
      <DateStepper period="day" date={date} today={today} onChange={selectDate} />
      <UncountedWritesBanner />
      {activity.data ? (
        <>
          <DayTotals activity={activity.data} isToday={date === today} />
          <DayVisitsLink activity={activity.data} outletId={outletId} />
          {!outlet && <OutletActivityList activity={activity.data} />}
        </>
      ) : (
        <QueryFallback
          query={activity}
          skeleton={
            <>
              <SkeletonTiles />
              <SkeletonRows rowCount={1} />
            </>
          }
        />
      )}
      {(activity.data || !activity.error) && <UpcomingBirthdays today={today} />}
    </ScrollBody>
  );
}
