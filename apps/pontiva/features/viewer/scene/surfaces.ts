import {
  Box3,
  BufferAttribute,
  BufferGeometry,
  Float32BufferAttribute,
  Mesh,
  Vector3,
} from 'three';
import { OBJLoader } from 'three/addons/loaders/OBJLoader.js';
import { PLYLoader } from 'three/addons/loaders/PLYLoader.js';
import { STLLoader } from 'three/addons/loaders/STLLoader.js';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';
import { meshFormatOf, type MeshFormat } from '../mesh-files';

export interface Surface {
  exact: BufferGeometry;
  /** For a slow device to draw while the view moves. For a small mesh it is the exact one. */
  light: BufferGeometry;
  faces: number;
}

// Under a micrometre across an arch, and the most whose cube a number still counts exactly.
const finestGrid = 200_000;
const longestPlyHeader = 8192;
const lightGrid = 100;
const mostFacesInMotion = 120_000;

function objGeometry(bytes: ArrayBuffer): BufferGeometry {
  const parts = new OBJLoader()
    .parse(new TextDecoder().decode(bytes))
    .children.filter((part): part is Mesh => part instanceof Mesh)
    .map(({ geometry }) => geometry.deleteAttribute('uv').deleteAttribute('normal'));
  if (parts.length === 0) throw new Error('The file has no faces.');
  return mergeGeometries(parts);
}

function plyGeometry(bytes: ArrayBuffer): BufferGeometry {
  const geometry = new PLYLoader().parse(bytes);
  const header = new TextDecoder().decode(bytes.slice(0, longestPlyHeader));
  const statedFaces = Number(/^element face (\d+)/m.exec(header)?.[1]);
  // The loader reads a text file that was cut short without complaint.
  if (!geometry.index || geometry.index.count < statedFaces * 3)
    throw new Error('Faces are missing.');
  return geometry;
}

const parsers: Record<MeshFormat, (bytes: ArrayBuffer) => BufferGeometry> = {
  stl: (bytes) => new STLLoader().parse(bytes),
  ply: plyGeometry,
  obj: objGeometry,
};

export function boundsOf(geometry: BufferGeometry): Box3 {
  if (!geometry.boundingBox) geometry.computeBoundingBox();
  return geometry.boundingBox ?? new Box3();
}

/** One point for each occupied cell of a grid, and for each original point the one that replaces it. */
function pointsOnGrid(
  source: BufferGeometry,
  cells: number,
): { points: BufferGeometry; replacing: Uint32Array } {
  const [position, color] = [source.getAttribute('position'), source.attributes.color];
  const bounds = boundsOf(source);
  const cellsPerUnit = (cells - 1) / Math.max(...bounds.getSize(new Vector3()));
  const [positions, colours]: [number[], number[]] = [[], []];
  const [pointInCell, point] = [new Map<number, number>(), new Vector3()];

  const replacing = new Uint32Array(position.count).map((_, index) => {
    const { x, y, z } = point.fromBufferAttribute(position, index);
    point.sub(bounds.min).multiplyScalar(cellsPerUnit).round();
    const cell = (point.x * cells + point.y) * cells + point.z;
    const known = pointInCell.get(cell);
    if (known !== undefined) return known;
    positions.push(x, y, z);
    if (color) colours.push(color.getX(index), color.getY(index), color.getZ(index));
    return pointInCell.set(cell, pointInCell.size).size - 1;
  });

  const points = new BufferGeometry().setAttribute(
    'position',
    new Float32BufferAttribute(positions, 3),
  );
  if (color) points.setAttribute('color', new Float32BufferAttribute(colours, 3));
  return { points, replacing };
}

/**
 * Joins the corners that share a cell of a grid. A fine grid makes an STL's loose triangles one
 * smooth surface, and a coarse one a light copy. three's mergeVertices is too slow for a whole scan.
 */
function welded(source: BufferGeometry, cells: number): BufferGeometry {
  const { points, replacing } = pointsOnGrid(source, cells);
  const corners = source.index
    ? Uint32Array.from(source.index.array).map((old) => replacing[old] ?? 0)
    : replacing;
  let kept = 0;
  for (let at = 0; at + 2 < corners.length; at += 3) {
    const [a, b, c] = [corners[at], corners[at + 1], corners[at + 2]];
    if (a === b || b === c || a === c) continue;
    corners.copyWithin(kept, at, at + 3);
    kept += 3;
  }
  points.setIndex(new BufferAttribute(corners.slice(0, kept), 1)).computeVertexNormals();
  return points;
}

/** Throws if the file is damaged or holds no surface. */
export function readSurface(name: string, bytes: ArrayBuffer): Surface {
  const format = meshFormatOf(name);
  if (!format) throw new Error('The format is unknown.');
  const parsed = parsers[format](bytes);
  const position = parsed.getAttribute('position');
  const faces = Math.floor((parsed.index ?? position).count / 3);
  if (faces === 0 || !position.array.every(Number.isFinite))
    throw new Error('The file is damaged.');
  const exact = welded(parsed, finestGrid);
  return { exact, light: faces > mostFacesInMotion ? welded(exact, lightGrid) : exact, faces };
}
