import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Card, Text } from '../../../components/shared';
import { spacing, type Tone } from '../../../theme';
import { formatInteger } from '../../../utils/numbers';
import type { ReviewLine } from '../hooks/useReviewLines';

const TILES = [
  { name: 'matching', tone: 'primary', sign: 0 },
  { name: 'short', tone: 'danger', sign: -1 },
  { name: 'over', tone: 'success', sign: 1 },
] as const satisfies { name: string; tone: Tone; sign: number }[];

interface Props {
  reviewLines: ReviewLine[];
  uncountedItemCount: number;
}

/** How many counted items match, are short and are over, and how many were left out. */
export function CountSummary({ reviewLines, uncountedItemCount }: Props) {
  const { t } = useTranslation();
  const countLines = (sign: number) =>
    reviewLines.filter(({ effect }) => effect && Math.sign(effect.difference) === sign).length;

  return (
    <>
      <View style={styles.tiles}>
        {TILES.map(({ name, tone, sign }) => (
          <Card key={name} accessible accent={tone} isFlush style={styles.tile}>
            <Text variant="figure" color={tone}>
              {formatInteger(countLines(sign))}
            </Text>
            <Text variant="caption" color="secondaryText">
              {t(`operations.stockTake.${name}`)}
            </Text>
          </Card>
        ))}
      </View>
      {uncountedItemCount > 0 && (
        <Banner
          icon="information"
          message={t('operations.stockTake.uncounted', { count: uncountedItemCount })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm },
});
