import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Paint } from '@/constants/palette';
import { textStyles } from '@/constants/tokens';
import { usePalette } from '@/lib/theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  paint?: Paint;
  /** Tabular and right-aligned, as money and counts are. */
  numeric?: boolean;
  /** Takes the room that is left in its row. */
  grow?: boolean;
  centred?: boolean;
}

const styles = StyleSheet.create({
  ...textStyles,
  base: { flexShrink: 1 },
  numeric: { fontVariant: ['tabular-nums'], textAlign: 'right', flexShrink: 0 },
  grow: { flex: 1 },
  centred: { textAlign: 'center' },
});

export function AppText({
  variant = 'body',
  paint = 'ink',
  numeric,
  grow,
  centred,
  style,
  ...rest
}: AppTextProps): ReactNode {
  const color = usePalette()[paint];
  return (
    <Text
      {...rest}
      style={[
        styles.base,
        styles[variant],
        numeric && styles.numeric,
        grow && styles.grow,
        centred && styles.centred,
        { color },
        style,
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
