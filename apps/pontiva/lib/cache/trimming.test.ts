import fc from 'fast-check';
import { expect, test } from 'vitest';
import { trimmedJson } from './trimming';

const cacheOf = (states) => ({
  buster: 'member',
  timestamp: 0,
  clientState: {
    mutations: [],
    queries: states.map((state, age) => ({
      queryKey: [age],
      state: { dataUpdatedAt: -age, ...state },
    })),
  },
});
const savedIn = (json) => JSON.parse(json).clientState.queries;

test('the saved cache never outgrows its room', () => {
  fc.assert(
    fc.property(
      fc.array(fc.record({ data: fc.string({ maxLength: 400, size: 'max' }) })),
      fc.integer({ min: 100, max: 2000 }),
      (states, room) => {
        expect(trimmedJson(cacheOf(states), room).length).toBeLessThanOrEqual(room);
      },
    ),
  );
});

test('the newest reads that fit are kept', () => {
  const states = [5000, 600, 600, 10].map((size) => ({ data: 'x'.repeat(size) }));
  expect(savedIn(trimmedJson(cacheOf(states), 1200)).flatMap(({ queryKey }) => queryKey)).toEqual([
    1, 3,
  ]);
});

test('a read whose refetch failed is saved with its data and without the error', () => {
  const error = { headers: { Authorization: 'Bearer secret' } };
  const failed = { data: 'rows', status: 'error', error, fetchFailureReason: error };
  const json = trimmedJson(cacheOf([failed]), 1000);
  expect(json).not.toContain('secret');
  expect(savedIn(json)).toMatchObject([{ state: { data: 'rows', status: 'success' } }]);
});
