import type { LiveEvents } from '@pontiva/contract/events';
import { useEffect } from 'react';
import { useLatest } from '../use-latest';

type LiveListeners = { [Name in keyof LiveEvents]: (payload: LiveEvents[Name]) => void };

const listeners: { [Name in keyof LiveEvents]: Set<LiveListeners[Name]> } = {
  'order:stage': new Set(),
  'comment:new': new Set(),
  'notification:new': new Set(),
  'import:progress': new Set(),
  'records:changed': new Set(),
};

export function passOn<Name extends keyof LiveEvents>(name: Name, payload: LiveEvents[Name]): void {
  // A newer server may send events that this release has never heard of.
  if (name in listeners) listeners[name].forEach((listener) => listener(payload));
}

/** Calls `handler` for each such event from the server, while the component is mounted. */
export function useLiveEvent<Name extends keyof LiveEvents>(
  name: Name,
  handler: (payload: LiveEvents[Name]) => void,
): void {
  const latest = useLatest(handler);
  useEffect(() => {
    const audience: Set<(payload: LiveEvents[Name]) => void> = listeners[name];
    const listener = (payload: LiveEvents[Name]): void => latest.current(payload);
    audience.add(listener);
    return () => void audience.delete(listener);
  }, [name, latest]);
}
