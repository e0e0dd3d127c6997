import type { ReactNode } from 'react';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { G, Rect, Text } from 'react-native-svg';
import { textStyles, typeface } from '@/constants/tokens';
import { usePalette } from '@/lib/theme';
import { plotTheme } from './plot-theme';
import type { PlotSize, RowsPlot } from './plots';

const { body, label: figure, overline } = textStyles;

/** Usual widths, as shares of the font's size. */
const [letterWidth, digitWidth] = [0.56, 0.6];
/** What the chart keeps free beside the names and at its right edge. */
const margins = 32;
/** The chart keeps this room for a value axis even when that is hidden. The frame crops it. */
const axisHeight = 34;
const longestName = 30;

function shortened(name: string, letters: number): string {
  const all = [...name];
  return all.length <= letters ? name : all.slice(0, letters).join('').replace(/\s*.$/u, '…');
}

function ColumnHeading({ x, text }: { x: number; text: string | undefined }): ReactNode {
  const { fontFamily, fontSize, letterSpacing } = overline;
  return (
    <Text
      x={x}
      y={fontSize}
      fill={usePalette().softInk}
      {...{ fontFamily, fontSize, letterSpacing }}
    >
      {text?.toUpperCase()}
    </Text>
  );
}

export function RowBars({
  label,
  bars,
  heading,
  namesHeading,
  namesShare,
  width,
  height,
}: RowsPlot & PlotSize): ReactNode {
  const palette = usePalette();
  const longest = (texts: string[]): number => Math.max(...texts.map(({ length }) => length));
  const textRoom = longest(bars.map(({ text }) => text)) * figure.fontSize * digitWidth;
  const nameRoom = Math.min(width * namesShare, width - textRoom - 2 * margins);
  const nameLetters = Math.max(0, Math.floor(nameRoom / (body.fontSize * letterWidth)));
  const names = bars.map(({ name }) => shortened(name, Math.min(nameLetters, longestName)));

  // The scale runs on past the longest bar, to leave room for the text at its end.
  const plotWidth = width - longest(names) * body.fontSize * letterWidth - margins;
  const textShare = Math.min(0.9, textRoom / plotWidth);
  const values = bars.map(({ value }) => value);
  const lowest = Math.min(0, ...values);
  const span = Math.max(0, ...values) - lowest || 1;

  function drawRow({ bar, radius }: BarChartRenderBarProps): ReactNode {
    const row = bars[bar.dataIndex];
    if (!row) return null;
    const middle = bar.y + bar.height / 2;
    const length = Math.max(bar.width, 2);
    return (
      <G fill={palette.ink}>
        {bar.dataIndex === 0 && (
          <>
            <ColumnHeading x={0} text={namesHeading} />
            <ColumnHeading x={bar.x} text={heading} />
          </>
        )}
        <Text
          x={0}
          y={middle + 5}
          fontFamily={row.stressed ? typeface.semibold : typeface.regular}
          fontSize={body.fontSize}
        >
          {names[bar.dataIndex]}
        </Text>
        <Rect
          x={bar.x}
          y={bar.y}
          width={length}
          height={bar.height}
          rx={radius}
          fill={palette[row.value === 0 ? 'line' : row.paint]}
        />
        <Text
          x={bar.x + length + 8}
          y={middle + 4}
          fontFamily={figure.fontFamily}
          fontSize={figure.fontSize}
        >
          {row.text}
        </Text>
      </G>
    );
  }

  return (
    <BarChart
      accessibilityLabel={`${label}: ${bars.map(({ name, text }) => `${name} ${text}`).join(', ')}`}
      orientation="horizontal"
      data={bars.map(({ key, value }) => ({ key, value }))}
      xKey="key"
      yKey="value"
      width={width}
      height={height + axisHeight}
      theme={plotTheme(palette, body.fontSize)}
      yDomain={[lowest, lowest + span / (1 - textShare)]}
      formatXLabel={(_key, index) => names[index] ?? ''}
      showXAxisLabels={false}
      showYAxisLabels={false}
      showHorizontalGridLines={false}
      barWidthRatio={0.54}
      barRadius={4}
      renderBar={drawRow}
    />
  );
}
