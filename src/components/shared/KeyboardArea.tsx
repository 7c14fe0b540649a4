import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Fills the screen and shrinks above the keyboard, which edge-to-edge Android no longer does. */
export function KeyboardArea({ children, style }: Props) {
  // A screen under a sheet would otherwise be laid out again at every frame of the keyboard.
  const isFocused = useIsFocused();
  return (
    <KeyboardAvoidingView behavior="padding" enabled={isFocused} style={[styles.area, style]}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** The padding under a bottom button. An open keyboard covers the bottom inset. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return spacing.md + (isKeyboardVisible ? 0 : insets.bottom);
}

const styles = StyleSheet.create({ area: { flex: 1 } });
