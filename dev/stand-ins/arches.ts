// Made-up jaws in millimetres: y is up, z is forward, and the teeth meet at y = 0.

type Jaw = 'upper' | 'lower';
type Triple = [number, number, number];

export interface ArchMesh {
  points: { at: Triple; colour: Triple }[];
  faces: Triple[];
}

/** On a straightened arch: along it from the midline, out towards the cheek, and down from the bite. */
type Spot = [along: number, out: number, down: number];
type Sheet = (u: number, v: number) => { spot: Spot; colour: Triple };

interface Crown {
  width: Record<Jaw, number>;
  depth: number;
  height: number;
  /** How far it thins towards its edge. */
  taper: number;
  /** Its relief, at a place from -1 to 1 along and across it. */
  relief: (along: number, out: number) => number;
}

const { abs, cos, sin, PI } = Math;
const cusps = (along: number, out: number): number =>
  -0.75 * cos(out * 5.2) - 0.45 * cos(along * 6) - 0.3;
const incisor = { taper: 0.74, relief: (): number => 0.9 };
const premolar = {
  taper: 0.14,
  relief: (along: number, out: number): number => -0.9 * cos(out * 5) - 1.3 * along ** 2,
};
const crowns: Crown[] = [
  { width: { upper: 8.6, lower: 5.4 }, depth: 7, height: 9.4, ...incisor },
  { width: { upper: 6.6, lower: 5.9 }, depth: 6.4, height: 8.6, ...incisor },
  {
    width: { upper: 7.7, lower: 6.9 },
    depth: 8,
    height: 9.4,
    taper: 0.6,
    relief: (along) => 1.3 - 2.2 * abs(along) ** 1.3,
  },
  { width: { upper: 7, lower: 7 }, depth: 8.6, height: 8, ...premolar },
  { width: { upper: 6.7, lower: 7.1 }, depth: 8.8, height: 7.4, ...premolar },
  { width: { upper: 10.3, lower: 11 }, depth: 10.8, height: 6.8, taper: 0.08, relief: cusps },
  { width: { upper: 9.4, lower: 10.4 }, depth: 10.4, height: 6.4, taper: 0.08, relief: cusps },
];

const shades = {
  neck: [226, 205, 165],
  enamel: [246, 241, 228],
  margin: [228, 150, 148],
  mucosa: [190, 88, 98],
} satisfies Record<string, Triple>;

const blend = (from: Triple, to: Triple, share: number): Triple => {
  const channel = (index: 0 | 1 | 2): number =>
    Math.round(from[index] + (to[index] - from[index]) * share);
  return [channel(0), channel(1), channel(2)];
};
const squarish = (wave: number, power: number): number => Math.sign(wave) * abs(wave) ** power;
const lengthOf = (jaw: Jaw, teeth: Crown[]): number =>
  teeth.reduce((sum, crown) => sum + crown.width[jaw], 0);

/** Bends the straight arch into a horseshoe. The lower one lies just inside the upper. */
function onArch(jaw: Jaw, [along, out, down]: Spot): Triple {
  const [bend, front, vertical] = jaw === 'upper' ? [25, 0, 1] : [22.5, -2.4, -1];
  const headingAt = (distance: number): number => 1.42 * Math.tanh(distance / bend);
  const steps = 12;
  let [x, z] = [out * sin(headingAt(along)), front + out * cos(headingAt(along))];
  for (let step = 0.5; step < steps; step++) {
    const heading = headingAt((along * step) / steps);
    x += (along / steps) * cos(heading);
    z -= (along / steps) * sin(heading);
  }
  return [x, down * vertical, z];
}

function toothSheet(jaw: Jaw, crown: Crown, centre: number): Sheet {
  return (u, v) => {
    const latitude = -0.95 + v * (PI / 2 + 0.95);
    const rise = (squarish(sin(latitude), 0.85) + 0.84) / 1.84;
    const girth = abs(cos(latitude)) ** (latitude > 0 ? 0.32 : 0.6);
    const [along, out] = [
      girth * squarish(cos(u * 2 * PI), 0.72),
      girth * squarish(-sin(u * 2 * PI), 0.72),
    ];
    return {
      spot: [
        centre + along * crown.width[jaw] * 0.515,
        ((out * crown.depth) / 2) * (1 - crown.taper * rise ** 2),
        (crown.height + 1) * (1 - rise) - crown.relief(along, out) * rise ** 5,
      ],
      colour: blend(shades.neck, shades.enamel, rise),
    };
  };
}

function gumSheet(jaw: Jaw): Sheet {
  const [length, base] = [lengthOf(jaw, crowns) + 5, 17];
  return (u, v) => {
    const [reach, angle] = [sin((u - 0.5) * PI), (0.5 - v) * PI];
    const rounding = Math.sqrt(1 - abs(reach) ** 24);
    const crest = 6.2 - 2 * abs(reach);
    const rise = abs(cos(angle)) ** 0.8 * rounding;
    const roots = 1 + 0.02 * cos(reach * length * 0.85) * (1 - rise);
    return {
      spot: [
        reach * length,
        (5 + 2.8 * abs(reach)) * sin(angle) * rounding * roots,
        base - (base - crest) * rise,
      ],
      colour: blend(shades.mucosa, shades.margin, rise),
    };
  };
}

function addSheet(
  { points, faces }: ArchMesh,
  jaw: Jaw,
  sheet: Sheet,
  columns: number,
  rows: number,
): void {
  for (let row = 0; row <= rows; row++)
    for (let column = 0; column <= columns; column++) {
      const { spot, colour } = sheet(column / columns, row / rows);
      const here = points.push({ at: onArch(jaw, spot), colour }) - 1;
      if (row === 0 || column === 0) continue;
      // The upper jaw is a mirror image, so its faces wind the other way.
      const [one, other] =
        jaw === 'upper' ? [here - columns - 1, here - 1] : [here - 1, here - columns - 1];
      faces.push([here, one, here - columns - 2], [here, here - columns - 2, other]);
    }
}

/** Fourteen teeth on a gum, with 38 × `detail`² faces. */
export function dentalArch(jaw: Jaw, detail = 24): ArchMesh {
  const mesh: ArchMesh = { points: [], faces: [] };
  addSheet(mesh, jaw, gumSheet(jaw), detail * 5, detail);
  crowns.forEach((crown, position) => {
    const centre = lengthOf(jaw, crowns.slice(0, position)) + crown.width[jaw] / 2;
    for (const side of [-1, 1])
      addSheet(mesh, jaw, toothSheet(jaw, crown, side * centre), detail, detail);
  });
  return mesh;
}
