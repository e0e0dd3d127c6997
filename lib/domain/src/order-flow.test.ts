import fc from 'fast-check';
import { expect, test } from 'vitest';
import { columnOf, stepInto } from './board';
import { afterStep, mayTake } from './order-flow';

const stages = [...'abcd'];
const steps = [
  ...['advance', 'advance', 'advance', 'hold', 'resume', 'cancel', 'deliver'].map((kind) => ({
    kind,
  })),
  ...stages.map((stageId) => ({ kind: 'move', stageId })),
];
const received = (route) => ({ status: 'received', stageId: null, route, units: 1 });

function take(order, step) {
  const outcome = afterStep(order, step);
  if (typeof outcome === 'string') return order;
  return { ...order, ...outcome, statusBeforeHold: step.kind === 'hold' ? order.status : null };
}

const anyOrder = fc
  .tuple(fc.shuffledSubarray(stages), fc.array(fc.constantFrom(...steps)))
  .map(([route, taken]) => taken.reduce(take, received(route)));
const forAnyOrder = (check) => fc.assert(fc.property(anyOrder, check), { numRuns: 500 });

test('advancing visits the whole route and then makes the order ready', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(stages), (route) => {
      let order = received(route);
      for (const stageId of route) {
        order = take(order, { kind: 'advance' });
        expect(order).toMatchObject({ status: 'in_production', stageId });
      }
      expect(afterStep(order, { kind: 'advance' })).toEqual({ status: 'ready', stageId: null });
    }),
  );
});

test('an order stays on its route, is delivered only when ready, and then never changes', () => {
  forAnyOrder((order) => {
    expect([null, ...order.route]).toContain(order.stageId);
    expect(mayTake(order, { kind: 'deliver' })).toBe(order.status === 'ready');
    expect(steps.some((step) => mayTake(order, step))).toBe(
      !['delivered', 'cancelled'].includes(order.status),
    );
  });
});

test('a hold keeps the column and bars moves, and resuming restores the order', () => {
  forAnyOrder((order) => {
    fc.pre(mayTake(order, { kind: 'hold' }));
    const held = take(order, { kind: 'hold' });
    expect(columnOf(held)).toBe(columnOf(order));
    expect(afterStep(held, { kind: 'advance' })).toBe('order_on_hold');
    expect(afterStep(held, { kind: 'resume' })).toEqual({
      status: order.status,
      stageId: order.stageId,
    });
  });
});

test('the other stages of its route accept an order, and Ready does after the last', () => {
  forAnyOrder((order) => {
    fc.pre(mayTake(order, { kind: 'hold' }));
    const atEnd = order.status !== 'ready' && order.stageId === (order.route.at(-1) ?? null);
    expect(['received', ...stages, 'ready'].filter((column) => stepInto(order, column))).toEqual([
      ...stages.filter((stage) => order.route.includes(stage) && stage !== order.stageId),
      ...(atEnd ? ['ready'] : []),
    ]);
  });
});

test('work cannot start on an order without lines', () => {
  expect(afterStep({ ...received([]), units: 0 }, { kind: 'advance' })).toBe('order_needs_details');
});
