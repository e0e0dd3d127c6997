import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Paint } from '@/constants/palette';
import { largestFontSize, largestTextScale, textStyles } from '@/constants/tokens';
import { enlargedInBrowser, useTextScale } from '@/lib/text-size';
import { usePalette } from '@/lib/theme';
import { useGrowing } from './Flex';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  paint?: Paint;
  /** Tabular and right-aligned, as money and counts are. */
  numeric?: boolean;
  /** Takes the room that is left in its row. */
  grow?: boolean;
  centred?: boolean;
  maxFontSizeMultiplier?: number;
}

const styles = StyleSheet.create({
  ...textStyles,
  base: { flexShrink: 1, minWidth: 0 },
  numeric: { fontVariant: ['tabular-nums'], textAlign: 'right', flexShrink: 0 },
  centred: { textAlign: 'center' },
});

export const largestScaleOf = (variant: keyof typeof textStyles): number =>
  Math.min(largestTextScale, largestFontSize / textStyles[variant].fontSize);

export function AppText({
  variant = 'body',
  paint = 'ink',
  numeric,
  grow,
  centred,
  style,
  numberOfLines,
  maxFontSizeMultiplier = largestScaleOf(variant),
  ...rest
}: AppTextProps): ReactNode {
  const [color, growing] = [usePalette()[paint], useGrowing()];
  const scale = Math.min(useTextScale(), maxFontSizeMultiplier);
  return (
    <Text
      {...rest}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      // Larger text gets more lines, so that it says as much.
      numberOfLines={numberOfLines && numberOfLines * Math.round(scale)}
      style={[
        styles.base,
        styles[variant],
        numeric && styles.numeric,
        grow && growing,
        centred && styles.centred,
        { color },
        style,
        enlargedInBrowser([styles[variant], style], scale),
      ]}
    />
  );
}

/** Text that screen readers can jump to. A page's title is level 1. */
export function Heading({ level = 2, ...rest }: AppTextProps & { level?: 1 | 2 | 3 }): ReactNode {
  return (
    <AppText
      role="heading"
      aria-level={level}
      variant={level === 1 ? 'title' : 'heading'}
      {...rest}
    />
  );
}
