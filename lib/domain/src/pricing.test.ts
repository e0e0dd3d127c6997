import fc from 'fast-check';
import { expect, test } from 'vitest';
import { priceForClient, totalOfLines } from './pricing';

const cents = fc.nat(10_000_000);
const written = (value) => (value / 100).toFixed(2);

test("a client's own price stands, and otherwise the discount is rounded half up", () => {
  fc.assert(
    fc.property(cents, cents, fc.nat(100), (list, own, discount) => {
      const price = written(list);
      expect(priceForClient({ price, ownPrice: written(own) }, discount)).toBe(written(own));
      expect(priceForClient({ price, ownPrice: null }, discount)).toBe(
        written(Math.floor((list * (100 - discount) + 50) / 100)),
      );
    }),
  );
});

test('a total is the sum of quantity times unit price', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.integer({ min: 1, max: 32 }), cents)), (lines) => {
      expect(totalOfLines(lines.map(([qty, price]) => ({ qty, unitPrice: written(price) })))).toBe(
        written(lines.reduce((sum, [qty, price]) => sum + qty * price, 0)),
      );
    }),
  );
});
