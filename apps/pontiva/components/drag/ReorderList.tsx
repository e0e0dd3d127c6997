import { useRef, useState, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { corner, touchTarget } from '@/constants/tokens';
import { themedStyles } from '@/lib/theme';
import { IconButton } from '../ui/Button';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Draggable } from './Draggable';
import { placeAfterDrag, withItemMoved } from './reordering';

interface ReorderListOptions<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Names the item on its handle and buttons: "Drag Glaze", "Move Glaze up". */
  nameOf: (item: Item) => string;
  /** Show the new order at once, or the row jumps back until it is saved. */
  onReorder: (items: Item[]) => void;
  disabled?: boolean;
  /** The row between its handle and its buttons. */
  children: (item: Item, index: number) => ReactNode;
  /** After the buttons, such as a menu. */
  after?: (item: Item) => ReactNode;
}

interface Shift {
  from: number;
  to: number;
  height: number;
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', borderRadius: corner.field },
  lifted: { zIndex: 1, backgroundColor: palette.card, boxShadow: `0 4px 16px ${palette.shadow}` },
  buttons: { marginLeft: 'auto' },
  handle: {
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

function roomMade({ from, to, height }: Shift, index: number): number {
  if (index > from && index <= to) return -height;
  return index < from && index >= to ? height : 0;
}

/** A short list that is put in order by dragging a handle, or by its up and down buttons. */
export function ReorderList<Item>({
  items,
  keyOf,
  nameOf,
  onReorder,
  disabled,
  children,
  after,
}: ReorderListOptions<Item>): ReactNode {
  const styles = useStyles();
  const [heights] = useState(() => new Map<string, number>());
  const [distance] = useState(() => new Animated.Value(0));
  const [shift, setShift] = useState<Shift>();
  const drag = useRef({ startY: 0, to: 0 });
  const move = (from: number, to: number): void => onReorder(withItemMoved(items, from, to));

  function carry(from: number, pointerY: number): void {
    const rows = items.map((item) => heights.get(keyOf(item)) ?? touchTarget);
    const to = placeAfterDrag(rows, from, pointerY - drag.current.startY);
    distance.setValue(pointerY - drag.current.startY);
    drag.current.to = to;
    setShift((last) => (last?.to === to ? last : { from, to, height: rows[from] ?? 0 }));
  }

  return (
    <View role="list">
      {items.map((item, index) => {
        const lifted = shift?.from === index;
        const translateY = lifted ? distance : shift ? roomMade(shift, index) : 0;
        return (
          <Animated.View
            key={keyOf(item)}
            role="listitem"
            onLayout={({ nativeEvent }) => heights.set(keyOf(item), nativeEvent.layout.height)}
            style={[styles.row, lifted && styles.lifted, { transform: [{ translateY }] }]}
          >
            <Draggable
              disabled={disabled}
              onLift={({ absoluteY }) => {
                drag.current.startY = absoluteY;
                carry(index, absoluteY);
              }}
              onCarry={({ absoluteY }) => carry(index, absoluteY)}
              onRelease={(dropped) => {
                setShift(undefined);
                if (dropped && drag.current.to !== index) move(index, drag.current.to);
              }}
            >
              <View role="img" aria-label={`Drag ${nameOf(item)}`} style={styles.handle}>
                <Icon name="reorder-three-outline" size={22} paint="softInk" />
              </View>
            </Draggable>
            <Row grow>{children(item, index)}</Row>
            <Row gap={0} wrap={false} style={styles.buttons}>
              {(['up', 'down'] as const).map((way) => {
                const to = way === 'up' ? index - 1 : index + 1;
                return (
                  <IconButton
                    key={way}
                    label={`Move ${nameOf(item)} ${way}`}
                    icon={`chevron-${way}`}
                    size={18}
                    paint="softInk"
                    disabled={disabled || to < 0 || to >= items.length}
                    onPress={() => move(index, to)}
                  />
                );
              })}
              {after?.(item)}
            </Row>
          </Animated.View>
        );
      })}
    </View>
  );
}
