import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { corner, gutter, touchTarget } from '@/constants/tokens';
import { themedStyles, useIsWide } from '@/lib/theme';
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

const useStyles = themedStyles((palette) => ({
  target: {
    minHeight: touchTarget,
    justifyContent: 'center',
    borderRadius: corner.pill,
    maxWidth: 260,
    flexShrink: 1,
  },
  chip: {
    minHeight: 34,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  chosen: { backgroundColor: palette.brand, borderColor: palette.brand },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -gutter },
  stripContent: { gap: 8, paddingHorizontal: gutter, alignItems: 'center' },
}));

export function Chip({ label, count, chosen, leading, endIcon, ...rest }: ChipOptions): ReactNode {
  const styles = useStyles();
  const paint = chosen ? 'onBrand' : 'ink';
  return (
    <Tappable aria-pressed={chosen} {...rest} style={styles.target}>
      <View style={[styles.chip, chosen && styles.chosen]}>
        {leading}
        <AppText variant="medium" paint={paint} numberOfLines={1}>
          {count ? `${label} ${count.toLocaleString()}` : label}
        </AppText>
        {endIcon && <Icon name={endIcon} size={14} paint={paint} />}
      </View>
    </Tappable>
  );
}

/** A page's filters: they wrap on wide screens, and scroll sideways on phones. */
export function ChipStrip({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  if (useIsWide())
    return (
      <Row wrap style={{ rowGap: 0 }}>
        {children}
      </Row>
    );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}
