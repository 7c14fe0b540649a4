import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing, useTheme } from '../../theme';
import { SyncBar } from '../feedback/SyncBar';
import { ActionMenu, type MenuAction } from './ActionMenu';
import { IconButton } from './IconButton';
import { KeyboardArea, useBottomPadding } from './KeyboardArea';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  menuActions?: MenuAction[];
  /** Drawn on the header's colour, under the title. */
  hero?: ReactNode;
  /** Buttons in a line, fixed above the keyboard and the bottom inset. */
  footer?: ReactNode;
  hasSyncBar?: boolean;
  children: ReactNode;
}

/** The frame of every screen that is pushed over the tabs. */
export function DetailScreen({
  title,
  subtitle,
  menuActions = [],
  hero,
  footer,
  hasSyncBar = true,
  children,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <KeyboardArea style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
        <View style={styles.titleBar}>
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            color="onHeader"
            backgroundColor={colors.headerControl}
            onPress={() => navigation.goBack()}
          />
          <View style={styles.titles}>
            <Text role="heading" variant="heading" color="onHeader" numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="onHeader" numberOfLines={1}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {menuActions.length > 0 && <ActionMenu actions={menuActions} />}
        </View>
        {hero ? <View style={styles.hero}>{hero}</View> : null}
      </View>
      {hasSyncBar && <SyncBar />}
      <View style={styles.body}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomPadding }]}>{footer}</View>
      ) : null}
    </KeyboardArea>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  header: { backgroundColor: colors.header, paddingBottom: spacing.sm, overflow: 'hidden' },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    zIndex: 1,
  },
  titles: { flex: 1 },
  hero: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  body: { flex: 1 },
  footer: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
