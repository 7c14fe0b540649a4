import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '../../../components/shared';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useIsAdmin } from '../../../stores/session';
import { createThemedStyles, radius, spacing, TOUCH_TARGET_SIZE } from '../../../theme';
import { useOutletScope } from '../hooks/useOutletScope';
import { useActiveOutlets } from '../hooks/useOutlets';

/** An admin's outlet switcher. For a worker it only names the outlet. */
export function OutletPill() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isAdmin = useIsAdmin();
  const isNarrow = useIsNarrow();
  const hasOutlets = useActiveOutlets().length > 0;
  const { outlet, name } = useOutletScope();
  if (isAdmin ? !hasOutlets : !outlet) return null;

  const pill = (
    <View style={styles.pill}>
      {!isNarrow && <Icon name="storefront" size={18} color="onHeader" />}
      <Text
        variant="label"
        color="onHeader"
        numberOfLines={2}
        maxFontSizeMultiplier={1.1}
        style={styles.name}
      >
        {name}
      </Text>
      {isAdmin && <Icon name="chevron-down" size={18} color="onHeader" />}
    </View>
  );
  if (!isAdmin) return <View style={styles.target}>{pill}</View>;

  return (
    <Touchable
      aria-label={t('outlets.switch', { name })}
      onPress={() => navigation.navigate('OutletSwitcher')}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { flexShrink: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.headerControl,
  },
  name: { flexShrink: 1 },
}));
