import type { ArchMesh } from './arches';

const cornersOf = ({ points }: ArchMesh, face: number[]): number[][] =>
  face.map((corner) => points[corner]?.at ?? []);

/** Its normals are zero, which tells a reader to work them out. */
export function asBinaryStl(mesh: ArchMesh): Buffer {
  const bytes = Buffer.alloc(84 + mesh.faces.length * 50);
  bytes.writeUInt32LE(mesh.faces.length, 80);
  mesh.faces.forEach((face, index) =>
    cornersOf(mesh, face)
      .flat()
      .forEach((value, place) => bytes.writeFloatLE(value, 96 + index * 50 + place * 4)),
  );
  return bytes;
}

export function asAsciiStl(mesh: ArchMesh): Buffer {
  const facets = mesh.faces.flatMap((face) => [
    'facet normal 0 0 0\nouter loop',
    ...cornersOf(mesh, face).map((corner) => `vertex ${corner.join(' ')}`),
    'endloop\nendfacet',
  ]);
  return Buffer.from(`solid arch\n${facets.join('\n')}\nendsolid arch\n`);
}

export function asColouredPly({ points, faces }: ArchMesh): Buffer {
  const lines = [
    'ply\nformat ascii 1.0',
    `element vertex ${points.length}`,
    ...['float x', 'float y', 'float z', 'uchar red', 'uchar green', 'uchar blue'].map(
      (column) => `property ${column}`,
    ),
    `element face ${faces.length}`,
    'property list uchar int vertex_indices\nend_header',
    ...points.map(({ at, colour }) =>
      [...at.map((value) => value.toFixed(4)), ...colour].join(' '),
    ),
    ...faces.map((face) => `3 ${face.join(' ')}`),
  ];
  return Buffer.from(`${lines.join('\n')}\n`);
}

export function asObj({ points, faces }: ArchMesh): Buffer {
  const lines = [
    ...points.map(({ at }) => `v ${at.join(' ')}`),
    ...faces.map((face) => `f ${face.map((corner) => corner + 1).join(' ')}`),
  ];
  return Buffer.from(`${lines.join('\n')}\n`);
}
