import fc from 'fast-check';
import { expect, test } from 'vitest';
import { daysAfter } from './calendar';
import { chargedAt, dueDateAfterAbsence, positionOfSplit } from './rework';

const calendar = { workingDays: [1, 2, 3, 4, 5], closedDates: ['2027-03-26', '2027-03-29'] };
const inStage = (stageId, route = 'abcd') => ({
  status: 'in_production',
  stageId,
  route: [...route],
  units: 1,
});

test.each([
  ['gives back the working days away', '2027-03-25', '2027-03-22', '2027-03-24', '2027-03-31'],
  ['leaves a day for each stage to come', '2027-03-01', '2027-03-22', '2027-03-23', '2027-03-25'],
  ['stays when the work is back early', '2027-04-09', '2027-03-25', '2027-03-23', '2027-04-09'],
])('the due date after a try-in %s', (_, dueDate, from, to, proposed) => {
  expect(dueDateAfterAbsence({ ...inStage('c'), dueDate }, { from, to }, calendar)).toBe(proposed);
});

test('work that is back on the expected day keeps the date proposed when it left', () => {
  const anyDay = fc.nat(60).map((days) => daysAfter('2027-03-01', days));
  fc.assert(
    fc.property(anyDay, anyDay, fc.nat(20), (dueDate, from, daysAway) => {
      const [order, to] = [inStage('b'), daysAfter(from, daysAway)];
      const proposed = dueDateAfterAbsence({ ...order, dueDate }, { from, to }, calendar);
      expect(proposed >= dueDate && proposed > to).toBe(true);
      expect(dueDateAfterAbsence({ ...order, dueDate: proposed }, { from: to, to }, calendar)).toBe(
        proposed,
      );
    }),
  );
});

test('split work repeats no stage that the order has passed, and skips none that it has not', () => {
  fc.assert(
    fc.property(fc.constantFrom(...'abcd'), fc.subarray([...'abcd']), (present, route) => {
      const stageId = route.find((stage) => stage >= present) ?? null;
      expect(positionOfSplit(inStage(present), route)).toEqual({
        status: stageId ? 'in_production' : 'ready',
        stageId,
      });
    }),
  );
});

test.each(['received', 'ready'])('work split from an order held while %s is not held', (status) => {
  const held = { ...inStage(null), status: 'on_hold', statusBeforeHold: status };
  expect(positionOfSplit(held, ['a'])).toEqual({ status, stageId: null });
});

test('a charge rounds each unit price half-up', () => {
  expect(chargedAt([{ unitPrice: '128.45' }], 50)).toEqual([{ unitPrice: '64.23' }]);
});
