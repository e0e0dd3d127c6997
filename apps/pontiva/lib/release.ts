// Phones get a new release from their store, never while the app runs.
import Constants from 'expo-constants';
import { create } from 'zustand';

export const runningRelease: string = Constants.expoConfig?.version ?? '';

/** `switchOver` is set once the server has a newer release than this one. */
export const useNewRelease = create<{ switchOver?: (address?: string) => void }>(() => ({}));

export const installRelease = (): Promise<void> => Promise.resolve();
export const lookForRelease = (): Promise<void> => Promise.resolve();
