import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, zero until it is measured, and the `onLayout` that measures it. */
export function useMeasuredWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  // A screen that is hidden behind another measures zero, and should come back as it was.
  return [
    width,
    ({ nativeEvent: { layout } }) => setWidth((last) => Math.floor(layout.width) || last),
  ];
}
