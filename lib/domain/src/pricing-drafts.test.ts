import fc from 'fast-check';
import { expect, test } from 'vitest';
import { excessOverLimit, linesContinued } from './pricing';

const serviceId = fc.constantFrom('crown', 'bridge');
const id = fc.constantFrom('a', 'b', 'c', 'd');

test('an earlier line lends its price once at most, and only to the same service', () => {
  const earlier = fc.uniqueArray(fc.record({ id, serviceId }), { selector: (line) => line.id });
  const edited = fc.array(fc.record({ id, serviceId }, { requiredKeys: ['serviceId'] }));
  fc.assert(
    fc.property(edited, earlier, (drafts, before) => {
      const continued = linesContinued(drafts, before);
      const lent = continued.filter(Boolean);
      expect(new Set(lent).size).toBe(lent.length);
      expect(lent).toMatchObject(drafts.filter((_, index) => continued[index]));
      expect(linesContinued(before, before)).toEqual(before);
    }),
  );
});

test('the credit limit may be reached, and is passed by the next cent', () => {
  const cents = fc.integer({ min: 0, max: 10_000_000 });
  const written = (amount) => (amount / 100).toFixed(2);
  fc.assert(
    fc.property(cents, cents, cents, cents, (balance, openOrders, room, credit) => {
      const limit = written(balance + openOrders + room);
      const standing = (extra) => ({
        balance: written(balance),
        openOrders: written(openOrders),
        credit: written(credit),
        thisOrder: written(room + credit + extra),
      });
      expect(excessOverLimit(limit, standing(0))).toBeNull();
      expect(excessOverLimit(limit, standing(1))).toBe('0.01');
      expect(excessOverLimit(null, standing(1))).toBeNull();
    }),
  );
});
