import { daysAfter, type Day } from './calendar';
import { addUp, type Money } from './money';

/** What is owed on the invoices due from `dueFrom` to `dueTo`. Null is an open end. */
interface AgeBand {
  name: string;
  dueFrom: Day | null;
  dueTo: Day | null;
  amount: Money;
}

const bandsInDaysLate = [
  { name: 'Not yet due', least: null, most: -1 },
  { name: '0–30 days', least: 0, most: 30 },
  { name: '31–60 days', least: 31, most: 60 },
  { name: '61–90 days', least: 61, most: 90 },
  { name: 'Over 90 days', least: 91, most: null },
];

/** Debts are aged on a period's last day, or today if that is earlier. */
export const ageingDay = (lastDay: Day, today: Day): Day => (lastDay < today ? lastDay : today);

export function byAge(debts: readonly { dueDate: Day; amount: Money }[], day: Day): AgeBand[] {
  return bandsInDaysLate.map(({ name, least, most }) => {
    const dueFrom = most === null ? null : daysAfter(day, -most);
    const dueTo = least === null ? null : daysAfter(day, -least);
    const within = debts.filter(
      ({ dueDate }) => dueDate >= (dueFrom ?? dueDate) && dueDate <= (dueTo ?? dueDate),
    );
    return { name, dueFrom, dueTo, amount: addUp(within.map(({ amount }) => amount)) };
  });
}
