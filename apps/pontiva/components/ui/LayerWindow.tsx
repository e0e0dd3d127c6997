import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { useMayAppear } from '@/lib/closing-layers';

export interface LayerWindowOptions {
  label: string;
  /** Escape, Android's Back and a tap outside all ask for this. */
  onClose: () => void;
  children: ReactNode;
}

export function LayerWindow({ label, onClose, children }: LayerWindowOptions): ReactNode {
  return (
    <Modal
      visible={useMayAppear()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      {children}
    </Modal>
  );
}
