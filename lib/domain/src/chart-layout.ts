// Where each tooth stands on the chart, for the screen and for paper alike.
import { lowerArch, upperArch } from './teeth';

type Point = readonly [x: number, y: number];

interface ChartedTooth {
  tooth: number;
  x: number;
  y: number;
  /** An SVG path, in the chart's coordinates. */
  outline: string;
}

export const chartSize = { width: 288, height: 492 };

const centre = { x: chartSize.width / 2, y: chartSize.height / 2 };
// Fuller than a jaw, and evenly shared, so that every tooth is as wide as a phone allows.
const arch = { halfWidth: 124, depth: 222, fromMiddle: 6, fullness: 0.76 };

export const sideCaptions = [
  { words: 'R', x: 54, y: centre.y },
  { words: 'L', x: chartSize.width - 54, y: centre.y },
];
export const archCaptions = [
  { words: 'UPPER', x: centre.x, y: centre.y - 96 },
  { words: 'LOWER', x: centre.x, y: centre.y + 96 },
];

// Half a crown seen from above, in a unit box: x runs along the arch, and y towards the tongue.
// prettier-ignore
const halfCrowns = {
  incisor: [[0.2, -0.52], [0.56, -0.42], [0.42, 0.22], [0.16, 0.54]],
  canine: [[0.12, -0.58], [0.55, -0.2], [0.44, 0.28], [0.14, 0.54]],
  premolar: [[0.26, -0.54], [0.51, -0.22], [0.48, 0.28], [0.24, 0.53]],
  molar: [[0.03, -0.48], [0.26, -0.54], [0.49, -0.3], [0.49, 0.3], [0.26, 0.54], [0.03, 0.48]],
} satisfies Record<string, Point[]>;

/** From the midline back. */
const crowns = [
  { name: 'central incisor', half: halfCrowns.incisor, depth: 31 },
  { name: 'lateral incisor', half: halfCrowns.incisor, depth: 30 },
  { name: 'canine', half: halfCrowns.canine, depth: 33 },
  { name: 'first premolar', half: halfCrowns.premolar, depth: 33 },
  { name: 'second premolar', half: halfCrowns.premolar, depth: 33 },
  { name: 'first molar', half: halfCrowns.molar, depth: 37 },
  { name: 'second molar', half: halfCrowns.molar, depth: 36 },
  { name: 'third molar', half: halfCrowns.molar, depth: 35 },
];
const crownWidth = 33;

/** A Bézier curve. `turn` runs from 0 at the midline to 1 behind the last molar. */
function onArch(turn: number): Point {
  const rise = (part: number): number =>
    1 - (1 - part) ** 3 - 3 * (1 - arch.fullness) * part * (1 - part) ** 2;
  return [arch.halfWidth * rise(turn), -arch.fromMiddle - arch.depth * rise(1 - turn)];
}

const steps = 1000;

function headingAt(turn: number): Point {
  const [[x, y], [nextX, nextY]] = [onArch(turn), onArch(turn + 1 / steps)];
  return [nextX - x, nextY - y];
}

const strides = Array.from({ length: steps }, (_, step) => Math.hypot(...headingAt(step / steps)));
const archLength = strides.reduce((sum, stride) => sum + stride);

/** The curve's length has no formula, so this walks it. */
function turnAfter(share: number): number {
  let left = share * archLength;
  return strides.findIndex((stride) => (left -= stride) <= 0) / steps;
}

function roundedPath(corners: Point[]): string {
  const written = ([x, y]: Point): string => `${x.toFixed(1)} ${y.toFixed(1)}`;
  const curves = corners.map(([x, y], index) => {
    const [nextX, nextY] = corners[(index + 1) % corners.length] ?? [x, y];
    return { around: written([x, y]), to: written([(x + nextX) / 2, (y + nextY) / 2]) };
  });
  return `M${curves.at(-1)?.to}${curves.map(({ around, to }) => `Q${around} ${to}`).join('')}Z`;
}

const isOnPatientsRight = (tooth: number): boolean => [1, 4].includes(Math.floor(tooth / 10));

function quadrantLayout(quadrant: number): ChartedTooth[] {
  return crowns.map(({ half, depth }, index) => {
    const tooth = quadrant * 10 + index + 1;
    const turn = turnAfter((index + 0.5) / crowns.length);
    const [[archX, archY], [runX, runY]] = [onArch(turn), headingAt(turn)];
    const [cos, sin] = [runX / Math.hypot(runX, runY), runY / Math.hypot(runX, runY)];
    const [flipX, flipY] = [isOnPatientsRight(tooth) ? -1 : 1, upperArch.includes(tooth) ? 1 : -1];
    const placed = ([along, inward]: Point): Point => [
      centre.x + flipX * (archX + along * crownWidth * cos - inward * depth * sin),
      centre.y + flipY * (archY + along * crownWidth * sin + inward * depth * cos),
    ];
    const otherHalf = half.map(([along, inward]): Point => [-along, inward]).reverse();
    const [x, y] = placed([0, 0]);
    return { tooth, x, y, outline: roundedPath([...half, ...otherHalf].map(placed)) };
  });
}

export const chartedTeeth = [1, 2, 3, 4].flatMap(quadrantLayout);

const thumbReach = 40;

/** Teeth are smaller than a thumb, so a touch beside one counts for the nearest. */
export function toothNear(x: number, y: number): number | undefined {
  return chartedTeeth
    .map((charted) => ({ tooth: charted.tooth, away: Math.hypot(charted.x - x, charted.y - y) }))
    .filter(({ away }) => away <= thumbReach)
    .sort((first, second) => first.away - second.away)[0]?.tooth;
}

/** "upper right first molar" */
export function anatomicalName(tooth: number): string {
  const side = isOnPatientsRight(tooth) ? 'right' : 'left';
  return `${upperArch.includes(tooth) ? 'upper' : 'lower'} ${side} ${crowns[(tooth % 10) - 1]?.name}`;
}

/** Left and right follow the arch as the viewer sees it. Up and down cross to the opposing tooth. */
export function neighboursOf(tooth: number): Record<'left' | 'right' | 'up' | 'down', number> {
  const own = upperArch.includes(tooth) ? upperArch : lowerArch;
  const place = own.indexOf(tooth);
  return {
    left: own[place - 1] ?? tooth,
    right: own[place + 1] ?? tooth,
    up: upperArch[place] ?? tooth,
    down: lowerArch[place] ?? tooth,
  };
}
