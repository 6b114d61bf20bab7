import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's width, `initialWidth` until it is measured, and the `onLayout` handler that measures it. */
export function useMeasuredWidth(initialWidth = 0): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(initialWidth);
  const measureWidth = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A view on a hidden screen measures 0.
    if (layout.width > 0) setWidth(layout.width);
  }, []);
  return [width, measureWidth];
}
