import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, Icon, IconTile, Row } from '../../../components/shared';
import type { Activity } from '../../../services/api';
import { joinDetails } from '../../../utils/text';

export function DayVisitsLink({ activity, outletId }: { activity: Activity; outletId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { date, visitCount, crossOutletVisitCount } = activity;
  const summary = joinDetails(
    t('activity.visitCount', { count: visitCount }),
    crossOutletVisitCount > 0 &&
      t('activity.visits.crossOutletCount', { count: crossOutletVisitCount }),
  );

  return (
    <Card isFlush>
      <Row
        title={t(visitCount > 0 ? 'activity.visits.title' : 'activity.visits.empty')}
        subtitle={visitCount > 0 ? summary : t('activity.visits.emptyHint')}
        leading={<IconTile content={{ icon: 'receipt-text' }} shape="circle" />}
        trailing={<Icon name="chevron-right" />}
        onPress={() => navigation.navigate('DayVisits', { outletId, date })}
      />
    </Card>
  );
}
