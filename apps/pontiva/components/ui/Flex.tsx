import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useIsCramped } from '@/lib/text-size';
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
  // Over half a phone's width, so that its row wraps before it is squeezed to a word a line.
  growUnsqueezed: { flex: 1, minWidth: 184 },
});

/** The style of whatever takes the room that is left in its row. */
export const useGrowing = (): typeof styles.grow =>
  useIsCramped() ? styles.growUnsqueezed : styles.grow;

export function Column({ gap = 12, align, justify, grow, style, ...rest }: FlexProps): ReactNode {
  const growing = useGrowing();
  return (
    <View
      {...rest}
      style={[{ gap, alignItems: align, justifyContent: justify }, grow && growing, style]}
    />
  );
}

/** Under large text it wraps, unless `wrap` is false. */
export function Row({ wrap, style, ...rest }: FlexProps & { wrap?: boolean }): ReactNode {
  const cramped = useIsCramped();
  return (
    <Column
      gap={8}
      align="center"
      {...rest}
      style={[styles.row, (wrap ?? cramped) && styles.wrap, style]}
    />
  );
}

export function Rule(): ReactNode {
  return <View style={{ height: 1, backgroundColor: usePalette().faintLine }} />;
}
