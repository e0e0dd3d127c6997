import type { ReactNode } from 'react';
import { heightOfRows, LazyPlot } from '@/components/charts/LazyPlot';
import type { Plot } from '@/components/charts/plots';
import { SeriesKey } from '@/components/charts/SeriesKey';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Sums, type Sum } from '../finance/Sums';

/** The upper half of a report: its totals and its chart. */
export function ReportChart({
  sums,
  plot,
  note,
}: {
  sums: Sum[];
  plot: Plot;
  note?: string | false;
}): ReactNode {
  return (
    <Card style={{ gap: 4 }}>
      <Sums sums={sums} />
      <LazyPlot plot={plot} height={plot.kind === 'rows' ? heightOfRows(plot.bars.length) : 240} />
      {plot.kind !== 'rows' && <SeriesKey plot={plot} />}
      {note ? (
        <AppText variant="caption" paint="softInk">
          {note}
        </AppText>
      ) : null}
    </Card>
  );
}
