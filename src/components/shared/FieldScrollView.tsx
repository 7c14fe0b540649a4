import { createContext, useCallback, useContext, useEffect, useRef, type RefObject } from 'react';
import { ScrollView, View, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';

import { calculateRevealOffset } from './revealOffset';

/** Keeps `field` in view until the returned function is called. */
type KeepInView = (field: View) => () => void;

const KeepInViewContext = createContext<KeepInView | null>(null);

/**
 * Scrolls to a field that gains the focus or an error. iOS would otherwise leave the focused field
 * behind the footer when the keyboard shrinks the view, and no platform scrolls to an error.
 */
export function FieldScrollView({ contentContainerStyle, children, ...props }: ScrollViewProps) {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const activeField = useRef<View | null>(null);
  const isScrollScheduled = useRef(false);

  const scrollToActiveField = useCallback(() => {
    isScrollScheduled.current = false;
    if (!content.current) return;
    activeField.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = calculateRevealOffset({ top, height }, viewport.current);
      if (y !== null) scrollView.current?.scrollTo({ y, animated: false });
    });
  }, []);

  const keepInView = useCallback<KeepInView>(
    (field) => {
      // Of the errors that one submission raises, the first is shown.
      if (!isScrollScheduled.current) {
        isScrollScheduled.current = true;
        activeField.current = field;
        void Promise.resolve().then(scrollToActiveField);
      }
      return () => {
        if (activeField.current === field) activeField.current = null;
      };
    },
    [scrollToActiveField],
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasShrunk = layout.height < viewport.current.height;
    viewport.current.height = layout.height;
    if (hasShrunk) scrollToActiveField();
  }

  return (
    <ScrollView
      {...props}
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y)}
      onLayout={handleLayout}
    >
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <KeepInViewContext value={keepInView}>{children}</KeepInViewContext>
      </View>
    </ScrollView>
  );
}

/** Asks the enclosing `FieldScrollView`, if any, to show `field` when `isActive` becomes true. */
export function useKeepInView(field: RefObject<View | null>, isActive: boolean): void {
  const keepInView = useContext(KeepInViewContext);
  useEffect(() => {
    if (isActive && field.current) return keepInView?.(field.current);
  }, [field, isActive, keepInView]);
}
