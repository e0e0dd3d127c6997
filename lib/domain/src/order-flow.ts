import type { OrderStatus, Role } from './vocabulary';

export interface Position {
  status: OrderStatus;
  stageId: string | null;
}

export interface FlowingOrder extends Position {
  route: readonly string[];
  units: number;
  statusBeforeHold?: OrderStatus | null;
}

export type MoveStep = { kind: 'advance' } | { kind: 'move'; stageId: string };
export type FlowStep = MoveStep | { kind: 'hold' | 'resume' | 'cancel' | 'deliver' };

export const obstacles = {
  order_delivered: 'This order has been delivered, so it can no longer change.',
  order_cancelled: 'This order has been cancelled, so it can no longer change.',
  order_on_hold: 'This order is on hold. Resume it first.',
  order_not_on_hold: 'This order is not on hold.',
  order_needs_details: 'This order needs a service line before work can start.',
  order_already_ready: 'This order is already ready.',
  order_not_ready: 'Only a ready order can be delivered.',
  stage_not_on_route: "That stage is not on this order's route.",
  already_in_stage: 'This order is already in that stage.',
} as const;
export type Obstacle = keyof typeof obstacles;

export function finalObstacle(status: OrderStatus): Obstacle | undefined {
  return status === 'delivered' || status === 'cancelled' ? `order_${status}` : undefined;
}

function afterMove(
  { status, stageId, route, units }: FlowingOrder,
  step: MoveStep,
): Position | Obstacle {
  if (status === 'on_hold') return 'order_on_hold';
  if (units === 0) return 'order_needs_details';
  if (step.kind === 'move') {
    if (!route.includes(step.stageId)) return 'stage_not_on_route';
    return step.stageId === stageId
      ? 'already_in_stage'
      : { status: 'in_production', stageId: step.stageId };
  }
  if (status === 'ready') return 'order_already_ready';
  const next = route[stageId === null ? 0 : route.indexOf(stageId) + 1];
  return next === undefined
    ? { status: 'ready', stageId: null }
    : { status: 'in_production', stageId: next };
}

/** Where a step takes an order, or what stands in its way. */
export function afterStep(order: FlowingOrder, step: FlowStep): Position | Obstacle {
  const { status, stageId, statusBeforeHold } = order;
  const final = finalObstacle(status);
  if (final) return final;
  switch (step.kind) {
    case 'advance':
    case 'move':
      return afterMove(order, step);
    case 'hold':
      return status === 'on_hold' ? 'order_on_hold' : { status: 'on_hold', stageId };
    case 'resume':
      return status === 'on_hold'
        ? { status: statusBeforeHold ?? 'received', stageId }
        : 'order_not_on_hold';
    case 'cancel':
      return { status: 'cancelled', stageId: null };
    case 'deliver':
      return status === 'ready' ? { status: 'delivered', stageId: null } : 'order_not_ready';
  }
}

export const mayTake = (order: FlowingOrder, step: FlowStep): boolean =>
  typeof afterStep(order, step) !== 'string';

/** A clinic may cancel only until the lab has started. */
export const mayCancel = (role: Role, status: OrderStatus): boolean =>
  role === 'client' ? status === 'received' : !finalObstacle(status);

/** How long a move can be taken back. */
export const undoSeconds = 60;
