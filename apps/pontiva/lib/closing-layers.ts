// While one modal is closing, iOS drops a request to open or close another, system pickers included.
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

const closingMs = 300;
const mustWait = Platform.OS === 'ios';
let lastClosedAt = 0;

/** For what follows from a press that also closes a menu or a question. */
export function onceLayerIsGone(act: () => void): void {
  if (mustWait) setTimeout(act, closingMs);
  else act();
}

/** Holds a layer back until the one that it replaces has gone. */
export function useMayAppear(): boolean {
  const [mayAppear, setMayAppear] = useState(!mustWait);
  useEffect(() => {
    if (!mustWait) return;
    const wait = setTimeout(
      () => setMayAppear(true),
      Math.max(0, lastClosedAt + closingMs - Date.now()),
    );
    return () => {
      clearTimeout(wait);
      lastClosedAt = Date.now();
    };
  }, []);
  return mayAppear;
}
