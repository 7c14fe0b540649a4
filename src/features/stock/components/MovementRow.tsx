import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PendingBadge } from '../../../components/feedback';
import { Badge, IconTile, Row, RowValue } from '../../../components/shared';
import { spacing } from '../../../theme';
import { formatSignedInteger } from '../../../utils/numbers';
import {
  formatMovementDetails,
  formatMovementLabel,
  formatMovementNote,
  formatMovementTitle,
  MOVEMENT_APPEARANCES,
  type HistoryEntry,
} from '../utils/movements';
import { ActionHint } from './ActionHint';

interface Props {
  entry: HistoryEntry;
  /** Set when the user may reverse the movement. */
  onReverse?: () => void;
}

const REVERSAL_APPEARANCE = { icon: 'undo-variant', tone: 'neutral' } as const;

export function MovementRow({ entry, onReverse }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openWrite = () => navigation.navigate('WaitingWrite', { writeId: entry.id });
  const appearance = entry.reversalOfId ? REVERSAL_APPEARANCE : MOVEMENT_APPEARANCES[entry.type];
  const tone = entry.reversed ? 'neutral' : appearance.tone;
  return (
    <Row
      title={formatMovementTitle(entry)}
      subtitle={formatMovementDetails(entry)}
      note={formatMovementNote(entry)}
      accessibilityLabel={formatMovementLabel(entry)}
      isStruck={entry.reversed}
      leading={
        <View>
          <IconTile content={{ icon: appearance.icon }} tone={tone} shape="circle" size={36} />
          {onReverse && <ActionHint icon="undo-variant" size={12} inset={-spacing.xs} />}
          {entry.isPending && <ActionHint icon="pencil" size={12} inset={-spacing.xs} />}
        </View>
      }
      trailing={
        <View style={styles.figures}>
          <RowValue
            value={formatSignedInteger(entry.quantityDelta)}
            caption={t('stock.history.result', { quantity: entry.resultingQty })}
            color={tone}
          />
          {entry.isPending && <PendingBadge />}
          {entry.reversed && <Badge label={t('stock.badges.reversed')} tone="neutral" />}
        </View>
      }
      onPress={entry.isPending ? openWrite : onReverse}
    />
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end', gap: spacing.xs },
});
