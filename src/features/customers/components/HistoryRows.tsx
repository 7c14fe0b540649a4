import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PendingBadge } from '../../../components/feedback';
import { IconTile, Row, RowValue } from '../../../components/shared';
import type { PointsEntry, Visit } from '../../../services/api';
import { formatTime } from '../../../utils/dateFormat';
import { formatMoney } from '../../../utils/money';
import { formatSignedInteger } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { describeEntry } from '../utils/history';

const TILE_SIZE = 36;

interface RowProps {
  isPending: boolean;
  onPress: (() => void) | undefined;
}

export function VisitRow({ visit, isPending, onPress }: RowProps & { visit: Visit }) {
  const { t } = useTranslation();
  const isVoided = visit.voidedAt !== null;
  const tone = isVoided ? 'neutral' : 'success';
  return (
    <Row
      title={formatMoney(visit.spendSen)}
      subtitle={joinDetails(
        formatTime(visit.visitedAt),
        visit.staffName,
        visit.crossOutlet && t('customers.detail.crossOutlet'),
      )}
      note={visit.voidReason}
      isStruck={isVoided}
      leading={
        <IconTile
          content={{ icon: visit.crossOutlet ? 'swap-horizontal' : 'receipt-text' }}
          tone={tone}
          shape="circle"
          size={TILE_SIZE}
        />
      }
      trailing={
        <View style={styles.trailing}>
          <RowValue
            value={formatSignedInteger(visit.pointsEarned)}
            caption={
              isVoided
                ? t('customers.history.voided')
                : t('customers.detail.points', { count: visit.pointsEarned })
            }
            color={tone}
          />
          {isPending && <PendingBadge />}
        </View>
      }
      onPress={onPress}
    />
  );
}

interface EntryRowProps extends RowProps {
  entry: PointsEntry;
  dateText: string;
  outletName: string;
}

export function EntryRow({ entry, dateText, outletName, isPending, onPress }: EntryRowProps) {
  const { t } = useTranslation();
  const { title, note, icon, tone } = describeEntry(entry);
  const isReversed = entry.reversedById !== null;
  const reversedText = t(
    entry.type === 'earn' ? 'customers.history.voided' : 'customers.history.reversed',
  );
  const details = joinDetails(isReversed && reversedText, dateText, outletName, entry.staffName);
  const color = isReversed ? 'neutral' : tone;
  return (
    <Row
      title={title}
      subtitle={details}
      note={note}
      isStruck={isReversed}
      leading={<IconTile content={{ icon }} tone={color} shape="circle" size={TILE_SIZE} />}
      trailing={
        <View style={styles.trailing}>
          <RowValue
            value={formatSignedInteger(entry.points)}
            caption={t('customers.history.balance', { balance: entry.balanceAfter })}
            color={color}
          />
          {isPending && <PendingBadge />}
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ trailing: { alignItems: 'flex-end', gap: 2 } });
