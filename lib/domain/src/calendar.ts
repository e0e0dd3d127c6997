// @date-fns/tz needs a part of Intl that phones lack, so only hourAt, instantOn and midnightsFrom,
// which the app never calls, may use it.
import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';

/** A calendar date, "YYYY-MM-DD". Such strings sort and compare in date order. */
export type Day = string;

export interface WorkingCalendar {
  /** 0 is Sunday. */
  workingDays: readonly number[];
  closedDates: readonly Day[];
}

export const minuteMs = 60_000;
export const hourMs = 60 * minuteMs;
export const dayMs = 24 * hourMs;

// date-fns works in the machine's zone. No clock change moves noon to another day.
const noonOf = (day: Day): Date => new Date(`${day}T12:00:00`);
const dayOf = (noon: Date): Day => formatISO(noon, { representation: 'date' });

const wallCalendars = new Map<string, Intl.DateTimeFormat>();
const inDigits = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;

/** The date that a wall calendar in `timeZone` shows at `instant`. */
export function dayAt(instant: Date, timeZone: string): Day {
  const calendar =
    wallCalendars.get(timeZone) ?? new Intl.DateTimeFormat('en-US', { timeZone, ...inDigits });
  wallCalendars.set(timeZone, calendar);
  const [month, day, year] = calendar.format(instant).split('/');
  return `${year}-${month}-${day}`;
}

export function hourAt(instant: Date, timeZone: string): number {
  return new TZDate(instant, timeZone).getHours();
}

/** The instant at which clocks in `timeZone` show `hour` on `day`. */
export function instantOn(day: Day, timeZone: string, hour = 0): Date {
  const date = new Date(day);
  return new Date(
    new TZDate(
      date.getUTCFullYear(),
      date.getUTCMonth(),
      date.getUTCDate(),
      hour,
      timeZone,
    ).getTime(),
  );
}

/** When each of `count` days begins. Finding that from the day before is many times quicker. */
export function midnightsFrom(first: Day, count: number, timeZone: string): Date[] {
  let previous = 0;
  return Array.from({ length: count }, (_, index) => {
    const [day, likely] = [daysAfter(first, index), previous + dayMs];
    const fits =
      dayAt(new Date(likely), timeZone) === day && dayAt(new Date(likely - 1), timeZone) < day;
    previous = fits ? likely : instantOn(day, timeZone).getTime();
    return new Date(previous);
  });
}

export function daysAfter(day: Day, count: number): Day {
  return dayOf(addDays(noonOf(day), count));
}

/** Positive when `to` is later. */
export function daysFromTo(from: Day, to: Day): number {
  return differenceInCalendarDays(noonOf(to), noonOf(from));
}

/** Keeps the day of the month, or takes the last day of a shorter month. */
export function monthsAfter(day: Day, count: number): Day {
  return dayOf(addMonths(noonOf(day), count));
}

export function monthOpens(day: Day): Day {
  return `${day.slice(0, 7)}-01`;
}

export function monthCloses(day: Day): Day {
  return daysAfter(monthsAfter(monthOpens(day), 1), -1);
}

export function isWorkingDay(day: Day, calendar: WorkingCalendar): boolean {
  return calendar.workingDays.includes(noonOf(day).getDay()) && !calendar.closedDates.includes(day);
}

/** The `count`th working day after `day`, or before it when `count` is negative. */
export function workingDaysAfter(day: Day, count: number, calendar: WorkingCalendar): Day {
  let reached = day;
  for (let left = Math.abs(count); left > 0;) {
    reached = daysAfter(reached, Math.sign(count));
    if (isWorkingDay(reached, calendar)) left -= 1;
  }
  return reached;
}

/** How many working days come after `from`, up to and including `to`. */
export function workingDaysFromTo(from: Day, to: Day, calendar: WorkingCalendar): number {
  let count = 0;
  for (let day = daysAfter(from, 1); day <= to; day = daysAfter(day, 1))
    if (isWorkingDay(day, calendar)) count += 1;
  return count;
}
