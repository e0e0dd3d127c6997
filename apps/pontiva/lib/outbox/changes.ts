import type { MoveStep, Position } from '@pontiva/domain/order-flow';
import type { FileFacts } from '../files/local-file';

export interface Placing extends Position {
  stageName: string | null;
}

/** One call about an order's stage. Its id is its Idempotency-Key. */
export interface StageCall {
  id: string;
  /** The version of the order that the person saw. */
  version: number;
  step: MoveStep | { kind: 'undo' };
}

interface Queued {
  id: string;
  orderId: string;
  orderNumber: number;
  /** Milliseconds, and later than those of every change before it. */
  queuedAt: number;
  /** It has been sent at least once, so the server may have it. */
  tried?: boolean;
  /** Why the server turned it down. It stays until the person has seen that. */
  refusal?: string;
}

export interface QueuedMove extends Queued, StageCall {
  kind: 'move';
  /**
   * The person's own unsent moves that this one builds on. A version alone can't tell those from
   * someone else's, so this move goes out only once the server has confirmed each of them.
   */
  buildsOn: StageCall[];
  from: Placing;
  to: Placing;
}

export interface QueuedComment extends Queued {
  kind: 'comment';
  text: string;
  internal: boolean;
  photos: FileFacts[];
}

export type QueuedChange = QueuedMove | QueuedComment;
export type NewMove = Omit<QueuedMove, 'queuedAt'>;
export type NewChange = NewMove | Omit<QueuedComment, 'queuedAt'>;

interface SeenOrder extends Placing {
  id: string;
  number: number;
  version: number;
  /** The queued moves that put it where it shows. */
  unconfirmed?: StageCall[];
}

export const isWaiting = (change: QueuedChange): boolean => change.refusal === undefined;

export const waitingMoves = (changes: QueuedChange[], orderId?: string): QueuedMove[] =>
  changes
    .filter((change) => change.kind === 'move')
    .filter((move) => isWaiting(move) && (orderId === undefined || move.orderId === orderId));

const placingOf = ({ status, stageId, stageName }: Placing): Placing => ({
  status,
  stageId,
  stageName,
});

export const callsUpTo = ({ buildsOn, id, version, step }: NewMove): StageCall[] => [
  ...buildsOn,
  { id, version, step },
];

/** The order as it will stand once its queued moves have arrived. */
export function afterQueuedMoves<Seen extends SeenOrder>(
  order: Seen,
  changes: QueuedChange[],
): Seen {
  let seen = order;
  for (const move of waitingMoves(changes, order.id)) {
    if (move.version === seen.version)
      seen = { ...seen, ...move.to, version: seen.version + 1, unconfirmed: callsUpTo(move) };
  }
  return seen;
}

export function plannedMove(id: string, seen: SeenOrder, step: MoveStep, to: Placing): NewMove {
  return {
    kind: 'move',
    id,
    orderId: seen.id,
    orderNumber: seen.number,
    version: seen.version,
    step,
    buildsOn: seen.unconfirmed ?? [],
    from: placingOf(seen),
    to,
  };
}

export function plannedUndo(move: NewMove): NewMove {
  return {
    ...move,
    id: `${move.id}-undo`,
    version: move.version + 1,
    step: { kind: 'undo' },
    buildsOn: callsUpTo(move),
    from: move.to,
    to: move.from,
  };
}
