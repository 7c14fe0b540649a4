import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PickerOverlay } from '../../../components/forms';
import { Badge, Card, Icon, Text, type IconName } from '../../../components/shared';
import type { Report } from '../../../services/api';
import { spacing, type Tone } from '../../../theme';
import { findPeak, listMetrics, type Change, type MetricName } from '../utils/metrics';
import { BarChart } from './BarChart';

const CHANGE_APPEARANCES: Record<Change['direction'], { icon: IconName; tone: Tone }> = {
  up: { icon: 'arrow-up', tone: 'success' },
  down: { icon: 'arrow-down', tone: 'danger' },
  level: { icon: 'equal', tone: 'neutral' },
};

export function TrendCard({ report }: { report: Report }) {
  const { t } = useTranslation();
  const [selectedName, setSelectedName] = useState<MetricName>();
  const metrics = listMetrics(report);
  const metric = metrics.find(({ name }) => name === selectedName) ?? metrics[0];
  const { name, label, formattedTotal, bars, change } = metric;

  return (
    <Card style={styles.card}>
      <View style={styles.headline}>
        <View>
          <View style={styles.metricName}>
            <Text variant="label" color="secondaryText">
              {label}
            </Text>
            <Icon name="chevron-down" size={18} />
          </View>
          <Text variant="figure">{formattedTotal}</Text>
          <PickerOverlay
            label={t('reports.metric')}
            options={metrics.map((option) => ({ value: option.name, label: option.label }))}
            value={name}
            onChange={setSelectedName}
          />
        </View>
        {change && (
          <View style={styles.change}>
            <Badge label={change.text} maxLineCount={2} {...CHANGE_APPEARANCES[change.direction]} />
          </View>
        )}
      </View>
      {findPeak(bars) > 0 ? (
        <BarChart
          key={`${name}-${report.period}-${report.startDate}`}
          label={t(`reports.chart.label.${report.period}`, { metric: label })}
          bars={bars}
        />
      ) : (
        <Text variant="small" color="secondaryText">
          {t('reports.chart.empty')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.md },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
  },
  metricName: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  change: { maxWidth: '100%', paddingVertical: spacing.xs },
});
