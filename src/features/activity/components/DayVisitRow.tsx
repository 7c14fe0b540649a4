import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, IconTile, Row, RowValue } from '../../../components/shared';
import type { DayVisit } from '../../../services/api';
import { formatTime } from '../../../utils/dateFormat';
import { formatMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { getCustomerDisplayName } from '../../customers';

export function DayVisitRow({ visit, outletName }: { visit: DayVisit; outletName?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { customerId, customerName: name, customerPhone: phone } = visit;
  const isVoided = visit.voidedAt !== null;

  return (
    <Row
      title={phone ? getCustomerDisplayName({ name, phone }) : t('activity.visits.deletedCustomer')}
      subtitle={joinDetails(
        formatTime(visit.visitedAt),
        outletName,
        visit.staffName,
        visit.crossOutlet && t('activity.visits.crossOutlet'),
      )}
      isStruck={isVoided}
      leading={
        visit.crossOutlet ? (
          <IconTile content={{ icon: 'swap-horizontal' }} tone="neutral" shape="circle" />
        ) : (
          <Avatar name={name} />
        )
      }
      trailing={
        <RowValue
          value={formatMoney(visit.spendSen)}
          color={isVoided ? 'secondaryText' : 'text'}
          caption={
            isVoided
              ? t('activity.visits.voided')
              : t('activity.visits.earned', { count: visit.pointsEarned })
          }
        />
      }
      onPress={phone ? () => navigation.navigate('CustomerDetail', { customerId }) : undefined}
    />
  );
}
