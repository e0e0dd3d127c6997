import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { palettes, type Palette } from '@/constants/palette';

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

/** How much the window holds at the person's text size. `constants/tokens.ts` has the widths. */
export const RoomContext = createContext({
  textScale: 1,
  cramped: false,
  phone: true,
  wide: false,
  roomy: false,
});

/** False on a tablet too, which has a phone's tabs around a wide screen's content. */
export const useIsPhone = (): boolean => use(RoomContext).phone;
export const useIsWide = (): boolean => use(RoomContext).wide;
export const useIsRoomy = (): boolean => use(RoomContext).roomy;
