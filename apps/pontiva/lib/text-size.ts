import { use } from 'react';
import { Platform, StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { modestTextScale } from '@/constants/tokens';
import { RoomContext } from './theme';

/** How much larger than usual the person wants text. A width that holds text is multiplied by it. */
export const useTextScale = (): number => use(RoomContext).textScale;

/** For icons and drawings, which grow less than text does. */
export const useModestScale = (): number => Math.min(useTextScale(), modestTextScale);

/** True when text is so large for the window that a line holds only a few words. */
export const useIsCramped = (): boolean => use(RoomContext).cramped;

/** A phone enlarges text by itself. A browser leaves sizes in pixels alone, and needs this style. */
export function enlargedInBrowser(style: StyleProp<TextStyle>, scale: number): TextStyle | null {
  if (scale === 1 || Platform.OS !== 'web') return null;
  const { fontSize, lineHeight } = StyleSheet.flatten(style ?? {});
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}
