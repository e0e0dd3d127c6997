import { byUrgency, columnOf, stepInto } from '@pontiva/domain/board';
import type { Board, OrderSummary } from '@pontiva/queries/models';
import { selectionAsync } from 'expo-haptics';
import { useDeferredValue, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { corner, gutter, wideGutter } from '@/constants/tokens';
import { useTextScale } from '@/lib/text-size';
import { themedStyles, useIsWide } from '@/lib/theme';
import { useAllWithQueuedMoves, useMoveOrder } from '../offline/moves';
import { MoveSheet } from '../orders/MoveSheet';
import { CardFace } from './CardFace';
import { Lane, lanePadding, type Welcome } from './Lane';
import { laneGap, layOutLanes, scrollToShow } from './lane-geometry';
import { useCardDrag } from './use-card-drag';

const useStyles = themedStyles((palette) => ({
  frame: { flex: 1 },
  scroller: { outlineOffset: -2 },
  lanes: { gap: laneGap, paddingBottom: 12, height: '100%' },
  carried: {
    position: 'absolute',
    pointerEvents: 'none',
    borderRadius: corner.field,
    backgroundColor: palette.card,
    boxShadow: `0 12px 28px ${palette.shadow}`,
  },
}));

/** Only these get their cards in the first frame, so that the board shows sooner. */
const lanesInView = { wide: 5, phone: 2 };

function welcomeFor(order: OrderSummary | undefined, column: string, over: boolean): Welcome {
  if (!order || columnOf(order) === column) return 'none';
  if (!stepInto(order, column)) return 'refuses';
  return over ? 'takes' : 'accepts';
}

/** It opens at the first lane that holds work. */
export function BoardLanes({
  board: { columns, items },
  onEndReached,
}: {
  board: Board;
  onEndReached: () => void;
}): ReactNode {
  const [styles, wide, move] = [useStyles(), useIsWide(), useMoveOrder()];
  const [frameWidth, setFrameWidth] = useState(0);
  const [choosingFor, setChoosingFor] = useState<string>();
  const orders = useAllWithQueuedMoves(items);
  const lanes = useMemo(
    () =>
      columns.map((column) => ({
        column,
        orders: orders.filter((order) => columnOf(order) === column.id).sort(byUrgency),
      })),
    [columns, orders],
  );

  const layout = layOutLanes(
    frameWidth,
    columns.length,
    wide ? wideGutter : gutter,
    useTextScale(),
  );
  const { grip, carried, over, place, frame, scrolling } = useCardDrag(layout, (order, lane) => {
    const step = columns[lane] && stepInto(order, columns[lane].id);
    if (step) move(order, step);
  });
  const [firstWithWork] = useState(() =>
    Math.max(
      0,
      lanes.findIndex((lane) => lane.orders.length > 0),
    ),
  );
  const [opensAt, scroller] = [frameWidth && scrollToShow(firstWithWork, layout), scrolling.ref];
  useEffect(() => {
    scroller.current?.scrollTo({ x: opensAt, animated: false });
  }, [opensAt, scroller]);
  const filledLanes = useDeferredValue(
    Infinity,
    firstWithWork + (wide ? lanesInView.wide : lanesInView.phone),
  );

  const taker = columns.find(
    ({ id }, lane) => welcomeFor(carried, id, lane === over) === 'takes',
  )?.id;
  useEffect(() => {
    if (taker) selectionAsync().catch(() => undefined);
  }, [taker]);
  const choosing = orders.find(({ id }) => id === choosingFor);

  return (
    <View
      ref={frame}
      style={styles.frame}
      onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        {...scrolling}
        horizontal
        tabIndex={0}
        style={styles.scroller}
        decelerationRate="fast"
        snapToInterval={wide || carried ? undefined : layout.laneWidth + laneGap}
        contentContainerStyle={[styles.lanes, { paddingHorizontal: layout.margin }]}
      >
        {lanes.map((lane, index) => (
          <Lane
            key={lane.column.id}
            {...lane}
            width={layout.laneWidth}
            filled={index < filledLanes}
            welcome={welcomeFor(carried, lane.column.id, index === over)}
            liftedId={carried?.id}
            grip={grip}
            onChooseStage={setChoosingFor}
            onEndReached={onEndReached}
          />
        ))}
      </ScrollView>
      {carried && (
        <Animated.View
          aria-hidden
          style={[
            styles.carried,
            {
              width: layout.laneWidth - 2 * lanePadding,
              transform: [...place.getTranslateTransform(), { rotate: '-2deg' }],
            },
          ]}
        >
          <CardFace order={carried} />
        </Animated.View>
      )}
      {choosing && <MoveSheet order={choosing} onClose={() => setChoosingFor(undefined)} />}
    </View>
  );
}
