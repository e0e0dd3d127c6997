import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Dictation can set off a shortcut that is one character, so a person can turn this one off. */
export const useSlashShortcut = create(
  persist(() => ({ on: true }), {
    name: 'pontiva.slash-shortcut',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** A key that acts anywhere in a browser, except in a field or under a dialog. */
export function useKeyShortcut(key: string, act: () => void, applies = true): void {
  const enabled = useSlashShortcut(({ on }) => on || key !== '/') && applies;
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
