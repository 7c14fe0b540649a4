import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Row, RowGroup, RowValue, SectionHeader } from '../../../components/shared';
import type { Activity } from '../../../services/api';
import { formatMoney } from '../../../utils/money';
import { formatInteger } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';

export function OutletActivityList({ activity: { date, outlets } }: { activity: Activity }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <SectionHeader title={t('activity.byOutlet')} />
      <RowGroup>
        {outlets.map((outlet) => (
          <Row
            key={outlet.outletId}
            title={outlet.name}
            subtitle={[
              joinDetails(
                t('activity.visitCount', { count: outlet.visitCount }),
                formatMoney(outlet.spendSen),
              ),
              joinDetails(
                t('activity.outlet.registered', { count: outlet.registrationCount }),
                t('activity.outlet.earned', { count: outlet.earnCustomerCount }),
                t('activity.outlet.redeemed', { count: outlet.redeemCustomerCount }),
              ),
            ].join('\n')}
            trailing={
              <>
                <RowValue
                  value={formatInteger(outlet.visitorCount)}
                  caption={t('activity.outlet.visitors', { count: outlet.visitorCount })}
                />
                <Icon name="chevron-right" />
              </>
            }
            onPress={() => navigation.navigate('DayVisits', { outletId: outlet.outletId, date })}
          />
        ))}
      </RowGroup>
    </View>
  );
}
