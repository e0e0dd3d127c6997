import fc from 'fast-check';
import { expect, test } from 'vitest';
import { closestScale, fitted, followFingers, keptInView, zoomedAbout } from './zoom';

const offset = fc.integer({ min: -2000, max: 2000 });
const spots = fc.record({ x: offset, y: offset });
const zooms = fc.record({ scale: fc.integer({ min: 1, max: closestScale }), x: offset, y: offset });

test('what is under the pointer stays under it', () => {
  fc.assert(
    fc.property(
      zooms,
      fc.double({ min: 0.01, max: 100, noNaN: true }),
      spots,
      (zoom, factor, spot) => {
        const after = zoomedAbout(zoom, factor, spot);
        for (const axis of ['x', 'y'])
          expect((spot[axis] - after[axis]) / after.scale).toBeCloseTo(
            (spot[axis] - zoom[axis]) / zoom.scale,
          );
      },
    ),
  );
});

test('two fingers zoom, one drags, and a finger that joins moves nothing', () => {
  const apart = (span) => [
    { x: -span / 2, y: 0 },
    { x: span / 2, y: 0 },
  ];
  const pinched = followFingers(fitted, apart(100), apart(300));
  expect(pinched).toEqual({ scale: 3, x: 0, y: 0 });
  expect(followFingers(pinched, [{ x: 0, y: 0 }], [{ x: 30, y: 5 }])).toEqual({
    scale: 3,
    x: 30,
    y: 5,
  });
  expect(followFingers(pinched, [{ x: 90, y: 0 }], apart(100))).toEqual(pinched);
});

test('a picture stops at its edges, and stays centred along a side that fits', () => {
  const [phone, landscape] = [
    { width: 400, height: 800 },
    { width: 2000, height: 1000 },
  ];
  expect(keptInView({ scale: 2, x: 999, y: 999 }, phone, landscape)).toEqual({
    scale: 2,
    x: 200,
    y: 0,
  });
});
