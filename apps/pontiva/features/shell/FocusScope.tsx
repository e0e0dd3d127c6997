import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface FocusScopeOptions {
  /** Another screen lies over it. */
  covered: boolean;
  children: ReactNode;
}

/** A phone's own navigation moves the focus between screens. */
export function FocusScope({ covered, children }: FocusScopeOptions): ReactNode {
  return (
    <View aria-hidden={covered} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
