import type { OrderSummary } from '@pontiva/queries/models';
import { useCallback, useMemo, useRef, useState, type RefObject } from 'react';
import { Animated, type ScrollView, type ScrollViewProps, type View } from 'react-native';
import type { Grasp } from '@/components/drag/grasp';
import { useKeyShortcut } from '@/lib/use-key-shortcut';
import { useLatest } from '@/lib/use-latest';
import { edgeScrollSpeed, laneAt, type LaneLayout } from './lane-geometry';
import { useEveryFrame } from './use-every-frame';

/** What a card reports. These never change, so a drag renders no card again. */
export interface CardGrip {
  lift: (order: OrderSummary, grasp: Grasp) => void;
  carry: (grasp: Grasp) => void;
  release: (dropped: boolean) => void;
}

interface CardDrag {
  grip: CardGrip;
  carried: OrderSummary | undefined;
  /** The index of the lane under the pointer. */
  over: number | undefined;
  /** Where the carried card is, within the frame. */
  place: Animated.ValueXY;
  frame: RefObject<View | null>;
  scrolling: { ref: RefObject<ScrollView | null> } & ScrollViewProps;
}

/** Follows a card across the lanes, scrolling them while it is held near an edge. */
export function useCardDrag(
  layout: LaneLayout,
  onDrop: (order: OrderSummary, lane: number) => void,
): CardDrag {
  const [carried, setCarried] = useState<OrderSummary>();
  const [over, setOver] = useState<number>();
  const [place] = useState(() => new Animated.ValueXY());
  const frame = useRef<View>(null);
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  /** Both in the window: the frame's corner, and the pointer with the card that it holds. */
  const origin = useRef({ x: 0, y: 0 });
  const hand = useRef<{ order: OrderSummary; from: Grasp; at: Grasp }>(undefined);
  const latest = useLatest({ layout, onDrop });

  const laneUnder = useCallback(
    ({ absoluteX, absoluteY }: Grasp): number | undefined => {
      const [x, y] = [absoluteX - origin.current.x, absoluteY - origin.current.y];
      return x < 0 || y < 0 ? undefined : laneAt(x + scrolled.current, latest.current.layout);
    },
    [latest],
  );

  const grip = useMemo((): CardGrip => {
    function carry(at: Grasp): void {
      if (!hand.current) return;
      hand.current.at = at;
      place.setValue({
        x: at.absoluteX - origin.current.x - hand.current.from.x,
        y: at.absoluteY - origin.current.y - hand.current.from.y,
      });
    }
    function lift(order: OrderSummary, from: Grasp): void {
      hand.current = { order, from, at: from };
      origin.current = frame.current?.getBoundingClientRect() ?? origin.current;
      carry(from);
      setCarried(order);
    }
    function release(dropped: boolean): void {
      const held = hand.current;
      hand.current = undefined;
      setCarried(undefined);
      setOver(undefined);
      const lane = held && laneUnder(held.at);
      if (dropped && held && lane !== undefined) latest.current.onDrop(held.order, lane);
    }
    return { lift, carry, release };
  }, [place, laneUnder, latest]);

  useEveryFrame(carried !== undefined, (elapsed) => {
    if (!hand.current) return;
    const speed = edgeScrollSpeed(hand.current.at.absoluteX - origin.current.x, layout);
    if (speed !== 0)
      scroller.current?.scrollTo({ x: scrolled.current + speed * elapsed, animated: false });
    setOver(laneUnder(hand.current.at));
  });
  useKeyShortcut('Escape', () => grip.release(false), carried !== undefined);

  const scrolling: CardDrag['scrolling'] = {
    ref: scroller,
    scrollEventThrottle: 1,
    onScroll: ({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.x),
  };
  return { grip, carried, over, place, frame, scrolling };
}
