import fc from 'fast-check';
import { expect, test } from 'vitest';
import { byAge } from './ageing';
import { daysAfter } from './calendar';
import { addUp } from './money';

const day = '2027-03-31';
const debt = (daysPastDue, amount = '1.00') => ({ dueDate: daysAfter(day, -daysPastDue), amount });
const totalOf = (rows) => addUp(rows.map(({ amount }) => amount));

test.each([
  [-1, 'Not yet due'],
  [0, '0–30 days'],
  [30, '0–30 days'],
  [31, '31–60 days'],
  [60, '31–60 days'],
  [61, '61–90 days'],
  [90, '61–90 days'],
  [91, 'Over 90 days'],
])('%i days past due is "%s"', (days, name) => {
  expect(byAge([debt(days)], day).find(({ amount }) => amount === '1.00').name).toBe(name);
});

test('the five bands add up to everything owed', () => {
  const debts = fc.array(
    fc
      .tuple(fc.integer({ min: -60, max: 150 }), fc.nat())
      .map(([days, units]) => debt(days, `${units}.35`)),
  );
  fc.assert(fc.property(debts, (owed) => totalOf(byAge(owed, day)) === totalOf(owed)));
});
