import fc from 'fast-check';
import { Euler, Quaternion } from 'three';
import { expect, test } from 'vitest';
import { dentalArch } from '../../../../../dev/stand-ins/arches';
import {
  asAsciiStl,
  asBinaryStl,
  asColouredPly,
  asObj,
} from '../../../../../dev/stand-ins/mesh-formats';
import { joinPieces } from './pieces';
import { boundsOf, readSurface } from './surfaces';
import { uprightTurn } from './upright';

const arch = dentalArch('lower', 6);
const read = (name, bytes) => readSurface(name, new Uint8Array(bytes).buffer);
const firstPart = (bytes, share) => bytes.subarray(0, Math.floor(bytes.length * share));

test.each([
  ['binary.stl', asBinaryStl, false],
  ['ASCII.STL', asAsciiStl, false],
  ['coloured.ply', asColouredPly, true],
  ['plain.obj', asObj, false],
])('%s is read whole, shaded and in its own position', (name, write, coloured) => {
  const { faces, exact } = read(name, write(arch));
  expect(faces).toBe(arch.faces.length);
  expect(boundsOf(exact).min.y).toBeCloseTo(-17);
  expect(exact.getAttribute('normal').array.some((value) => value !== 0)).toBe(true);
  expect(exact.hasAttribute('color')).toBe(coloured);
});

test.each([
  ['cut.stl', firstPart(asBinaryStl(arch), 0.5)],
  ['cut ASCII.stl', firstPart(asAsciiStl(arch), 0.5)],
  ['cut in its points.ply', firstPart(asColouredPly(arch), 0.2)],
  ['cut in its faces.ply', firstPart(asColouredPly(arch), 0.9)],
  ['not a number.stl', asBinaryStl(arch).fill(0xff, 96, 100)],
  ['empty.stl', Buffer.alloc(0)],
  ['points.obj', Buffer.from('v 0 0 0\nv 1 1 1\n')],
  ['unknown.dcm', asBinaryStl(arch)],
])('%s is refused', (name, bytes) => {
  expect(() => read(name, bytes)).toThrow();
});

test('a large scan gets a light copy of the same size', () => {
  const { exact, light } = read('large.stl', asBinaryStl(dentalArch('upper', 58)));
  expect(light.index.count).toBeLessThan(exact.index.count / 2);
  expect(boundsOf(light).max.distanceTo(boundsOf(exact).max)).toBeLessThan(1);
});

test('jaws stand upright and face forward along whichever axes they were saved', () => {
  const jaws = ['upper', 'lower'].map((name) => ({
    name,
    geometry: read('a.stl', asBinaryStl(dentalArch(name, 6))).exact,
  }));
  const quarterTurns = fc.nat(3).map((quarters) => (quarters * Math.PI) / 2);
  fc.assert(
    fc.property(quarterTurns, quarterTurns, quarterTurns, (x, y, z) => {
      const saved = new Quaternion().setFromEuler(new Euler(x, y, z));
      const turned = jaws.map(({ name, geometry }) => ({
        name,
        geometry: geometry.clone().applyQuaternion(saved),
      }));
      return uprightTurn(turned).multiply(saved).angleTo(new Quaternion()) < 0.001;
    }),
    { numRuns: 30 },
  );
});

test('a file that crosses to the WebView in base64 pieces arrives unchanged', async () => {
  const bytes = asBinaryStl(arch);
  const readPiece = async (offset) => bytes.subarray(offset, offset + 1000).toString('base64');
  expect(bytes.equals(Buffer.from(await joinPieces(bytes.length, readPiece)))).toBe(true);
  await expect(joinPieces(bytes.length + 1, readPiece)).rejects.toThrow('ended early');
});
