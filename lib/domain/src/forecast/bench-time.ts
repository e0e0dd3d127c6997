import {
  dayAt,
  daysAfter,
  hourMs,
  instantOn,
  isWorkingDay,
  workingDaysAfter,
  type Day,
  type WorkingCalendar,
} from '../calendar';

export const historyDays = 30;
const [opensAt, hoursOpen] = [8, 10];

/** Time counted in working days, so that nights, weekends and closed dates take none. */
export interface BenchTime {
  now: number;
  /** The whole part numbers the working day. Instants before the history began count as its start. */
  at: (milliseconds: number) => number;
  /** The date of a moment from now on. */
  dayOf: (moment: number) => Day;
}

export function benchTime(now: Date, lab: WorkingCalendar & { timeZone: string }): BenchTime {
  const today = dayAt(now, lab.timeZone);
  const days = Array.from({ length: historyDays + 1 }, (_, index) =>
    daysAfter(today, index - historyDays),
  ).filter((day) => isWorkingDay(day, lab));
  const openings = days.map((day) => instantOn(day, lab.timeZone, opensAt).getTime());

  function at(milliseconds: number): number {
    const day = openings.findLastIndex((opening) => opening <= milliseconds);
    const opening = openings[day];
    return opening === undefined
      ? 0
      : day + Math.min(1, (milliseconds - opening) / (hoursOpen * hourMs));
  }

  function dayOf(moment: number): Day {
    while (days.length <= moment) days.push(workingDaysAfter(days.at(-1) ?? today, 1, lab));
    return days[Math.floor(moment)] ?? today;
  }

  return { now: at(now.getTime()), at, dayOf };
}
