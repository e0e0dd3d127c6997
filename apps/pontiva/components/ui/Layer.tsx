import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useMayAppear } from '@/lib/closing-layers';
import { usePalette } from '@/lib/theme';
import { usePlaceInPile } from '@/lib/use-place-in-pile';
import { AboveKeyboard } from './Keyboard';

interface LayerOptions {
  label: string;
  /** Escape, Android's Back and a tap outside all ask for this. */
  onClose: () => void;
  dimmed?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Lies over the whole app and holds the focus. Sheets and menus are built on it. */
export function Layer({ label, onClose, dimmed, style, children }: LayerOptions): ReactNode {
  const { scrim } = usePalette();
  // A phone hides a covered modal from screen readers by itself.
  const unread = usePlaceInPile('layers') === 'covered' && Platform.OS === 'web';
  return (
    <Modal
      visible={useMayAppear()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={unread}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <View
        style={[StyleSheet.absoluteFill, dimmed && { backgroundColor: scrim }]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <AboveKeyboard style={[styles.stage, style]}>{children}</AboveKeyboard>
    </Modal>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, pointerEvents: 'box-none' } });
