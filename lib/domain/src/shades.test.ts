import { expect, test } from 'vitest';
import { shadeGuides } from './shades';

test('each guide has as many different tabs as the real one', () => {
  expect(shadeGuides.map(({ shades }) => new Set(shades).size)).toEqual([16, 26, 7]);
});
