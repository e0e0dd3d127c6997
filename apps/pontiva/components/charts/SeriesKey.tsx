import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/lib/theme';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import type { TimePlot } from './plots';

const marks = StyleSheet.create({
  lines: { width: 12, height: 2 },
  columns: { width: 10, height: 10, borderRadius: 3 },
  dash: { width: 5 },
});

/** Says which line or column is which. */
export function SeriesKey({ plot }: { plot: TimePlot }): ReactNode {
  const palette = usePalette();
  return (
    <Row gap={12} style={{ flexShrink: 1, rowGap: 0 }}>
      {plot.series.map(({ name, paint, dashed }) => {
        const mark = (
          <View
            style={[marks[plot.kind], dashed && marks.dash, { backgroundColor: palette[paint] }]}
          />
        );
        return (
          <Row key={name} gap={4}>
            <Row gap={2}>
              {mark}
              {dashed && mark}
            </Row>
            <AppText variant="caption" paint="softInk">
              {name}
            </AppText>
          </Row>
        );
      })}
    </Row>
  );
}
