import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { Strip } from './Strip';

const useHint = create(
  persist<{ dismissed: boolean }>(() => ({ dismissed: false }), {
    name: 'pontiva.plain-http-hint',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Browsers keep service workers and the live camera from a page on plain HTTP. */
export function PlainHttpHint(): ReactNode {
  const { dismissed } = useHint();
  if (dismissed || Platform.OS !== 'web' || window.isSecureContext) return null;
  return (
    <Strip
      tone="quiet"
      icon="information-circle-outline"
      text="Reloading while offline and using the camera need an HTTPS address."
      action={{ label: 'Got it', onPress: () => useHint.setState({ dismissed: true }) }}
    />
  );
}
