import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  dayAt,
  daysAfter,
  daysFromTo,
  instantOn,
  isWorkingDay,
  midnightsFrom,
  monthCloses,
  monthsAfter,
  workingDaysAfter,
} from './calendar';

const days = fc.integer({ min: 0, max: 2000 }).map((offset) => daysAfter('2025-01-01', offset));

test("today is the lab's", () => {
  expect(dayAt(new Date('2027-04-01T02:30:00Z'), 'America/Sao_Paulo')).toBe('2027-03-31');
  expect(dayAt(new Date('2027-04-01T03:01:00Z'), 'America/Sao_Paulo')).toBe('2027-04-01');
});

test('a day starts in its own zone, across clock changes', () => {
  const zones = fc.constantFrom('Pacific/Auckland', 'America/Los_Angeles', 'Asia/Kathmandu');
  fc.assert(
    fc.property(days, zones, (day, zone) => {
      const start = instantOn(day, zone);
      expect(dayAt(start, zone)).toBe(day);
      expect(dayAt(new Date(start.getTime() - 1), zone)).toBe(daysAfter(day, -1));
    }),
  );
});

test.each(['Europe/Lisbon', 'America/Santiago', 'Australia/Lord_Howe'])(
  "a year's midnights follow the clock changes of %s",
  (zone) => {
    expect(midnightsFrom('2027-01-01', 365, zone)).toEqual(
      Array.from({ length: 365 }, (_, index) => instantOn(daysAfter('2027-01-01', index), zone)),
    );
  },
);

test('closed dates push a due date out', () => {
  const workingDays = [1, 2, 3, 4, 5];
  expect(workingDaysAfter('2027-03-22', 5, { workingDays, closedDates: [] })).toBe('2027-03-29');
  expect(
    workingDaysAfter('2027-03-22', 5, { workingDays, closedDates: ['2027-03-26', '2027-03-29'] }),
  ).toBe('2027-03-31');
});

test('the Nth working day has exactly N working days up to it', () => {
  const calendars = fc.record({
    workingDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    closedDates: fc.array(days),
  });
  fc.assert(
    fc.property(days, fc.integer({ min: 1, max: 60 }), calendars, (start, count, calendar) => {
      const due = workingDaysAfter(start, count, calendar);
      const passed = Array.from({ length: daysFromTo(start, due) }, (_, index) =>
        daysAfter(start, index + 1),
      );
      expect(isWorkingDay(due, calendar)).toBe(true);
      expect(passed.filter((day) => isWorkingDay(day, calendar))).toHaveLength(count);
    }),
  );
});

test('months keep their day or end early', () => {
  expect([1, 2, 3].map((count) => monthsAfter('2027-01-31', count))).toEqual([
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
  expect(monthCloses('2028-02-10')).toBe('2028-02-29');
});
