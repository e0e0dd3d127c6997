import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { useReadingOrder } from './use-reading-order';

interface ListCellOptions extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

/** Every FlashList's `CellRendererComponent`. */
export function ListCell({ index, ref, onLayout, ...view }: ListCellOptions): ReactNode {
  const cell = useRef<View>(null);
  useImperativeHandle<View | null, View | null>(ref, () => cell.current, []);
  return (
    <View
      {...view}
      {...useReadingOrder(cell, index)}
      ref={cell}
      // FlashList throws when a row reports its size after it has left, which on a phone ends the app.
      onLayout={(event) => cell.current && onLayout?.(event)}
    />
  );
}
