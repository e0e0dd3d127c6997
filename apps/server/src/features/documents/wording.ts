// A document reads the same for everyone who opens it, in forms that no country misreads.
import type { Day } from '@pontiva/domain/calendar';
import type { Money } from '@pontiva/domain/money';
import type { Period } from '@pontiva/domain/periods';

const days = new Intl.DateTimeFormat('en-GB', { timeZone: 'UTC', dateStyle: 'medium' });
const weekdays = new Intl.DateTimeFormat('en-GB', { timeZone: 'UTC', weekday: 'short' });
const months = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'UTC',
  month: 'long',
  year: 'numeric',
});
const amounts = new Intl.NumberFormat('en', { minimumFractionDigits: 2 });

/** 14 Jan 2027 */
export const printedDay = (day: Day): string => days.format(new Date(day));

/** Thu 14 Jan 2027 */
export const printedWeekday = (day: Day): string =>
  `${weekdays.format(new Date(day))} ${printedDay(day)}`;

export const printedPeriod = ({ from, to }: Period): string =>
  `${printedDay(from)} to ${printedDay(to)}`;

/** January 2027 */
export const printedMonth = (day: Day): string => months.format(new Date(day));

/** 1,860.00 */
export const printedAmount = (amount: Money): string => amounts.format(Number(amount));

/** USD 1,860.00 */
export const printedMoney = (amount: Money, currency: string): string =>
  `${currency} ${printedAmount(amount)}`;
