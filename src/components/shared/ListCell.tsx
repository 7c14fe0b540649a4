import { useLayoutEffect, useRef, type ComponentPropsWithRef } from 'react';
import { View } from 'react-native';

/**
 * FlashList's cell container. FlashList throws when a layout event names an index that the data no
 * longer has, so a late event goes to the current handler, if any.
 */
export function ListCell({ onLayout, ref, style, children }: ComponentPropsWithRef<typeof View>) {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => currentHandler.current?.(event)}>
      {children}
    </View>
  );
}
