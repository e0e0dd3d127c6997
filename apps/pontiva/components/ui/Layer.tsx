import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '@/lib/theme';
import { AboveKeyboard } from './Keyboard';
import { LayerWindow, type LayerWindowOptions } from './LayerWindow';

interface LayerOptions extends LayerWindowOptions {
  dimmed?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Lies over the whole app and holds the focus. Sheets and menus are built on it. */
export function Layer({ label, onClose, dimmed, style, children }: LayerOptions): ReactNode {
  const { scrim } = usePalette();
  return (
    <LayerWindow label={label} onClose={onClose}>
      <View
        style={[StyleSheet.absoluteFill, dimmed && { backgroundColor: scrim }]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <AboveKeyboard style={[styles.stage, style]}>{children}</AboveKeyboard>
    </LayerWindow>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, pointerEvents: 'box-none' } });
