import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isWaiting, plannedUndo, type NewChange, type NewMove, type QueuedChange } from './changes';
import { refusalIn } from './courier';
import type { Shelf } from './shelf';

export interface OutboxState {
  changes: QueuedChange[];
  /** How many rounds in a row have left something unsent. */
  failedRounds: number;
}

interface OutboxParts {
  shelf: Shelf;
  carry: (change: QueuedChange) => Promise<void>;
  maySend: () => boolean;
  /** Frees what a change kept outside the shelf. */
  release: (change: QueuedChange) => Promise<void>;
}

/**
 * Holds a member's changes until the server has them. It takes no lock between tabs: each tab
 * sends in the same order under the same keys, and the server does nothing twice.
 */
export class Outbox {
  readonly store: StoreApi<OutboxState> = createStore<OutboxState>(() => ({
    changes: [],
    failedRounds: 0,
  }));
  private readonly parts: OutboxParts;
  private shelved: QueuedChange[] = [];
  private beingShelved: QueuedChange[] = [];
  private lastVisit: Promise<unknown> = Promise.resolve();
  private lastRound: Promise<unknown> = Promise.resolve();

  constructor(parts: OutboxParts) {
    this.parts = parts;
  }

  /** Catches up with the shelf, which an earlier run or another tab has filled. */
  reload(): Promise<void> {
    return this.atShelf(() => Promise.resolve());
  }

  /** Shows the change at once. Rejects if the device can't store it. */
  async add(draft: NewChange): Promise<void> {
    const previous = this.store.getState().changes.at(-1)?.queuedAt ?? 0;
    const change = { ...draft, queuedAt: Math.max(Date.now(), previous + 1) };
    this.beingShelved.push(change);
    this.show();
    try {
      await this.atShelf((shelf) => shelf.put(change));
    } finally {
      this.beingShelved = this.beingShelved.filter((other) => other !== change);
      this.show();
    }
  }

  /** A move that never left the device is dropped. Any other, the server is asked to undo. */
  async takeBack(move: NewMove): Promise<void> {
    const dropped = await this.atShelf(async (shelf) => {
      const latest = this.shelved.findLast(
        ({ kind, orderId }) => kind === 'move' && orderId === move.orderId,
      );
      if (latest?.id !== move.id || latest.tried) return false;
      await shelf.remove(move.id);
      return true;
    });
    if (!dropped) await this.add(plannedUndo(move));
  }

  /** Puts a refused change back in line. */
  requeue(id: string): Promise<void> {
    return this.setRefusal(id, undefined);
  }

  discard(unwanted: (change: QueuedChange) => boolean): Promise<void> {
    return this.atShelf(async (shelf) => {
      for (const change of this.shelved.filter(unwanted)) {
        await shelf.remove(change.id);
        await this.parts.release(change);
      }
    });
  }

  /** Tries whatever waits, the oldest first. */
  send(): Promise<void> {
    const round = this.lastRound.then(() => this.sendRound());
    this.lastRound = round.catch(() => undefined);
    return round;
  }

  private async sendRound(): Promise<void> {
    // A change that keeps failing holds back those of its own order, and no others.
    const stuckOrders = new Set<string>();
    let change: QueuedChange | undefined;
    while ((change = await this.takeNext(stuckOrders))) {
      const { id, orderId } = change;
      try {
        await this.parts.carry(change);
        await this.discard((other) => other.id === id);
      } catch (error) {
        const refusal = refusalIn(error);
        if (refusal) await this.setRefusal(id, refusal);
        else stuckOrders.add(orderId);
      }
    }
    this.store.setState(({ failedRounds }) => ({
      failedRounds: stuckOrders.size > 0 ? failedRounds + 1 : 0,
    }));
  }

  private takeNext(stuckOrders: Set<string>): Promise<QueuedChange | undefined> {
    return this.atShelf(async (shelf) => {
      if (!this.parts.maySend()) return undefined;
      const next = this.shelved.find((one) => isWaiting(one) && !stuckOrders.has(one.orderId));
      if (next && !next.tried) await shelf.put({ ...next, tried: true });
      return next;
    });
  }

  private setRefusal(id: string, refusal: string | undefined): Promise<void> {
    return this.atShelf(async (shelf) => {
      const change = this.shelved.find((one) => one.id === id);
      if (change) await shelf.put({ ...change, refusal });
    });
  }

  /** Runs one piece of work at a time, each on a fresh reading of the shelf. */
  private atShelf<Result>(work: (shelf: Shelf) => Promise<Result>): Promise<Result> {
    const { shelf } = this.parts;
    const visit = this.lastVisit.then(async () => {
      this.shelved = await shelf.list();
      const result = await work(shelf);
      this.shelved = await shelf.list();
      this.show();
      return result;
    });
    this.lastVisit = visit.catch(() => undefined);
    return visit;
  }

  private show(): void {
    const byId = new Map([...this.shelved, ...this.beingShelved].map((one) => [one.id, one]));
    this.store.setState(({ changes }) => ({
      changes: replaceEqualDeep(changes, [...byId.values()]),
    }));
  }
}
