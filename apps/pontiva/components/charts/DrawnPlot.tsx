import type { ReactNode } from 'react';
import type { Plot, PlotSize } from './plots';
import { RowBars } from './RowBars';
import { SeriesOverTime } from './SeriesOverTime';

/** The one way into the chart library. Only LazyPlot imports it. */
export function DrawnPlot({ plot, ...size }: { plot: Plot } & PlotSize): ReactNode {
  return plot.kind === 'rows' ? (
    <RowBars {...plot} {...size} />
  ) : (
    <SeriesOverTime {...plot} {...size} />
  );
}
