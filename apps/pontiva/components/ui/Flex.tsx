import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { usePalette } from '@/lib/theme';

interface FlexProps extends ViewProps {
  gap?: 0 | 2 | 4 | 8 | 12 | 16 | 20 | 24 | 32;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that is left in its parent. */
  grow?: boolean;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
});

export function Column({ gap = 12, align, justify, grow, style, ...rest }: FlexProps): ReactNode {
  return (
    <View
      {...rest}
      style={[{ gap, alignItems: align, justifyContent: justify }, grow && styles.grow, style]}
    />
  );
}

export function Row({ wrap, style, ...rest }: FlexProps & { wrap?: boolean }): ReactNode {
  return (
    <Column gap={8} align="center" {...rest} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

export function Rule(): ReactNode {
  return <View style={{ height: 1, backgroundColor: usePalette().faintLine }} />;
}
