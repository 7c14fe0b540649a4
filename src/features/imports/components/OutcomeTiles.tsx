import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '../../../components/shared';
import { createThemedStyles, radius, spacing, useTheme, type Tone } from '../../../theme';
import { formatInteger } from '../../../utils/numbers';
import type { RowOutcome } from '../utils/types';

const TILES: { outcome: RowOutcome; tone: Tone }[] = [
  { outcome: 'created', tone: 'success' },
  { outcome: 'skipped', tone: 'neutral' },
  { outcome: 'refused', tone: 'danger' },
];

interface Props {
  counts: Record<RowOutcome, number>;
  isPreview: boolean;
  value: RowOutcome;
  onChange: (outcome: RowOutcome) => void;
}

/** The row count of each outcome. The selected tile's rows are listed below it. */
export function OutcomeTiles({ counts, isPreview, value, onChange }: Props) {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={t('imports.outcomes.label')} style={styles.tiles}>
      {TILES.map(({ outcome, tone }) => {
        const isSelected = outcome === value;
        const label = t(
          `imports.outcomes.${isPreview && outcome === 'created' ? 'toCreate' : outcome}`,
        );
        return (
          <Touchable
            key={outcome}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(outcome)}
            style={[
              styles.tile,
              isSelected && { borderColor: colors[tone], backgroundColor: tints[tone] },
            ]}
          >
            <Text
              variant="title"
              color={counts[outcome] > 0 ? tone : 'secondaryText'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatInteger(counts[outcome])}
            </Text>
            <Text variant="label" color={isSelected ? tone : 'secondaryText'} style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  label: { textAlign: 'center' },
}));
