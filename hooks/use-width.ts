import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, 0 until it is measured, and the `onLayout` handler that measures it. */
export function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  const measure = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A browser reports 0 for a screen that another one covers.
    if (layout.width > 0) setWidth(layout.width);
  }, []);
  return [width, measure];
}
