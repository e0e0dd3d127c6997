import fc from 'fast-check';
import { expect, test } from 'vitest';
import { daysAfter } from './calendar';
import { monthsOf } from './periods';

test("a period's months cover it without a gap, each within one month", () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.nat(500), (start, length) => {
      const from = daysAfter('2026-01-01', start);
      const to = daysAfter(from, length);
      const months = monthsOf({ from, to });
      expect([...months.map((month) => month.from), daysAfter(to, 1)]).toEqual([
        from,
        ...months.map((month) => daysAfter(month.to, 1)),
      ]);
      for (const month of months) expect(month.to.slice(0, 7)).toBe(month.from.slice(0, 7));
    }),
  );
});
