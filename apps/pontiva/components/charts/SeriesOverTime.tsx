import type { ReactNode } from 'react';
import { BarChart, LineChart } from 'react-native-chart-kit/v2';
import { textStyles } from '@/constants/tokens';
import { usePalette } from '@/lib/theme';
import { plotTheme } from './plot-theme';
import type { PlotSize, TimePlot } from './plots';

/** Without it, a chart of nothing but zeros would run from -1 to 1. */
const lowestTop = 100;

export function SeriesOverTime({
  kind,
  label,
  steps,
  series,
  valueInWords,
  width,
  height,
}: TimePlot & PlotSize): ReactNode {
  const palette = usePalette();
  const everyValue = series.flatMap(({ values }) => values);
  const data = steps.map((step, index): Record<string, unknown> => ({
    step,
    ...Object.fromEntries(series.map(({ name, values }) => [name, values[index]])),
  }));
  const shared = {
    accessibilityLabel: label,
    data,
    xKey: 'step',
    series: series.map(({ name, paint, dashed }) => ({
      yKey: name,
      color: palette[paint],
      strokeWidth: dashed ? 2 : 2.5,
      strokeDasharray: dashed ? [4, 6] : undefined,
    })),
    width,
    height,
    theme: plotTheme(palette, textStyles.overline.fontSize),
    yDomain: {
      min: Math.min(0, ...everyValue),
      max: Math.max(lowestTop, ...everyValue),
      nice: true,
    },
    formatYLabel: valueInWords,
    showHorizontalGridLines: true,
    legend: false,
  };
  return kind === 'lines' ? (
    <LineChart
      {...shared}
      showDots={false}
      labelStrategy="skip"
      labelMinGap={40}
      edgeLabelPolicy="shift"
    />
  ) : (
    <BarChart {...shared} barRadius={3} barWidthRatio={Math.min(0.72, steps.length / 6)} />
  );
}
