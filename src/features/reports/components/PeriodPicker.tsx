import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PickerOverlay } from '../../../components/forms';
import { Card, Icon, Text } from '../../../components/shared';
import type { ReportPeriod } from '../../../services/api';
import { spacing } from '../../../theme';

const PERIODS: ReportPeriod[] = ['day', 'month', 'year'];

interface Props {
  value: ReportPeriod;
  onChange: (period: ReportPeriod) => void;
}

export function PeriodPicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Card isFlush>
      <View aria-hidden style={styles.value}>
        <Text variant="bodyStrong">{t(`reports.periods.${value}`)}</Text>
        <Icon name="chevron-down" size={18} color="text" />
      </View>
      <PickerOverlay
        label={t('reports.period')}
        options={PERIODS.map((period) => ({
          value: period,
          label: t(`reports.periods.${period}`),
        }))}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  value: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
});
