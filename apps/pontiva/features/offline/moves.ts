import { afterStep, obstacles, type MoveStep, type Obstacle } from '@pontiva/domain/order-flow';
import { isUnfinished } from '@pontiva/domain/deadlines';
import type { OrderSummary } from '@pontiva/queries/models';
import { impactAsync } from 'expo-haptics';
import { useCallback, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { flashToast } from '@/lib/feedback';
import {
  afterQueuedMoves,
  plannedMove,
  waitingMoves,
  type NewMove,
  type QueuedChange,
} from '@/lib/outbox/changes';
import { randomKey } from '@/lib/requests';
import { useStageName } from '../catalogue/use-stage-name';
import { ownOutbox, sayDeviceIsFull, useOutbox } from './member-outbox';

export const moveTopic = (orderId: string): string => `move of ${orderId}`;

function asQueued<Shown extends OrderSummary>(order: Shown, moves: QueuedChange[]): Shown {
  const moved = afterQueuedMoves(order, moves);
  return moved.overdue && !isUnfinished(moved.status) ? { ...moved, overdue: false } : moved;
}

/** The order where the member's unsent moves put it. */
export function useWithQueuedMoves<Shown extends OrderSummary>(order: Shown): Shown {
  const moves = useOutbox(useShallow(({ changes }) => waitingMoves(changes, order.id)));
  return useMemo(() => asQueued(order, moves), [order, moves]);
}

export function useAllWithQueuedMoves<Shown extends OrderSummary>(orders: Shown[]): Shown[] {
  const moves = useOutbox(useShallow(({ changes }) => waitingMoves(changes)));
  return useMemo(() => orders.map((order) => asQueued(order, moves)), [orders, moves]);
}

export function useHasQueuedMove(orderId: string): boolean {
  return useOutbox(({ changes }) => waitingMoves(changes, orderId).length > 0);
}

/** Shows a move at once, and sends it when it can be. The caller says what became of it. */
export function useQueueMove(): (order: OrderSummary, step: MoveStep) => NewMove | Obstacle {
  const nameOf = useStageName();
  return useCallback(
    (order, step) => {
      const seen = afterQueuedMoves(order, ownOutbox().store.getState().changes);
      const to = afterStep(seen, step);
      if (typeof to === 'string') return to;
      const stageName = nameOf(to.stageId) ?? null;
      const move = plannedMove(randomKey(), seen, step, { ...to, stageName });
      ownOutbox()
        .add(move)
        .catch(() => sayDeviceIsFull(moveTopic(order.id)));
      // Not every device can vibrate.
      impactAsync().catch(() => undefined);
      return move;
    },
    [nameOf],
  );
}

function offerUndo(move: NewMove): void {
  const [outbox, topic] = [ownOutbox(), moveTopic(move.orderId)];
  const { status, stageName } = move.to;
  const outcome = status === 'ready' ? 'is ready' : `moved to ${stageName ?? 'its new stage'}`;
  const onPress = (): void => void outbox.takeBack(move).catch(() => sayDeviceIsFull(topic));
  flashToast({
    topic,
    text: `Order #${move.orderNumber} ${outcome}.`,
    action: { label: 'Undo', onPress },
  });
}

/** How one order is moved: queued, with a toast that offers to undo it. */
export function useMoveOrder(): (order: OrderSummary, step: MoveStep) => void {
  const queueMove = useQueueMove();
  return useCallback(
    (order, step) => {
      const move = queueMove(order, step);
      if (typeof move === 'string') flashToast({ text: obstacles[move], failed: true });
      else offerUndo(move);
    },
    [queueMove],
  );
}
