import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radius, spacing } from '../../theme';
import { hideToast } from '../feedback/Toast';
import { FieldScrollView } from './FieldScrollView';
import { IconButton } from './IconButton';
import { KeyboardArea, useBottomPadding } from './KeyboardArea';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** Fixed under the scrolling content, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a route in the navigator's sheet group. */
export function Sheet({ title, subtitle, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const styles = useStyles();
  const close = () => navigation.goBack();
  // The previous action's toast would cover this sheet's fields.
  useEffect(() => hideToast(), []);

  return (
    <KeyboardArea style={styles.scrim}>
      <Pressable aria-hidden tabIndex={-1} onPress={close} style={StyleSheet.absoluteFill} />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={close}
        style={[styles.sheet, { marginTop: insets.top + spacing.lg, paddingBottom: bottomPadding }]}
      >
        <View style={styles.handle} />
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text role="heading" variant="heading" numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="secondaryText" numberOfLines={2}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          <IconButton icon="close" color="text" label={t('common.close')} onPress={close} />
        </View>
        <FieldScrollView contentContainerStyle={styles.content}>{children}</FieldScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardArea>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  titles: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
}));
