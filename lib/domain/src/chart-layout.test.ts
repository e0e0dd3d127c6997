import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anatomicalName, chartedTeeth, chartSize, neighboursOf, toothNear } from './chart-layout';
import { lowerArch, upperArch } from './teeth';

const leftToRight = (teeth) => teeth.toSorted((a, b) => a.x - b.x).map(({ tooth }) => tooth);

test("shows the patient's right on the viewer's left", () => {
  const isAbove = ({ y }) => y < chartSize.height / 2;
  expect(leftToRight(chartedTeeth.filter(isAbove))).toEqual(upperArch);
  expect(leftToRight(chartedTeeth.filter((tooth) => !isAbove(tooth)))).toEqual(lowerArch);
  expect([48, 23].map(anatomicalName)).toEqual(['lower right third molar', 'upper left canine']);
});

test('every outline stays on the chart', () => {
  const points = chartedTeeth.flatMap(({ outline }) => [
    ...outline.matchAll(/(-?[\d.]+) (-?[\d.]+)/g),
  ]);
  const inside = points.filter(
    ([, x, y]) => x > 0 && x < chartSize.width && y > 0 && y < chartSize.height,
  );
  expect(inside.length).toBeGreaterThan(32 * 8);
  expect(inside).toHaveLength(points.length);
});

test('a touch within 17 points of a tooth is that tooth, and one on the palate is none', () => {
  const offset = fc.integer({ min: -12, max: 12 });
  fc.assert(
    fc.property(fc.constantFrom(...chartedTeeth), offset, offset, ({ tooth, x, y }, dx, dy) => {
      expect(toothNear(x + dx, y + dy)).toBe(tooth);
    }),
  );
  expect(toothNear(chartSize.width / 2, chartSize.height / 3)).toBeUndefined();
});

test('arrows cross the midline, stop at the ends, and jump to the opposing tooth', () => {
  expect(neighboursOf(11)).toEqual({ left: 12, right: 21, up: 11, down: 41 });
  expect(neighboursOf(38)).toEqual({ left: 37, right: 38, up: 28, down: 38 });
});
