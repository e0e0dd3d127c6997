import fc from 'fast-check';
import { expect, test } from 'vitest';
import { daysAfter, daysFromTo, isWorkingDay } from './calendar';
import { fallsDueSoon, runsLate, usualDueDate } from './deadlines';
import { orderStatuses } from './vocabulary';

const anyDay = fc.nat(200).map((offset) => daysAfter('2027-11-01', offset));

test('only unfinished work is late or due soon', () => {
  fc.assert(
    fc.property(
      anyDay,
      fc.integer({ min: -3, max: 4 }),
      fc.constantFrom(...orderStatuses),
      (today, daysLeft, status) => {
        const order = { status, dueDate: daysAfter(today, daysLeft) };
        const unfinished = !['ready', 'delivered', 'cancelled'].includes(status);
        expect(runsLate(order, today)).toBe(unfinished && daysLeft < 0);
        expect(fallsDueSoon(order, today)).toBe(unfinished && [0, 1, 2].includes(daysLeft));
      },
    ),
  );
});

test('the usual due date is the working day that ends the longest lead time, or the fifth', () => {
  const calendars = fc.record({
    workingDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    closedDates: fc.array(anyDay),
  });
  const leadTimes = fc.array(fc.integer({ min: 1, max: 60 }), { maxLength: 3 });
  fc.assert(
    fc.property(anyDay, leadTimes, calendars, (today, leadDays, calendar) => {
      const due = usualDueDate(today, leadDays, calendar);
      const worked = Array.from({ length: daysFromTo(today, due) }, (_, index) =>
        daysAfter(today, index + 1),
      ).filter((day) => isWorkingDay(day, calendar));
      expect(worked).toHaveLength(Math.max(0, ...leadDays) || 5);
      expect(worked.at(-1)).toBe(due);
    }),
  );
});
