import { createContext, use, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { corner, gutter, touchTarget } from '@/constants/tokens';
import { useModestScale } from '@/lib/text-size';
import { themedStyles, useIsPhone } from '@/lib/theme';
import { useMeasuredWidth } from '@/lib/use-measured-width';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface ChipOptions extends Omit<TappableProps, 'children'> {
  label: string;
  /** Shown after the label, unless it is zero. */
  count?: number;
  chosen?: boolean;
  leading?: ReactNode;
  endIcon?: Glyph;
}

const widest = 260;

const useStyles = themedStyles((palette) => ({
  target: {
    minHeight: touchTarget,
    justifyContent: 'center',
    borderRadius: corner.pill,
    flexShrink: 1,
    // The focus ring lies in the room around the chip, where a strip can't cut it off.
    paddingHorizontal: 4,
    marginHorizontal: -4,
    outlineOffset: -2,
  },
  chip: {
    minHeight: 34,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: touchTarget / 2,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  chosen: { backgroundColor: palette.brand, borderColor: palette.brand },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -gutter },
  wrapping: { rowGap: 0, flexShrink: 1 },
  stripContent: { flexDirection: 'row', gap: 8, paddingHorizontal: gutter, alignItems: 'center' },
}));

/** How a chip asks the strip around it to scroll to it. */
const Revealing = createContext<((chip: View) => void) | null>(null);

export function Chip({ label, count, chosen, leading, endIcon, ...rest }: ChipOptions): ReactNode {
  const [styles, reveal] = [useStyles(), use(Revealing)];
  const pill = useRef<View>(null);
  useEffect(() => {
    if (chosen && pill.current) reveal?.(pill.current);
  }, [chosen, label, count, reveal]);
  const maxWidth = widest * useModestScale();
  const paint = chosen ? 'onBrand' : 'ink';
  return (
    <Tappable aria-pressed={chosen} {...rest} style={[styles.target, { maxWidth }]}>
      <View ref={pill} style={[styles.chip, chosen && styles.chosen]}>
        {leading}
        <AppText variant="medium" paint={paint} numberOfLines={1}>
          {count ? `${label} ${count.toLocaleString()}` : label}
        </AppText>
        {endIcon && <Icon name={endIcon} size={14} paint={paint} />}
      </View>
    </Tappable>
  );
}

export function WrappingChips({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap style={useStyles().wrapping}>
      <Revealing value={null}>{children}</Revealing>
    </Row>
  );
}

/** Enough of the next chip to show that there is one. */
const glimpse = 40;

function ScrollingChips({ children }: { children: ReactNode }): ReactNode {
  const [styles, [width, onLayout]] = [useStyles(), useMeasuredWidth()];
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrolled = useRef(0);
  const reveal = useCallback(
    (chip: View) => {
      if (!content.current || width === 0) return;
      chip.measureLayout(content.current, (left, _top, chipWidth) => {
        const least = Math.max(scrolled.current, left + chipWidth + glimpse - width);
        scroller.current?.scrollTo({ x: Math.max(0, Math.min(least, left - glimpse)) });
      });
    },
    [width],
  );
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.x)}
      onLayout={onLayout}
      style={styles.strip}
    >
      <View ref={content} collapsable={false} style={styles.stripContent}>
        <Revealing value={reveal}>{children}</Revealing>
      </View>
    </ScrollView>
  );
}

/** A page's filters. On a phone they scroll sideways, keeping the chosen one in view; elsewhere they wrap. */
export function ChipStrip({ children }: { children: ReactNode }): ReactNode {
  const Strip = useIsPhone() ? ScrollingChips : WrappingChips;
  return <Strip>{children}</Strip>;
}
