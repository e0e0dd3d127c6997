import type { Order, OrderComment } from '@pontiva/queries/models';
import type { FileFacts } from '../files/local-file';
import { explain, wasRefused } from '../problems';
import { callsUpTo, type QueuedChange, type QueuedMove } from './changes';

/** A POST that is the same however often it is sent. */
export interface Parcel {
  /** The Idempotency-Key, and the name that the photos are kept under. */
  id: string;
  path: string;
  body: Record<string, string | number | boolean>;
  photos?: FileFacts[];
}

interface CourierParts {
  post: <Reply>(parcel: Parcel) => Promise<Reply>;
  onMoved: (order: Order) => Promise<void>;
  onCommented: (comment: OrderComment) => void;
}

export class PhotosLost extends Error {}

/** Why the change will never be accepted, or nothing if another try may work. */
export function refusalIn(error: unknown): string | undefined {
  if (error instanceof PhotosLost) return 'Its photos are no longer on this device.';
  return wasRefused(error) ? explain(error) : undefined;
}

/** Makes the function that takes one change to the server. */
export function courier({
  post,
  onMoved,
  onCommented,
}: CourierParts): (change: QueuedChange) => Promise<void> {
  const confirmed = new Set<string>();

  // After a restart, or in another tab, repeating an earlier call is how its fate is learnt.
  async function carryMove(move: QueuedMove): Promise<void> {
    for (const { id, version, step } of callsUpTo(move)) {
      if (confirmed.has(id)) continue;
      const { kind, ...target } = step;
      const path = `/orders/${move.orderId}/${kind}`;
      await onMoved(await post({ id, path, body: { version, ...target } }));
      confirmed.add(id);
    }
  }

  return async (change) => {
    if (change.kind === 'move') return carryMove(change);
    const { id, orderId, text, internal, photos } = change;
    const path = `/orders/${orderId}/comments`;
    onCommented(await post({ id, path, body: { text, internal, draftId: id }, photos }));
  };
}
