import type { LabOverview } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { heightOfRows, LazyPlot } from '@/components/charts/LazyPlot';
import type { TimePlot } from '@/components/charts/plots';
import { SeriesKey } from '@/components/charts/SeriesKey';
import { Card } from '@/components/ui/Card';
import { useFormats } from '@/lib/format';
import { useIsPhone } from '@/lib/theme';

export function RunningRevenueCard({
  overview,
  style,
}: {
  overview: LabOverview;
  style?: ViewStyle;
}): ReactNode {
  const { briefDay, money, briefMoney } = useFormats();
  const { runningRevenue: days, revenueLast30Days, revenuePrevious30Days, stages } = overview;
  // It is as tall as the stages or first steps beside it, within reason.
  const beside = overview.firstSteps.order ? stages.length : 10;
  const rows = useIsPhone() ? 6 : Math.min(Math.max(beside, 7), 14);
  const plot: TimePlot = {
    kind: 'lines',
    label: `Revenue adds up to ${money(revenueLast30Days)} over the last 30 days, against ${money(revenuePrevious30Days)} over the previous 30`,
    steps: days.map(({ date }) => briefDay(date)),
    series: [
      { name: 'Last 30 days', paint: 'brand', values: days.map(({ last }) => Number(last)) },
      {
        name: 'Previous 30',
        paint: 'firmLine',
        dashed: true,
        values: days.map(({ previous }) => Number(previous)),
      },
    ],
    valueInWords: briefMoney,
  };
  return (
    <Card title="Revenue" aside={<SeriesKey plot={plot} />} style={style}>
      <LazyPlot plot={plot} height={heightOfRows(rows)} />
    </Card>
  );
}
