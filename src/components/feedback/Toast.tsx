import { useMemo } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfig } from 'react-native-toast-message';

import { useDevice } from '../../services/device';
import { createThemedStyles, radius, spacing, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from '../shared/Icon';
import { Text } from '../shared/Text';

const VISIBILITY_MS = 3200;
// Clears the tab bar, or the buttons at the foot of a screen.
const FOOTER_CLEARANCE = 84;

interface Toaster {
  showSuccess: (message: string, detail?: string) => void;
  showError: (message: string) => void;
}

export function useToast(): Toaster {
  const { haptics } = useDevice();
  return useMemo(
    () => ({
      showSuccess(message, detail) {
        haptics.notifySuccess();
        showToast('success', message, detail);
      },
      showError(message) {
        haptics.notifyError();
        showToast('error', message);
      },
    }),
    [haptics],
  );
}

/** Toasts let touches through, so that one never delays the next tap at the counter. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const styles = useStyles();
  return (
    <View style={[styles.host, { bottom: Math.max(insets.bottom, keyboardHeight) }]}>
      <ToastMessage
        config={toastConfig}
        position="bottom"
        bottomOffset={FOOTER_CLEARANCE}
        // The library's own keyboard avoidance works only on iOS.
        avoidKeyboard={false}
        visibilityTime={VISIBILITY_MS}
        swipeable={false}
      />
    </View>
  );
}

export function hideToast(): void {
  ToastMessage.hide();
}

function showToast(type: 'success' | 'error', message: string, detail?: string): void {
  ToastMessage.show({ type, text1: message, text2: detail });
  AccessibilityInfo.announceForAccessibility(message);
}

interface ToastCardProps {
  tone: Tone;
  icon: IconName;
  message?: string;
  detail?: string;
}

function ToastCard({ tone, icon, message, detail }: ToastCardProps) {
  const { colors, tints } = useTheme();
  const styles = useStyles();
  if (!message) return null;
  return (
    <View
      role="status"
      style={[styles.card, { backgroundColor: tints[tone], borderLeftColor: colors[tone] }]}
    >
      <Icon name={icon} color={tone} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={tone}>
          {message}
        </Text>
        {detail ? (
          <Text variant="caption" color={tone}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: ({ text1, text2 }) => (
    <ToastCard tone="success" icon="check-circle" message={text1} detail={text2} />
  ),
  error: ({ text1 }) => <ToastCard tone="danger" icon="alert-circle" message={text1} />,
};

const useStyles = createThemedStyles(({ colors }) => ({
  host: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  card: {
    alignSelf: 'stretch',
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderLeftWidth: 4,
    boxShadow: `0 4px 12px -4px ${colors.scrim}`,
    pointerEvents: 'none',
  },
  texts: { flex: 1 },
}));
