import fc from 'fast-check';
import { expect, test } from 'vitest';
import { matchUp, spreadOver } from './ledger';
import { addUp, toMoney } from './money';

const sums = fc.array(
  fc.integer({ min: 1, max: 50_000 }).map((cents) => ({ amount: toMoney(`${cents}e-2`) })),
);
const total = (items) => addUp(items.map(({ amount }) => amount));

test('matching neither makes nor loses a cent, and stops only when one side runs out', () => {
  fc.assert(
    fc.property(sums, sums, (sources, needs) => {
      const { pairs, unspent, unmet } = matchUp(sources, needs);
      expect(total([...pairs, ...unspent])).toBe(total(sources));
      expect(total([...pairs, ...unmet])).toBe(total(needs));
      expect(Math.min(unspent.length, unmet.length)).toBe(0);
    }),
  );
});

test('a spread fills each entry before it reaches the next', () => {
  const unpaid = ['50.00', '70.00', '10.00'].map((left, index) => ({ id: `e${index}`, left }));
  expect(spreadOver('80.00', unpaid)).toEqual([
    { entryId: 'e0', amount: '50.00' },
    { entryId: 'e1', amount: '30.00' },
  ]);
  expect(spreadOver('0.00', unpaid)).toEqual([]);
});
