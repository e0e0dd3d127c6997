import { daysAfter, monthCloses, monthOpens, monthsAfter, type Day } from './calendar';

/** Both ends are included. */
export interface Period {
  from: Day;
  to: Day;
}

export const monthAround = (day: Day): Period => ({ from: monthOpens(day), to: monthCloses(day) });

export const thirtyDaysTo = (day: Day): Period => ({ from: daysAfter(day, -29), to: day });

/** The period cut at each month's end. */
export function monthsOf({ from, to }: Period): Period[] {
  const months: Period[] = [];
  for (let first = from; first <= to; first = monthsAfter(monthOpens(first), 1)) {
    const last = monthCloses(first);
    months.push({ from: first, to: last < to ? last : to });
  }
  return months;
}
