import { useTranslation } from 'react-i18next';

import { StatisticGrid } from '../../../components/shared';
import type { Activity } from '../../../services/api';
import { formatMoney } from '../../../utils/money';
import { formatInteger } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';

/** Each tile's value counts customers; its caption counts their events and points. */
export function DayTotals({ activity, isToday }: { activity: Activity; isToday: boolean }) {
  const { t } = useTranslation();

  function describeEvents(eventCount: number, points: number): string {
    return joinDetails(
      t('activity.eventCount', { count: eventCount }),
      t('activity.pointCount', { count: points }),
    );
  }

  return (
    <StatisticGrid
      statistics={[
        {
          label: t('activity.visitors'),
          value: formatInteger(activity.visitorCount),
          caption: joinDetails(
            t('activity.visitCount', { count: activity.visitCount }),
            formatMoney(activity.spendSen),
          ),
          icon: 'account-group',
          tone: 'primary',
        },
        {
          label: t('activity.newCustomers'),
          value: formatInteger(activity.registrationCount),
          caption: t(isToday ? 'activity.registeredToday' : 'activity.registeredThatDay'),
          icon: 'account-plus',
          tone: 'purple',
        },
        {
          label: t('activity.earned'),
          value: formatInteger(activity.earnCustomerCount),
          caption: describeEvents(activity.earnCount, activity.pointsEarned),
          icon: 'star-plus',
          tone: 'success',
        },
        {
          label: t('activity.redeemed'),
          value: formatInteger(activity.redeemCustomerCount),
          caption: describeEvents(activity.redeemCount, activity.pointsRedeemed),
          icon: 'gift',
          tone: 'warning',
        },
      ]}
    />
  );
}
