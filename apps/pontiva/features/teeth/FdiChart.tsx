import { archCaptions, chartedTeeth, chartSize, sideCaptions } from '@pontiva/domain/chart-layout';
import { teethInWords } from '@pontiva/domain/teeth';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';
import { typeface } from '@/constants/tokens';
import { useModestScale } from '@/lib/text-size';
import { usePalette } from '@/lib/theme';

interface FdiChartOptions {
  teeth: readonly number[];
  width?: number;
}

const lettering = { fontFamily: typeface.semibold, fontSize: 14, textAnchor: 'middle' } as const;
const toBaseline = 5;

/** The bare drawing, which says nothing to a screen reader. */
export function ArchDrawing({
  teeth,
  width = chartSize.width,
  namesArches,
}: FdiChartOptions & { namesArches?: boolean }): ReactNode {
  const palette = usePalette();
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * chartSize.height) / chartSize.width}
      viewBox={`0 0 ${chartSize.width} ${chartSize.height}`}
    >
      {chartedTeeth.map(({ tooth, x, y, outline }) => {
        const marked = teeth.includes(tooth);
        return (
          <G key={tooth}>
            <Path
              d={outline}
              fill={marked ? palette.brand : palette.page}
              stroke={marked ? palette.brand : palette.firmLine}
            />
            <Text
              {...lettering}
              x={x}
              y={y + toBaseline}
              fill={marked ? palette.onBrand : palette.quiet}
            >
              {tooth}
            </Text>
          </G>
        );
      })}
      {[...sideCaptions, ...(namesArches ? archCaptions : [])].map(({ words, x, y }) => (
        <Text key={words} {...lettering} x={x} y={y + toBaseline} fill={palette.softInk}>
          {words}
        </Text>
      ))}
    </Svg>
  );
}

/** A picture of both arches with some teeth marked. */
export function FdiChart({ teeth, width = 200 }: FdiChartOptions): ReactNode {
  return (
    <View
      role="img"
      aria-label={`Tooth chart: ${teethInWords(teeth) || 'no teeth marked'}`}
      style={{ alignSelf: 'center' }}
    >
      <ArchDrawing namesArches teeth={teeth} width={width * useModestScale()} />
    </View>
  );
}
