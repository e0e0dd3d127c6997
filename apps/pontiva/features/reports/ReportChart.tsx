import type { ReactNode } from 'react';
import { heightOfRows, LazyPlot } from '@/components/charts/LazyPlot';
import type { Plot } from '@/components/charts/plots';
import { SeriesKey } from '@/components/charts/SeriesKey';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Sums, type Sum } from '@/components/ui/Sums';
import { useIsWide } from '@/lib/theme';

/** The upper half of a report: its totals and its chart. */
export function ReportChart({
  sums,
  plot,
  secondPlot,
  note,
}: {
  sums: Sum[];
  plot: Plot;
  /** The same figures, grouped another way. */
  secondPlot?: Plot;
  note?: string | false;
}): ReactNode {
  const [wide, plots] = [useIsWide(), secondPlot ? [plot, secondPlot] : [plot]];
  const Plots = wide ? Row : Column;
  return (
    <Card style={{ gap: 4 }}>
      <Sums sums={sums} />
      <Plots gap={16} align="stretch" style={{ marginTop: 8 }}>
        {plots.map((shown) => (
          <Column key={shown.label} grow={wide}>
            <LazyPlot
              plot={shown}
              height={shown.kind === 'rows' ? heightOfRows(shown.bars.length) : 240}
            />
          </Column>
        ))}
      </Plots>
      {plot.kind !== 'rows' && <SeriesKey plot={plot} />}
      {note ? (
        <AppText variant="caption" paint="softInk">
          {note}
        </AppText>
      ) : null}
    </Card>
  );
}
