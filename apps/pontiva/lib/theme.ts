import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, use, useSyncExternalStore } from 'react';
import { Dimensions, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { palettes, type Palette } from '@/constants/palette';
import { roomyFrom, tabletFrom, wideFrom } from '@/constants/tokens';

type Scheme = keyof typeof palettes;

export const useAppearance = create(
  persist<{ choice: Scheme | 'system' }>(() => ({ choice: 'system' }), {
    name: 'pontiva.appearance',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const SchemeContext = createContext<Scheme>('light');

export const usePalette = (): Palette => palettes[use(SchemeContext)];

/** Makes a hook for a style sheet that depends on the palette. Both versions are built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return sheets[use(SchemeContext)];
  };
}

function onResize(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/** A phone on its side is as wide as a tablet, but too low for a table under its filters. */
const lowestTablet = 600;

function isPhone(): boolean {
  const [{ width }, screen] = [Dimensions.get('window'), Dimensions.get('screen')];
  return width < (Math.min(screen.width, screen.height) < lowestTablet ? wideFrom : tabletFrom);
}

/** False on a tablet too, which has a phone's tabs around a wide screen's content. */
export function useIsPhone(): boolean {
  return useSyncExternalStore(onResize, isPhone);
}

export function useIsWide(): boolean {
  return useSyncExternalStore(onResize, () => Dimensions.get('window').width >= wideFrom);
}

export function useIsRoomy(): boolean {
  return useSyncExternalStore(onResize, () => Dimensions.get('window').width >= roomyFrom);
}
