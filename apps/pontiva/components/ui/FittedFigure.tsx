import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Paint } from '@/constants/palette';
import { textStyles } from '@/constants/tokens';
import { useTextScale } from '@/lib/text-size';
import { useMeasuredWidth } from '@/lib/use-measured-width';
import { AppText, largestScaleOf } from './AppText';

/** A tabular digit's width, as a share of its size. */
const digitWidth = 0.64;

/** A large figure that gets smaller rather than lose a digit. */
export function FittedFigure({ text, paint }: { text: string; paint?: Paint }): ReactNode {
  const [width, onLayout] = useMeasuredWidth();
  const scale = Math.min(useTextScale(), largestScaleOf('figure'));
  const fitting = (width || Infinity) / (text.length * digitWidth * scale);
  return (
    <View onLayout={onLayout}>
      <AppText
        variant="figure"
        paint={paint}
        numberOfLines={1}
        style={{ fontSize: Math.min(textStyles.figure.fontSize, fitting) }}
      >
        {text}
      </AppText>
    </View>
  );
}
