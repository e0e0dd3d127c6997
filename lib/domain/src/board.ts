import type { Day } from './calendar';
import { afterStep, type FlowingOrder, type MoveStep, type Position } from './order-flow';
import type { OrderStatus } from './vocabulary';

/** A stage's id, "received" or "ready". An order on hold stays where it was. */
export function columnOf(order: Position & { statusBeforeHold?: OrderStatus | null }): string {
  const status = order.status === 'on_hold' ? order.statusBeforeHold : order.status;
  return order.stageId ?? (status === 'ready' ? 'ready' : 'received');
}

/** How many stages of its route an order has passed. */
export function stagesBehind(order: FlowingOrder): number {
  if (order.stageId) return order.route.indexOf(order.stageId);
  return isMade(order) ? order.route.length : 0;
}

export const isMade = (order: FlowingOrder): boolean =>
  order.status === 'delivered' || columnOf(order) === 'ready';

/** The move that takes an order to a column, if there is one. */
export function stepInto(order: FlowingOrder, column: string): MoveStep | undefined {
  const step: MoveStep =
    column === 'ready' ? { kind: 'advance' } : { kind: 'move', stageId: column };
  const outcome = afterStep(order, step);
  return typeof outcome !== 'string' && columnOf(outcome) === column ? step : undefined;
}

interface Promised {
  dueDate: Day;
  rush: boolean;
}
type Numbered = Promised & { number: number };

export function byDeadline(first: Promised, second: Promised): number {
  if (first.dueDate !== second.dueDate) return first.dueDate < second.dueDate ? -1 : 1;
  return Number(second.rush) - Number(first.rush);
}

export const byUrgency = (first: Numbered, second: Numbered): number =>
  byDeadline(first, second) || first.number - second.number;
