import { dayAt, daysAfter, workingDaysAfter, type Day, type WorkingCalendar } from './calendar';
import { unfinishedStatuses, type OrderStatus } from './vocabulary';

interface Promised {
  status: OrderStatus;
  dueDate: Day;
}

/** For an order that has no lines yet, such as one made from a scan. */
const leadDaysWithoutLines = 5;

export const isUnfinished = (status: OrderStatus): boolean =>
  unfinishedStatuses.some((unfinished) => unfinished === status);

export const runsLate = ({ status, dueDate }: Promised, today: Day): boolean =>
  isUnfinished(status) && dueDate < today;

/** "Within 48 h" is today, tomorrow or the day after. */
export const lastDueSoonDay = (today: Day): Day => daysAfter(today, 2);

export function fallsDueSoon({ status, dueDate }: Promised, today: Day): boolean {
  return isUnfinished(status) && dueDate >= today && dueDate <= lastDueSoonDay(today);
}

export function usualDueDate(
  today: Day,
  leadDays: readonly number[],
  calendar: WorkingCalendar,
): Day {
  return workingDaysAfter(
    today,
    leadDays.length > 0 ? Math.max(...leadDays) : leadDaysWithoutLines,
    calendar,
  );
}

/** The date given to an order without lines holds only until it has some, unless staff chose it. */
export function hasProvisionalDueDate(
  { units, dueDate, createdAt }: { units: number; dueDate: Day; createdAt: Date | string },
  lab: WorkingCalendar & { timeZone: string },
): boolean {
  return units === 0 && dueDate === usualDueDate(dayAt(new Date(createdAt), lab.timeZone), [], lab);
}
