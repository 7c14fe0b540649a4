import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '../../../components/shared';
import { spacing } from '../../../theme';
import { toLocalDate } from '../../../utils/calendar';
import { formatRelativeDate } from '../../../utils/dateFormat';
import { formatMoney } from '../../../utils/money';
import { formatInteger } from '../../../utils/numbers';
import type { VisitStatistics } from '../utils/pendingWrites';

interface Props {
  /** Undefined until the customer's detail has been fetched. */
  statistics: VisitStatistics | undefined;
  today: string;
}

export function StatisticsCard({ statistics, today }: Props) {
  const { t } = useTranslation();
  const lastVisit = statistics?.lastVisitAt
    ? formatRelativeDate(toLocalDate(statistics.lastVisitAt), today)
    : t('customers.detail.noVisit');
  const cells = [
    { key: 'visitCount', value: statistics && formatInteger(statistics.visitCount) },
    { key: 'totalSpend', value: statistics && formatMoney(statistics.totalSpendSen) },
    { key: 'lastVisit', value: statistics && lastVisit },
  ] as const;

  return (
    <Card style={styles.card}>
      {cells.map(({ key, value }) => (
        <View key={key} accessible style={styles.cell}>
          <Text variant="button">{value ?? t('customers.detail.unknownValue')}</Text>
          <Text variant="caption" color="secondaryText">
            {t(`customers.detail.${key}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.md },
  cell: { flexGrow: 1, alignItems: 'center', gap: 2 },
});
