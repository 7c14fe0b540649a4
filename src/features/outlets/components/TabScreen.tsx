import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SyncBar } from '../../../components/feedback';
import { KeyboardArea, Text, Touchable } from '../../../components/shared';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useProfile } from '../../../stores/session';
import { createThemedStyles, radius, spacing, TOUCH_TARGET_SIZE } from '../../../theme';
import { getInitials } from '../../../utils/text';
import { OUTLETS_QUERY_KEY } from '../hooks/useOutlets';
import { useSettings } from '../hooks/useSettings';
import { OutletGate } from './OutletGate';
import { OutletPill } from './OutletPill';

// A larger title would leave no room for the outlet's name.
const MAX_TITLE_SCALE = 1.1;

interface Props {
  title: string;
  /** A line under the title, such as a search box. */
  toolbar?: ReactNode;
  /** When true, `children` mount only once there is an outlet to work in. */
  needsOutlet?: boolean;
  children: ReactNode;
}

/** The frame of every tab: the header with the outlet switcher and the account button. */
export function TabScreen({ title, toolbar, needsOutlet = true, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const profile = useProfile();
  useRefetchOnFocus(OUTLETS_QUERY_KEY);
  // Loaded here so that the points rate is cached before a form needs it offline.
  useSettings();

  return (
    <KeyboardArea style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
        <View style={styles.titleBar}>
          <Text
            role="heading"
            variant="title"
            color="onHeader"
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          <OutletPill />
          <Touchable
            aria-label={t('auth.account')}
            onPress={() => navigation.navigate('Account')}
            style={styles.accountButton}
          >
            <View style={styles.initials}>
              <Text variant="label" color="onHeader" maxFontSizeMultiplier={1.2}>
                {getInitials(profile?.displayName ?? '')}
              </Text>
            </View>
          </Touchable>
        </View>
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      </View>
      <SyncBar />
      <View style={styles.body}>
        {needsOutlet ? <OutletGate>{children}</OutletGate> : children}
      </View>
    </KeyboardArea>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  header: { backgroundColor: colors.header, paddingBottom: spacing.sm },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: 10,
  },
  title: { flexGrow: 1, flexShrink: 0, paddingRight: spacing.sm },
  accountButton: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  initials: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.headerControl,
  },
  toolbar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  body: { flex: 1 },
}));
