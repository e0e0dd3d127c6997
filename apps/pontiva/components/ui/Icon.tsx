import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { Paint } from '@/constants/palette';
import { useModestScale } from '@/lib/text-size';
import { usePalette } from '@/lib/theme';

export type Glyph = keyof typeof Ionicons.glyphMap;

/** Decoration only: whatever holds it carries the label. */
export function Icon({
  name,
  size = 20,
  paint = 'ink',
}: {
  name: Glyph;
  size?: number;
  paint?: Paint;
}): ReactNode {
  return (
    <Ionicons aria-hidden name={name} size={size * useModestScale()} color={usePalette()[paint]} />
  );
}
