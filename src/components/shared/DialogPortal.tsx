import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Portal } from 'react-native-paper';
import { FullWindowOverlay } from 'react-native-screens';

/** Draws a dialog above everything. On iOS an open sheet is a native view outside Paper's portal. */
export function DialogPortal({ children }: { children: ReactNode }) {
  return (
    <Portal>
      {Platform.OS === 'ios' ? <FullWindowOverlay>{children}</FullWindowOverlay> : children}
    </Portal>
  );
}
