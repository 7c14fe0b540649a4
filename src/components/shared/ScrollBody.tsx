import type { ReactNode } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../theme';
import { FieldScrollView } from './FieldScrollView';

interface Props {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** The scrolling body of a screen whose content is bounded. */
export function ScrollBody({ children, onRefresh }: Props) {
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <FieldScrollView
      tabIndex={0}
      refreshControl={refreshProps && <RefreshControl {...refreshProps} />}
      contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + insets.bottom }]}
    >
      {children}
    </FieldScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
