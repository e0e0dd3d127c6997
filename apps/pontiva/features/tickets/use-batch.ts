import { obstacles, undoSeconds, type MoveStep } from '@pontiva/domain/order-flow';
import type { OrderSummary } from '@pontiva/queries/models';
import { useEffect, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { flashToast } from '@/lib/feedback';
import { plannedUndo, type NewMove, type QueuedChange } from '@/lib/outbox/changes';
import { keepInHand, workInHand } from '@/lib/work-in-hand';
import { ownOutbox, sayDeviceIsFull } from '../offline/member-outbox';
import { useQueueMove } from '../offline/moves';

export interface TicketInBatch {
  order: Pick<OrderSummary, 'id' | 'number' | 'patientRef'>;
  readAt: number;
  state: 'moved' | 'undone' | 'refused';
  move?: NewMove;
  /** Why the move, or the undoing of it, was turned down. */
  refusal?: string;
  /** The server would no longer undo it. */
  settled?: boolean;
}

export interface Batch {
  /** The latest first, and each order once. */
  tickets: TicketInBatch[];
  add: (order: OrderSummary, step: MoveStep) => void;
  undo: (move: NewMove) => void;
  restart: () => void;
}

function withRefusalsIn(changes: QueuedChange[], ticket: TicketInBatch): TicketInBatch {
  if (!ticket.move) return ticket;
  const [ofMove, ofUndo] = [ticket.move, plannedUndo(ticket.move)].map(
    ({ id }) => changes.find((change) => change.id === id)?.refusal,
  );
  if (ofMove) return { ...ticket, move: undefined, state: 'refused', refusal: ofMove };
  return ofUndo ? { ...ticket, state: 'moved', settled: true, refusal: ofUndo } : ticket;
}

type BatchStore = StoreApi<{ tickets: TicketInBatch[] }>;

/** After a longer pause, the same trays are back for their next stage. */
const resumedWithinMs = 15 * 60 * 1000;

function amend(store: BatchStore, move: NewMove, changes: Partial<TicketInBatch>): void {
  store.setState(({ tickets }) => ({
    tickets: tickets.map((ticket) => (ticket.move === move ? { ...ticket, ...changes } : ticket)),
  }));
}

function settleInTime(store: BatchStore, { move, readAt }: TicketInBatch): void {
  const undoableForMs = readAt + undoSeconds * 1000 - Date.now();
  if (move) setTimeout(() => amend(store, move, { settled: true }), undoableForMs);
}

async function resume(store: BatchStore): Promise<void> {
  const tickets = (await workInHand<TicketInBatch[]>('batch')) ?? [];
  if (!tickets.some(({ readAt }) => Date.now() - readAt < resumedWithinMs)) return;
  store.setState({ tickets });
  for (const ticket of tickets) settleInTime(store, ticket);
}

/** A run of tickets, in which no order moves twice however often it is read. */
export function useBatch(): Batch {
  const queueMove = useQueueMove();
  // A store, since a second read may come before React has rendered the first.
  const [store] = useState(() => createStore(() => ({ tickets: [] as TicketInBatch[] })));

  useEffect(
    () =>
      ownOutbox().store.subscribe(({ changes }) =>
        store.setState(({ tickets }) => ({
          tickets: tickets.map((ticket) => withRefusalsIn(changes, ticket)),
        })),
      ),
    [store],
  );

  useEffect(() => {
    void resume(store);
    return store.subscribe(({ tickets }) => keepInHand('batch', tickets));
  }, [store]);

  function attempt(order: OrderSummary, step: MoveStep): TicketInBatch {
    const move = queueMove(order, step);
    const { id, number, patientRef } = order;
    const read = { order: { id, number, patientRef }, readAt: Date.now() };
    return typeof move === 'string'
      ? { ...read, state: 'refused', refusal: obstacles[move] }
      : { ...read, state: 'moved', move };
  }

  return {
    tickets: useStore(store).tickets,
    add(order, step) {
      const { tickets } = store.getState();
      const earlier = tickets.find((ticket) => ticket.order.id === order.id);
      if (earlier?.state === 'moved')
        return flashToast({ text: `Order #${order.number} is already in this batch.` });
      const latest = attempt(order, step);
      settleInTime(store, latest);
      store.setState({ tickets: [latest, ...tickets.filter((ticket) => ticket !== earlier)] });
    },
    undo(move) {
      ownOutbox()
        .takeBack(move)
        .then(
          () => amend(store, move, { state: 'undone' }),
          () => sayDeviceIsFull(),
        );
    },
    restart: () => store.setState({ tickets: [] }),
  };
}
