import { expect, test } from 'vitest';
import { placeAfterDrag, withItemMoved } from './reordering';

test('a dragged row passes another at its middle, and stops at the ends', () => {
  const places = [-500, -21, -20, 0, 50, 51, 121, 500].map((distance) =>
    placeAfterDrag([40, 40, 100, 40], 1, distance),
  );
  expect(places).toEqual([0, 0, 1, 1, 1, 2, 3, 3]);
});

test('an item moves either way', () => {
  expect(withItemMoved([...'abcd'], 0, 2).join('')).toBe('bcad');
  expect(withItemMoved([...'abcd'], 3, 1).join('')).toBe('adbc');
});
