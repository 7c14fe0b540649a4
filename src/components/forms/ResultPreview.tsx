import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme, type Tone } from '../../theme';
import { formatInteger } from '../../utils/numbers';
import { Icon } from '../shared/Icon';
import { Text } from '../shared/Text';

interface Props {
  label: string;
  before: number;
  /** Null while the input gives no result. */
  after: number | null;
  tone: Tone;
}

/** What a form will change: before, then after. */
export function ResultPreview({ label, before, after, tone }: Props) {
  const { t } = useTranslation();
  const { tints } = useTheme();
  return (
    <View accessible aria-live="polite" style={[styles.preview, { backgroundColor: tints[tone] }]}>
      <Text variant="label" color={tone} style={styles.label}>
        {label}
      </Text>
      {after !== null && (
        <>
          <Text color={tone}>{formatInteger(before)}</Text>
          <View role="img" aria-label={t('common.changesTo')}>
            <Icon name="arrow-right" size={16} color={tone} />
          </View>
        </>
      )}
      <Text variant="figureSmall" color={tone}>
        {formatInteger(after ?? before)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  label: { flex: 1 },
});
