// Rules for work that does not go straight through.
import { workingDaysAfter, workingDaysFromTo, type Day, type WorkingCalendar } from './calendar';
import { percentOf, type Money } from './money';
import type { FlowingOrder, Position } from './order-flow';
import type { Role } from './vocabulary';

export const plainTryInReason = 'At the clinic for a try-in.';

type Promised = FlowingOrder & { dueDate: Day };

/** Where the order stands, or stood before it was held. */
function positionAtWork({ status, statusBeforeHold, stageId }: FlowingOrder): Position {
  return { status: status === 'on_hold' ? (statusBeforeHold ?? 'received') : status, stageId };
}

function stagesLeft(order: FlowingOrder): readonly string[] {
  const { status, stageId } = positionAtWork(order);
  if (status === 'ready') return [];
  return order.route.slice(stageId === null ? 0 : order.route.indexOf(stageId));
}

/**
 * The due date to propose when the lab is without the work from one day to another. It gives back
 * the working days lost, leaves a day for each stage to come, and is never earlier than before.
 */
export function dueDateAfterAbsence(
  order: Promised,
  away: { from: Day; to: Day },
  calendar: WorkingCalendar,
): Day {
  const lost = workingDaysFromTo(away.from, away.to, calendar);
  const postponed = workingDaysAfter(order.dueDate, lost, calendar);
  const soonest = workingDaysAfter(away.to, Math.max(1, stagesLeft(order).length), calendar);
  return postponed > soonest ? postponed : soonest;
}

/** Work that is split off goes on from the first stage of its `route` that the order has not passed. */
export function positionOfSplit(order: FlowingOrder, route: readonly string[]): Position {
  const position = positionAtWork(order);
  if (position.stageId === null || route.includes(position.stageId)) return position;
  const ahead = stagesLeft(order);
  const stageId = route.find((stage) => ahead.includes(stage) || !order.route.includes(stage));
  return stageId ? { status: 'in_production', stageId } : { status: 'ready', stageId: null };
}

/** A remake keeps its original's prices until an admin sets the charge. */
export const awaitsCharge = (order: {
  parentLink: string | null;
  chargePercent?: number | null;
}): boolean => order.parentLink === 'remake' && order.chargePercent === null;

export function chargedAt<Line extends { unitPrice: Money }>(
  lines: readonly Line[],
  chargePercent: number,
): Line[] {
  return lines.map((line) => ({ ...line, unitPrice: percentOf(line.unitPrice, chargePercent) }));
}

/** Staff print it to pack with the work. The clinic can fetch its own copy after delivery. */
export function hasDeviceStatement({ status, units }: FlowingOrder, role: Role): boolean {
  return role === 'client' ? status === 'delivered' : status !== 'cancelled' && units > 0;
}
