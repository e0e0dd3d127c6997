import { lazy, Suspense, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsCramped, useModestScale, useTextScale } from '@/lib/text-size';
import { useMeasuredWidth } from '@/lib/use-measured-width';
import { AppText } from '../ui/AppText';
import type { Plot } from './plots';

function MissingPlot(): ReactNode {
  return <AppText paint="softInk">The chart did not load. Reload the page to see it.</AppText>;
}

const DrawnPlot = lazy(() =>
  import('./DrawnPlot').then(
    ({ DrawnPlot }) => ({ default: DrawnPlot }),
    () => ({ default: MissingPlot }),
  ),
);

/** The height that a plot of `count` rows needs. */
export const heightOfRows = (count: number): number => 18 + 30 * count;

/** A chart as wide as its parent. It holds its place while the chart library loads. */
export function LazyPlot({ plot, height }: { plot: Plot; height: number }): ReactNode {
  const [width, onLayout] = useMeasuredWidth();
  // Text in a drawing ignores the device's text size, so the whole drawing is enlarged.
  const [textScale, modestScale] = [useTextScale(), useModestScale()];
  const scale = useIsCramped() ? modestScale : textScale;
  const size = { width: width / scale, height };
  return (
    <View onLayout={onLayout} style={{ height: height * scale, overflow: 'hidden' }}>
      <View style={[size, { transformOrigin: 'top left', transform: [{ scale }] }]}>
        <Suspense>{width > 0 && <DrawnPlot plot={plot} {...size} />}</Suspense>
      </View>
    </View>
  );
}
