import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PendingBadge } from '../../../components/feedback';
import { Avatar, Badge, Row } from '../../../components/shared';
import { spacing } from '../../../theme';
import { formatInteger } from '../../../utils/numbers';
import { formatPhone } from '../../../utils/phone';
import { joinDetails } from '../../../utils/text';
import type { CustomerListRow } from '../hooks/useCustomerList';

export function CustomerRow({
  customer,
  isPending,
  outletName,
}: CustomerListRow & { outletName: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phone = formatPhone(customer.phone);
  return (
    <Row
      title={customer.name ?? phone}
      subtitle={joinDetails(customer.name && phone, outletName)}
      leading={<Avatar name={customer.name} />}
      trailing={
        <View style={styles.badges}>
          <View
            role="img"
            aria-label={t('customers.pointCount', { count: customer.pointsBalance })}
          >
            <Badge label={formatInteger(customer.pointsBalance)} icon="star" tone="warning" />
          </View>
          {isPending && <PendingBadge />}
        </View>
      }
      onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
    />
  );
}

const styles = StyleSheet.create({ badges: { alignItems: 'flex-end', gap: spacing.xs } });
