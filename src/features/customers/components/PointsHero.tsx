import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Icon, Text, type IconName } from '../../../components/shared';
import { useToday } from '../../../hooks/useToday';
import type { Birthday } from '../../../services/api';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { countDaysUntilBirthday } from '../../../utils/birthday';
import { formatDayMonth } from '../../../utils/dateFormat';
import { formatInteger } from '../../../utils/numbers';
import { useOutletNames } from '../../outlets';
import type { CustomerSummary } from '../directory/directory';

/** From here on the balance needs a smaller type size to fit a narrow phone. */
const LONG_BALANCE = 100_000;

interface Props {
  customer: CustomerSummary;
  isCrossOutlet: boolean;
  isPending: boolean;
}

export function PointsHero({ customer, isCrossOutlet, isPending }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const outlet = useOutletNames()(customer.firstOutletId);
  const count = customer.pointsBalance;

  return (
    <View style={styles.hero}>
      <View style={styles.watermark}>
        <Icon name="star" size={170} color="headerWatermark" />
      </View>
      <View
        role="img"
        accessible
        aria-label={t('customers.detail.balance', { count })}
        style={styles.balance}
      >
        <Text
          variant={count < LONG_BALANCE ? 'figureHero' : 'figureLarge'}
          color="onHeader"
          maxFontSizeMultiplier={1.2}
        >
          {formatInteger(count)}
        </Text>
        <Text variant="heading" color="onHeader">
          {t('customers.detail.points', { count })}
        </Text>
      </View>
      <View style={styles.chips}>
        <HeroChip icon="home" text={outlet} label={t('customers.detail.homeOutlet', { outlet })} />
        {customer.birthday && <BirthdayChip birthday={customer.birthday} />}
        {isCrossOutlet && (
          <HeroChip icon="swap-horizontal" text={t('customers.detail.crossOutlet')} />
        )}
        {customer.marketingOptOut && (
          <HeroChip icon="bell-off" text={t('customers.detail.optedOut')} />
        )}
        {isPending && <HeroChip icon="clock-outline" text={t('common.pending')} />}
      </View>
    </View>
  );
}

function BirthdayChip({ birthday }: { birthday: Birthday }) {
  const { t } = useTranslation();
  const today = useToday();
  if (countDaysUntilBirthday(birthday, today) === 0) {
    return <Badge icon="cake-variant" tone="warning" label={t('customers.detail.birthdayToday')} />;
  }
  const date = formatDayMonth(birthday);
  return (
    <HeroChip icon="cake-variant" text={date} label={t('customers.detail.birthday', { date })} />
  );
}

function HeroChip({ icon, text, label = text }: { icon: IconName; text: string; label?: string }) {
  const styles = useStyles();
  return (
    <View role="img" accessible aria-label={label} style={styles.chip}>
      <Icon name={icon} size={14} color="onHeader" />
      <Text variant="captionStrong" color="onHeader" numberOfLines={1} style={styles.chipText}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: { gap: spacing.xs, paddingBottom: spacing.sm },
  watermark: { position: 'absolute', right: -36, top: -28, pointerEvents: 'none' },
  balance: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.headerControl,
  },
  chipText: { flexShrink: 1 },
}));
