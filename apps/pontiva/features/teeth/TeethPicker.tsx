import {
  anatomicalName,
  chartedTeeth,
  chartSize,
  neighboursOf,
  toothNear,
} from '@pontiva/domain/chart-layout';
import { everyTooth, lowerArch, teethFromTo, teethInWords, upperArch } from '@pontiva/domain/teeth';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Flex';
import { Tappable } from '@/components/ui/Tappable';
import { corner, gutter, touchTarget } from '@/constants/tokens';
import { onKeys } from '@/lib/key-strokes';
import { useIsWide } from '@/lib/theme';
import { ArchDrawing } from './FdiChart';

interface TeethPickerOptions {
  teeth: readonly number[];
  onChange: (teeth: number[]) => void;
}

/** On a phone a round view takes touches in its corners too, which must not reach a neighbour. */
const spot = Platform.select({ web: 36.5, default: 26 });
const [scaleForMouse, largestScale] = [0.88, 1.25];
const fromCardEdge = 5;

const styles = StyleSheet.create({
  chart: { alignSelf: 'center' },
  untouchable: { pointerEvents: 'none' },
  tooth: { position: 'absolute', borderRadius: corner.pill },
  palate: {
    position: 'absolute',
    top: '17%',
    bottom: '17%',
    left: '21%',
    right: '21%',
    pointerEvents: 'box-none',
  },
  arch: {
    minHeight: touchTarget,
    paddingHorizontal: 12,
    justifyContent: 'center',
    borderRadius: corner.field,
  },
});

/** For fingers the chart grows as far as its card goes, over the card's padding. */
function useChartScale(): number {
  const room = useWindowDimensions().width - 2 * (gutter + fromCardEdge);
  return useIsWide() ? scaleForMouse : Math.min(Math.max(room / chartSize.width, 1), largestScale);
}

/** The chart as a field. It is one tab stop: arrows move, Space picks, and Shift makes a range. */
export function TeethPicker({ teeth, onChange }: TeethPickerOptions): ReactNode {
  const scale = useChartScale();
  const side = spot * scale;
  const [spots] = useState(() => new Map<number, View | null>());
  const [focused, setFocused] = useState(teeth[0] ?? 11);
  const [lastPicked, setLastPicked] = useState<number>();
  const [ranging, setRanging] = useState(false);
  const rangeStart = teeth.find((tooth) => tooth === lastPicked);

  function mark(some: readonly number[], marked: boolean): void {
    onChange(
      everyTooth.filter((tooth) => (some.includes(tooth) ? marked : teeth.includes(tooth))).sort(),
    );
  }

  function pick(tooth: number, asRange: boolean): void {
    setLastPicked(tooth);
    if (!asRange || rangeStart === undefined)
      return mark([tooth], asRange || !teeth.includes(tooth));
    mark([tooth, ...teethFromTo(rangeStart, tooth)], true);
    setRanging(false);
  }

  function keysOn(tooth: number): object {
    const towards =
      (way: keyof ReturnType<typeof neighboursOf>) =>
      ({ shiftKey }: { shiftKey: boolean }): void => {
        const next = neighboursOf(tooth)[way];
        if (shiftKey) mark([tooth, next], true);
        spots.get(next)?.focus();
      };
    return onKeys({
      ArrowLeft: towards('left'),
      ArrowRight: towards('right'),
      ArrowUp: towards('up'),
      ArrowDown: towards('down'),
      ' ': ({ shiftKey }) => pick(tooth, ranging || shiftKey),
    });
  }

  const prompt =
    rangeStart === undefined ? 'Pick the first tooth' : `From ${rangeStart} to which tooth?`;
  return (
    <View role="group" aria-label="Teeth" style={styles.chart}>
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) => {
          const tooth = toothNear(nativeEvent.locationX / scale, nativeEvent.locationY / scale);
          if (tooth) pick(tooth, ranging || holdsShift(nativeEvent));
        }}
      >
        <View style={styles.untouchable}>
          <ArchDrawing teeth={teeth} width={chartSize.width * scale} />
        </View>
      </View>
      {chartedTeeth.map(({ tooth, x, y }) => (
        <Tappable
          key={tooth}
          ref={(view) => void spots.set(tooth, view)}
          role="checkbox"
          aria-label={`Tooth ${tooth}, ${anatomicalName(tooth)}`}
          aria-checked={teeth.includes(tooth)}
          tabIndex={tooth === focused ? 0 : -1}
          onFocus={() => setFocused(tooth)}
          onPress={({ nativeEvent }) => pick(tooth, ranging || holdsShift(nativeEvent))}
          {...keysOn(tooth)}
          style={[
            styles.tooth,
            { width: side, height: side, left: x * scale - side / 2, top: y * scale - side / 2 },
          ]}
        />
      ))}
      <Column align="center" justify="space-between" style={styles.palate}>
        <WholeArch name="upper" arch={upperArch} teeth={teeth} onMark={mark} />
        <Column gap={4} align="center">
          <AppText
            centred
            aria-live="polite"
            numberOfLines={4}
            variant={teeth.length > 0 && !ranging ? 'heading' : 'body'}
            paint={teeth.length > 0 ? 'ink' : 'softInk'}
          >
            {ranging ? prompt : teethInWords(teeth) || 'Pick the teeth'}
          </AppText>
          <Row gap={4} justify="center">
            <Chip label="Range" chosen={ranging} onPress={() => setRanging(!ranging)} />
            {teeth.length > 0 && <Button kind="plain" label="Clear" onPress={() => onChange([])} />}
          </Row>
        </Column>
        <WholeArch name="lower" arch={lowerArch} teeth={teeth} onMark={mark} />
      </Column>
    </View>
  );
}

/** Only a browser's pointer events tell, and a press by Enter brings none. */
function holdsShift(event: object = {}): boolean {
  return 'shiftKey' in event && event.shiftKey === true;
}

interface WholeArchOptions {
  name: string;
  arch: number[];
  teeth: readonly number[];
  onMark: (arch: number[], marked: boolean) => void;
}

function WholeArch({ name, arch, teeth, onMark }: WholeArchOptions): ReactNode {
  const whole = arch.every((tooth) => teeth.includes(tooth));
  return (
    <Tappable
      aria-label={`Whole ${name} arch`}
      aria-pressed={whole}
      onPress={() => onMark(arch, !whole)}
      style={styles.arch}
    >
      <AppText variant="overline" paint="brand">
        {name}
      </AppText>
    </Tappable>
  );
}
