import { lazy, Suspense, type ReactNode } from 'react';
import { View } from 'react-native';
import { useMeasuredWidth } from '@/lib/use-measured-width';
import type { Plot } from './plots';

const DrawnPlot = lazy(() => import('./DrawnPlot'));

/** The height that a plot of `count` rows needs. */
export const heightOfRows = (count: number): number => 18 + 30 * count;

/** A chart as wide as its parent. It holds its place while the chart library loads. */
export function LazyPlot({ plot, height }: { plot: Plot; height: number }): ReactNode {
  const [width, onLayout] = useMeasuredWidth();
  return (
    <View onLayout={onLayout} style={{ height, overflow: 'hidden' }}>
      <Suspense>{width > 0 && <DrawnPlot plot={plot} width={width} height={height} />}</Suspense>
    </View>
  );
}
