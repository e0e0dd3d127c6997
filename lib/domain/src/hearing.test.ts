import fc from 'fast-check';
import { expect, test } from 'vitest';
import { daysAfter, daysFromTo, isWorkingDay } from './calendar';
import { lastRemindedDay } from './hearing';

test('reminders cover two days and the next working day, and reach no further', () => {
  const weekdays = fc.uniqueArray(fc.integer({ min: 0, max: 6 }), { minLength: 1 });
  fc.assert(
    fc.property(fc.nat(1000), weekdays, fc.array(fc.nat(10)), (start, workingDays, closed) => {
      const today = daysAfter('2027-01-01', start);
      const calendar = { workingDays, closedDates: closed.map((days) => daysAfter(today, days)) };
      const reach = daysFromTo(today, lastRemindedDay(today, calendar));
      let toNextWorkingDay = 1;
      while (!isWorkingDay(daysAfter(today, toNextWorkingDay), calendar)) toNextWorkingDay += 1;
      expect(reach).toBe(Math.max(2, toNextWorkingDay));
    }),
  );
});
