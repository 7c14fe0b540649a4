import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Icon, IconButton, IconTile, Text, Touchable } from '../../../components/shared';
import type { Customer } from '../../../services/api';
import { createThemedStyles, radius, spacing, useTheme } from '../../../theme';
import { countDaysUntilBirthday } from '../../../utils/birthday';
import { joinDetails } from '../../../utils/text';
import { getCustomerDisplayName } from '../../customers';
import { useBirthdayContact } from '../hooks/useBirthdayContact';
import { describeBirthday } from '../utils/birthdays';

const TILE_SIZE = 44;

export function BirthdayRow({ customer, today }: { customer: Customer; today: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { tints } = useTheme();
  const { birthday } = customer;
  const isToday = birthday !== null && countDaysUntilBirthday(birthday, today) === 0;
  const { callCustomer, draftGreeting } = useBirthdayContact(customer, isToday);
  const name = getCustomerDisplayName(customer);
  if (!birthday) return null;

  return (
    <View style={[styles.row, isToday && styles.todayRow]}>
      <Touchable
        onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
        style={styles.customer}
      >
        {isToday ? (
          <View style={styles.cake}>
            <Icon name="cake-variant" color="warning" />
          </View>
        ) : (
          <IconTile content={{ text: String(birthday.day) }} tone="purple" size={TILE_SIZE} />
        )}
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <Text
            variant={isToday ? 'captionStrong' : 'caption'}
            color={isToday ? 'warning' : 'secondaryText'}
          >
            {joinDetails(
              describeBirthday(birthday, today),
              t('activity.pointCount', { count: customer.pointsBalance }),
            )}
          </Text>
        </View>
      </Touchable>
      {customer.marketingOptOut ? (
        <View style={styles.optOut}>
          <Badge label={t('activity.birthdays.optedOut')} tone="neutral" />
        </View>
      ) : (
        <>
          <IconButton
            icon="whatsapp"
            color="success"
            backgroundColor={tints.success}
            label={t('activity.birthdays.whatsApp', { name })}
            onPress={draftGreeting}
          />
          <IconButton
            icon="phone"
            color="primary"
            backgroundColor={tints.primary}
            label={t('activity.birthdays.call', { name })}
            onPress={callCustomer}
          />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  todayRow: { backgroundColor: tints.warning },
  customer: {
    flex: 1,
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  cake: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
  optOut: { paddingHorizontal: spacing.sm },
}));
