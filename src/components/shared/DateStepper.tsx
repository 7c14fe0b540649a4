import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ReportPeriod } from '../../services/api';
import { useDevice } from '../../services/device';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { formatRelativePeriod, getPeriodStart } from '../../utils/period';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The earliest date that the server reports on. */
const MIN_DATE = '2000-01-01';

interface Props {
  period: ReportPeriod;
  date: string;
  today: string;
  onChange: (date: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** Steps through days, months or years up to the current one. Its label opens the date picker. */
export function DateStepper({ period, date, today, onChange, style }: Props) {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useDevice();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const label = formatRelativePeriod(period, date, today);
  const previousDate = getPeriodStart(period, date, -1);
  const nextDate = getPeriodStart(period, date, 1);

  return (
    <Card isFlush style={[styles.stepper, style]}>
      <IconButton
        icon="chevron-left"
        color="text"
        label={t(`dates.previous.${period}`)}
        isDisabled={previousDate < MIN_DATE}
        onPress={() => onChange(previousDate)}
      />
      <Touchable
        aria-label={t('dates.choose', { date: label })}
        onPress={() => setIsPickerVisible(true)}
        style={styles.value}
      >
        <Icon name="calendar-blank-outline" size={18} color="primary" />
        <Text variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-right"
        color="text"
        label={t(`dates.next.${period}`)}
        isDisabled={nextDate > today}
        onPress={() => onChange(nextDate)}
      />
      <DatePicker
        isVisible={isPickerVisible}
        value={date}
        minimumDate={MIN_DATE}
        maximumDate={today}
        locale={i18n.language}
        confirmLabel={t('common.done')}
        cancelLabel={t('common.cancel')}
        onCancel={() => setIsPickerVisible(false)}
        onConfirm={(pickedDate) => {
          setIsPickerVisible(false);
          onChange(pickedDate);
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginHorizontal: -spacing.xs,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
