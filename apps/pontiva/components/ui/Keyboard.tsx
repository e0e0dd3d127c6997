import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, TextInput, type ScrollViewProps, type ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gutter } from '@/constants/tokens';

/** Shrinks to the room that the keyboard leaves, so fields and the main action stay in reach. */
export function AboveKeyboard(props: ViewProps): ReactNode {
  // The room that the content keeps for the home bar may go behind the keyboard.
  const { bottom } = useSafeAreaInsets();
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} {...props} />;
}

type FieldScrollerProps = Omit<ScrollViewProps, 'onLayout' | 'onScroll' | 'onContentSizeChange'> & {
  ref?: Ref<ScrollView>;
};

/** Keeps the field that has the focus in view, as the field grows or `AboveKeyboard` shrinks. */
export function FieldScroller({ ref, ...props }: FieldScrollerProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const inView = useRef({ top: 0, height: 0 });
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroller.current);

  function revealField(): void {
    const own = scroller.current?.getNativeScrollRef();
    const field = TextInput.State.currentlyFocusedInput();
    if (!own || !field || inView.current.height === 0) return;
    // There is no answer for a field that lies outside this scroller.
    field.measureLayout(own, (_x, y, _width, height) => {
      const needed = y + height + gutter - inView.current.height;
      if (needed > inView.current.top) scroller.current?.scrollTo({ y: needed, animated: false });
    });
  }

  return (
    <ScrollView
      {...props}
      ref={scroller}
      onLayout={({ nativeEvent }) => {
        inView.current.height = nativeEvent.layout.height;
        revealField();
      }}
      onContentSizeChange={revealField}
      onScroll={({ nativeEvent }) => (inView.current.top = nativeEvent.contentOffset.y)}
    />
  );
}
