import { useEffect } from 'react';
import { Platform } from 'react-native';

/** A key that acts anywhere in a browser, except in a field or under a dialog. */
export function useKeyShortcut(key: string, act: () => void, enabled = true): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !enabled) return;
    function onKeyDown(event: KeyboardEvent): void {
      if (event.key !== key || document.querySelector('[aria-modal], input:focus, textarea:focus'))
        return;
      event.preventDefault();
      act();
    }
    window.addEventListener('keydown', onKeyDown);
    return () => window.removeEventListener('keydown', onKeyDown);
  }, [key, act, enabled]);
}
