import type { Paint } from '@/constants/palette';

export interface PlotSize {
  width: number;
  height: number;
}

export interface RowBar {
  key: string;
  name: string;
  value: number;
  /** Written at the bar's end. */
  text: string;
  paint: Paint;
  stressed?: boolean;
}

/** A horizontal bar for each row. Two of the same height line up side by side. */
export interface RowsPlot {
  kind: 'rows';
  label: string;
  bars: RowBar[];
  heading?: string;
  namesHeading?: string;
  /** The share of the width that names may take. Zero leaves them out. */
  namesShare: number;
}

export interface PlotSeries {
  name: string;
  paint: Paint;
  dashed?: boolean;
  /** One for each step. */
  values: number[];
}

export interface TimePlot {
  kind: 'lines' | 'columns';
  label: string;
  steps: string[];
  series: PlotSeries[];
  valueInWords: (value: number) => string;
}

export type Plot = RowsPlot | TimePlot;
