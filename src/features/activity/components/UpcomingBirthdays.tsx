import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryFallback, SkeletonRows } from '../../../components/feedback';
import { IconTile, Row, RowGroup, SectionHeader } from '../../../components/shared';
import { splitDate } from '../../../utils/calendar';
import { useBirthdays } from '../hooks/activityQueries';
import { BirthdayRow } from './BirthdayRow';

const ROW_COUNT = 5;

export function UpcomingBirthdays({ today }: { today: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { month, day } = splitDate(today);
  const birthdays = useBirthdays({ month, fromDay: day, limit: ROW_COUNT });
  const count = birthdays.data?.totalCount ?? 0;
  const seeAll = {
    label: t('activity.birthdays.seeAll', { count }),
    onPress: () => navigation.navigate('Birthdays'),
  };

  return (
    <View>
      <SectionHeader
        title={t('activity.birthdays.title')}
        action={count > 0 ? seeAll : undefined}
      />
      {birthdays.data ? (
        <RowGroup>
          {birthdays.data.customers.map((customer) => (
            <BirthdayRow key={customer.id} customer={customer} today={today} />
          ))}
          {birthdays.data.customers.length === 0 && (
            <Row
              title={t(count > 0 ? 'activity.birthdays.noneLeft' : 'activity.birthdays.none')}
              subtitle={t('activity.birthdays.noneHint')}
              leading={<IconTile content={{ icon: 'cake-variant' }} tone="purple" />}
            />
          )}
        </RowGroup>
      ) : (
        <QueryFallback query={birthdays} skeleton={<SkeletonRows rowCount={3} />} />
      )}
    </View>
  );
}
