// A surface as plain arrays, which is all that can leave a worker.
import { BufferAttribute, BufferGeometry, type TypedArray } from 'three';
import type { Surface } from './surfaces';

interface PackedGeometry {
  corners?: TypedArray;
  /** Each has three numbers for a point. */
  attributes: [name: string, values: TypedArray][];
}

export interface PackedSurface {
  exact: PackedGeometry;
  light?: PackedGeometry;
  faces: number;
}

const arraysOf = ({ index, attributes }: BufferGeometry): PackedGeometry => ({
  corners: index?.array,
  attributes: Object.entries(attributes).map(([name, { array }]) => [name, array]),
});

function geometryOf({ corners, attributes }: PackedGeometry): BufferGeometry {
  const geometry = new BufferGeometry().setIndex(corners ? new BufferAttribute(corners, 1) : null);
  for (const [name, values] of attributes)
    geometry.setAttribute(name, new BufferAttribute(values, 3));
  return geometry;
}

export function packed({ exact, light, faces }: Surface): PackedSurface {
  return { exact: arraysOf(exact), light: light === exact ? undefined : arraysOf(light), faces };
}

export function unpacked({ faces, ...arrays }: PackedSurface): Surface {
  const exact = geometryOf(arrays.exact);
  return { exact, light: arrays.light ? geometryOf(arrays.light) : exact, faces };
}
