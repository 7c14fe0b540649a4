import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '../components/shared';
import { useLowStockCount } from '../features/stock';
import { createThemedStyles, radius, spacing } from '../theme';

const TABS = {
  Stock: { icon: 'package-variant-closed', labelKey: 'common.tabs.stock' },
  Customers: { icon: 'account-group', labelKey: 'common.tabs.customers' },
  Activity: { icon: 'calendar-today', labelKey: 'common.tabs.activity' },
  Reports: { icon: 'chart-bar', labelKey: 'common.tabs.reports' },
  Admin: { icon: 'cog', labelKey: 'common.tabs.admin' },
} as const satisfies Record<string, { icon: IconName; labelKey: string }>;

const MAX_BADGE_COUNT = 99;
// Five labels share the width of a 320 dp screen.
const MAX_LABEL_SCALE = 1.1;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const lowStockCount = useLowStockCount();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name as keyof typeof TABS];
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'secondaryText';
        const count = route.name === 'Stock' ? lowStockCount : 0;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={count > 0 ? t('common.tabs.stockWithLowCount', { count }) : t(labelKey)}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View style={[styles.icon, isSelected && styles.selectedIcon]}>
              <Icon name={icon} size={24} color={color} />
              {count > 0 && (
                <View style={styles.badge}>
                  <Text variant="captionStrong" color="onTone" allowFontScaling={false}>
                    {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
                  </Text>
                </View>
              )}
            </View>
            <Text
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  icon: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  selectedIcon: { backgroundColor: tints.primary },
  badge: {
    position: 'absolute',
    top: -4,
    left: 33,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
}));
