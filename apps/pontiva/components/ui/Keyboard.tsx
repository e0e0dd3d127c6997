import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import {
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { gutter } from '@/constants/tokens';

/** Shrinks to the room that the keyboard leaves, so fields and the main action stay in reach. */
export function AboveKeyboard(props: ViewProps): ReactNode {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}

/** Keeps the field that has the focus in view as `AboveKeyboard` shrinks around it. */
export function FieldScroller({
  ref,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroller.current);

  function revealField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const own = scroller.current?.getNativeScrollRef();
    const field = TextInput.State.currentlyFocusedInput();
    if (!own || !field) return;
    // There is no answer for a field that lies outside this scroller.
    field.measureLayout(own, (_x, y, _width, height) => {
      const needed = y + height + gutter - layout.height;
      if (needed > scrolled.current) scroller.current?.scrollTo({ y: needed, animated: false });
    });
  }

  return (
    <ScrollView
      {...props}
      ref={scroller}
      onLayout={revealField}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
    />
  );
}
