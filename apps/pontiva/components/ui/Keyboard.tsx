import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

/** Shrinks to the room that the keyboard leaves, so fields and the main action stay in reach. */
export function AboveKeyboard(props: ViewProps): ReactNode {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
