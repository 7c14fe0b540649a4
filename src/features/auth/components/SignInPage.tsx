import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../../../components/shared';
import { createThemedStyles, spacing } from '../../../theme';
import { Logo } from './Logo';

// Room under the focused field for the next field and the submit button.
const KEYBOARD_CLEARANCE = 170;

export function SignInPage({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const padding = {
    paddingTop: insets.top + spacing.xl,
    paddingBottom: insets.bottom + spacing.xl,
  };

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.page}
      contentContainerStyle={[styles.content, padding]}
    >
      <View style={styles.brand}>
        <Logo />
        <Text role="heading" variant="figure" color="onHeader" style={styles.name}>
          {t('common.appName')}
        </Text>
        <Text color="onSignInPage" style={styles.tagline}>
          {t('auth.tagline')}
        </Text>
      </View>
      {children}
    </KeyboardAwareScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.signInPage },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingHorizontal: 20 },
  brand: { alignItems: 'center', marginBottom: 20 },
  name: { marginTop: spacing.lg, fontSize: 30, lineHeight: 36 },
  tagline: { textAlign: 'center' },
}));
