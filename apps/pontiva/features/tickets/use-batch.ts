import { obstacles, undoSeconds, type MoveStep } from '@pontiva/domain/order-flow';
import type { OrderSummary } from '@pontiva/queries/models';
import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { flashToast } from '@/lib/feedback';
import { plannedUndo, type NewMove, type QueuedChange } from '@/lib/outbox/changes';
import { ownOutbox, sayDeviceIsFull } from '../offline/member-outbox';
import { useQueueMove } from '../offline/moves';

export interface TicketInBatch {
  order: OrderSummary;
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
  if (ofMove) return { order: ticket.order, state: 'refused', refusal: ofMove };
  return ofUndo ? { ...ticket, state: 'moved', settled: true, refusal: ofUndo } : ticket;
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

  function amend(move: NewMove, changes: Partial<TicketInBatch>): void {
    store.setState(({ tickets }) => ({
      tickets: tickets.map((ticket) => (ticket.move === move ? { ...ticket, ...changes } : ticket)),
    }));
  }

  function attempt(order: OrderSummary, step: MoveStep): TicketInBatch {
    const move = queueMove(order, step);
    if (typeof move === 'string') return { order, state: 'refused', refusal: obstacles[move] };
    setTimeout(() => amend(move, { settled: true }), undoSeconds * 1000);
    return { order, state: 'moved', move };
  }

  return {
    tickets: useStore(store).tickets,
    add(order, step) {
      const { tickets } = store.getState();
      const earlier = tickets.find((ticket) => ticket.order.id === order.id);
      if (earlier?.state === 'moved')
        return flashToast({ text: `Order #${order.number} is already in this batch.` });
      store.setState({
        tickets: [attempt(order, step), ...tickets.filter((ticket) => ticket !== earlier)],
      });
    },
    undo(move) {
      ownOutbox()
        .takeBack(move)
        .then(
          () => amend(move, { state: 'undone' }),
          () => sayDeviceIsFull(),
        );
    },
    restart: () => store.setState({ tickets: [] }),
  };
}
