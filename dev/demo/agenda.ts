import {
  dayAt,
  hourMs,
  instantOn,
  isWorkingDay,
  minuteMs,
  workingDaysAfter,
  type Day,
} from '@pontiva/domain/calendar';
import type { SettableClock } from '../settable-clock';

/** Working days from now, so -1.5 is a day and a half of bench time ago, on any weekday and hour. */
export type Moment = number;
type Deed = () => Promise<unknown>;

export interface Agenda {
  at: (moment: Moment, deed: Deed) => void;
  dayOf: (moment: Moment) => Day;
  /** 0 is today or, on a day off, the next working day. Below 0 is past. */
  dueIn: (workingDays: number) => Day;
  /** Does everything in order of time, with the clock set back to each moment. */
  play: () => Promise<void>;
}

export const workingWeek = { workingDays: [1, 2, 3, 4, 5], closedDates: [] };
const opensAt = 8;
const shiftMs = 10 * hourMs;

export function agendaOn(clock: SettableClock, timeZone: string): Agenda {
  const now = clock.now();
  // A little is left between the last deed and the present.
  const end = new Date(now.getTime() - 5 * minuteMs);
  const openingOf = (day: Day): number => instantOn(day, timeZone, opensAt).getTime();
  const [today, endDay] = [dayAt(now, timeZone), dayAt(end, timeZone)];
  const hasOpened = isWorkingDay(endDay, workingWeek) && openingOf(endDay) <= end.getTime();
  const lastShift = hasOpened ? endDay : workingDaysAfter(endDay, -1, workingWeek);
  const shareWorked = Math.min(0.99, (end.getTime() - openingOf(lastShift)) / shiftMs);

  const dayOf = (moment: Moment): Day =>
    workingDaysAfter(lastShift, Math.floor(shareWorked + moment), workingWeek);
  function instantOf(moment: Moment): Date {
    const position = shareWorked + moment;
    return new Date(openingOf(dayOf(moment)) + (position - Math.floor(position)) * shiftMs);
  }

  const planned: { moment: Moment; deed: Deed }[] = [];
  return {
    at: (moment, deed) => void planned.push({ moment, deed }),
    dayOf,
    dueIn: (workingDays) =>
      workingDaysAfter(workingDaysAfter(today, -1, workingWeek), workingDays + 1, workingWeek),
    play: async () => {
      const lead = clock.now().getTime() - Date.now();
      for (const { moment, deed } of planned.splice(0).sort((a, b) => a.moment - b.moment)) {
        clock.set(instantOf(moment));
        await deed();
      }
      clock.set(new Date(Date.now() + lead));
    },
  };
}
