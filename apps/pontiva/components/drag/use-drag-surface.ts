import { useRef, type RefObject } from 'react';
import type { View } from 'react-native';

/** On a phone, an active gesture cancels scrolling and presses by itself. */
export function useDragSurface(
  _lifted: RefObject<boolean>,
  _disabled: boolean,
): RefObject<View | null> {
  return useRef<View>(null);
}
