import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bottleneckOf } from './bottleneck';

test('three orders are no queue, however slow the stage', () => {
  const [slow, busy] = [
    { orders: 3, averageHours: 90 },
    { orders: 4, averageHours: 2 },
  ];
  expect(bottleneckOf([slow])).toBeUndefined();
  expect(bottleneckOf([slow, busy])).toBe(busy);
});

test('no stage with a queue is slower than the bottleneck', () => {
  fc.assert(
    fc.property(fc.array(fc.record({ orders: fc.nat(8), averageHours: fc.nat(50) })), (stages) => {
      const queuedHours = stages
        .filter(({ orders }) => orders > 3)
        .map((stage) => stage.averageHours);
      expect(bottleneckOf(stages)?.averageHours ?? -Infinity).toBe(Math.max(...queuedHours));
    }),
  );
});
