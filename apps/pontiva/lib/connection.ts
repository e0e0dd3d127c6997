import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const onChange = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

/** False while the network or the server is gone. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onChange, () => onlineManager.isOnline());
}
