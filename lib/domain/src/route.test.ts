import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeRoutes } from './route';

const labOrder = [...'abcdefg'];
const anyList = fc.shuffledSubarray(labOrder);
const merged = (...lists) =>
  mergeRoutes(
    lists.map((list) => [...list]),
    labOrder,
  ).join('');

test('one service keeps its own list', () => {
  fc.assert(
    fc.property(anyList, (list) => void expect(mergeRoutes([list], labOrder)).toEqual(list)),
  );
});

test('every stage comes once, whichever service is named first', () => {
  fc.assert(
    fc.property(fc.array(anyList, { maxLength: 4 }), (lists) => {
      const route = mergeRoutes(lists, labOrder);
      expect(route.toSorted()).toEqual([...new Set(lists.flat())].sort());
      expect(mergeRoutes(lists.toReversed(), labOrder)).toEqual(route);
    }),
  );
});

test('services that agree with each other all keep their order', () => {
  const agreeing = anyList.chain((whole) => fc.array(fc.subarray(whole), { maxLength: 4 }));
  fc.assert(
    fc.property(agreeing, (lists) => {
      const route = mergeRoutes(lists, labOrder);
      for (const list of lists) expect(route.filter((stage) => list.includes(stage))).toEqual(list);
    }),
  );
});

test("the lab's order settles ties and contradictions, and nothing else", () => {
  expect(merged('ad', 'bd', 'c')).toBe('abcd');
  expect(merged('cb', 'bc')).toBe('bc');
  expect(merged('gcba', 'bc')).toBe('gbca');
  expect(merged('axb')).toBe('ab');
});
