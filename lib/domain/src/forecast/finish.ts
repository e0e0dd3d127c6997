import { byDeadline } from '../board';
import type { Day } from '../calendar';
import type { BenchTime } from './bench-time';
import type { StagePace } from './stage-pace';

export interface OrderInHand {
  id: string;
  dueDate: Day;
  rush: boolean;
  units: number;
  route: readonly string[];
  stageId: string | null;
  /** When it entered that stage, in milliseconds. */
  enteredAt: number | null;
  /** The longest lead time of its services. */
  leadDays: number;
  /** While it is on hold: the first day on which work can go on. */
  heldUntil: Day | null;
}

export interface Forecast {
  finishDate: Day;
  workingDaysLeft: number;
  stagesLeft: number;
  /** The stage whose queue holds it up for longest, if any does by half a day or more. */
  queue?: { stageId: string; unitsAhead: number };
}

/** However long an order has been in its stage, this share of a quick stay is taken to remain. */
const leastShareLeft = 0.5;
const noticeableWait = 0.5;

/** Books `units` into a stage's days from `start` on, and returns when the last is done. */
function book(booked: number[], start: number, units: number, unitsPerDay: number): number {
  for (let day = Math.floor(start), left = units; ; day += 1) {
    const before = booked[day] ?? 0;
    const taken = Math.min(left, unitsPerDay - before, (day + 1 - start) * unitsPerDay);
    booked[day] = before + taken;
    if (taken === left) return day + (before + taken) / unitsPerDay;
    left -= taken;
  }
}

function startOf({ heldUntil }: OrderInHand, time: BenchTime): number {
  let start = time.now;
  while (heldUntil !== null && time.dayOf(start) < heldUntil) start = Math.floor(start) + 1;
  return start;
}

/**
 * Walks the orders through their remaining stages, the most urgent first. In each stage an order
 * has a quick stay, or a longer one if more urgent work has used up the stage's days.
 */
export function forecastFinishes(
  orders: readonly OrderInHand[],
  paces: ReadonlyMap<string, StagePace>,
  time: BenchTime,
): Map<string, Forecast> {
  const bookings = new Map<string, number[]>();

  function walk(order: OrderInHand): Forecast {
    const { route, stageId: present, enteredAt, units, leadDays } = order;
    const remaining = route.slice(present === null ? 0 : route.indexOf(present));
    const start = startOf(order, time);
    let [moment, longestWait] = [start, noticeableWait];
    let queue: Forecast['queue'];

    for (const stageId of remaining) {
      const pace = paces.get(stageId);
      const quickStay = pace?.quickStay ?? leadDays / route.length;
      const spent = stageId === present && enteredAt !== null ? time.now - time.at(enteredAt) : 0;
      const unhindered = moment + Math.max(quickStay - spent, quickStay * leastShareLeft);

      const booked = bookings.get(stageId) ?? [];
      bookings.set(stageId, booked);
      const unitsAhead = Math.round(booked.reduce((sum, bookedUnits) => sum + bookedUnits, 0));
      moment = Math.max(unhindered, pace ? book(booked, moment, units, pace.unitsPerDay) : 0);
      if (unitsAhead > 0 && moment - unhindered >= longestWait)
        [longestWait, queue] = [moment - unhindered, { stageId, unitsAhead }];
    }
    // Work that ends as a day closes belongs to that day.
    return {
      finishDate: time.dayOf(Math.max(start, moment - 1e-6)),
      workingDaysLeft: moment - start,
      stagesLeft: remaining.length,
      queue,
    };
  }

  return new Map([...orders].sort(byDeadline).map((order) => [order.id, walk(order)]));
}
