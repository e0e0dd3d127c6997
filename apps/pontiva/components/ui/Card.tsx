import { createContext, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { corner, gutter } from '@/constants/tokens';
import { useIsCramped } from '@/lib/text-size';
import { themedStyles } from '@/lib/theme';
import { Heading } from './AppText';
import { Row } from './Flex';
import { Tappable } from './Tappable';

interface CardOptions {
  title?: string;
  /** Sits opposite the title, as a badge or a chip does. */
  aside?: ReactNode;
  /** Plain or icon buttons, in the same place. */
  action?: ReactNode;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  /** Outlines it in red, as a late order is. */
  alarming?: boolean;
  /** For rows that run from edge to edge. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Tells what stands in for the rows to keep its own distance from the edges. */
export const InFlushCard = createContext(false);

const useStyles = themedStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.line,
    padding: gutter,
    gap: 12,
    boxShadow: `0 1px 3px -1px ${palette.shadow}`,
  },
  alarming: { borderColor: palette.alarmLine },
  flush: { padding: 0, gap: 0, overflow: 'hidden' },
  head: { rowGap: 12 },
  flushHead: { padding: gutter },
  // A plain button's words end where the card's content does.
  action: { marginRight: -8 },
  opposite: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  // The action keeps its full touch target without making the title's row taller.
  inTitleRow: { marginVertical: -12 },
}));

export function Card({
  title,
  aside,
  action,
  onPress,
  alarming,
  flush,
  style,
  children,
}: CardOptions): ReactNode {
  const [styles, cramped] = [useStyles(), useIsCramped()];
  const look = [styles.card, alarming && styles.alarming, flush && styles.flush, style];
  const opposite = [styles.opposite, !cramped && styles.inTitleRow];
  if (onPress)
    return (
      <Tappable onPress={onPress} style={look}>
        {children}
      </Tappable>
    );
  return (
    <View role={title ? 'region' : undefined} aria-label={title} style={look}>
      {title !== undefined && (
        <Row
          wrap
          justify="space-between"
          style={[!cramped && styles.head, flush && styles.flushHead]}
        >
          <Heading>{title}</Heading>
          {aside ? <View style={opposite}>{aside}</View> : null}
          {action ? <View style={[opposite, styles.action]}>{action}</View> : null}
        </Row>
      )}
      <InFlushCard value={Boolean(flush)}>{children}</InFlushCard>
    </View>
  );
}
