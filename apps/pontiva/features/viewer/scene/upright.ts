import { Matrix4, Quaternion, Vector3, type BufferGeometry } from 'three';
import { boundsOf } from './surfaces';

interface NamedShape {
  name: string;
  geometry: BufferGeometry;
}

const axes = [new Vector3(1, 0, 0), new Vector3(0, 1, 0), new Vector3(0, 0, 1)];
const pointsSampled = 2000;

const greatest = <Item>(items: Item[], measure: (item: Item) => number): Item =>
  items.reduce((best, item) => (measure(item) > measure(best) ? item : best));
const mean = (values: number[]): number =>
  values.reduce((sum, value) => sum + value) / values.length;
const sizeOf = ({ geometry }: NamedShape): Vector3 => boundsOf(geometry).getSize(new Vector3());

function samplePoints({ geometry }: NamedShape): Vector3[] {
  const position = geometry.getAttribute('position');
  return Array.from({ length: pointsSampled }, (_, index) =>
    new Vector3().fromBufferAttribute(
      position,
      Math.floor((index * position.count) / pointsSampled),
    ),
  );
}

/** An arch is flat, so its thinnest side is its height. File names tell which end is the top. */
function upward(shapes: NamedShape[], arch: NamedShape): Vector3 {
  const axis = greatest(axes, (candidate) => -sizeOf(arch).dot(candidate));
  const [upper, lower] = [/upper|maxil/i, /lower|mandib/i].map((words) => {
    const jaw = shapes.find(({ name }) => words.test(name));
    return jaw && boundsOf(jaw.geometry).getCenter(new Vector3());
  });
  return upper && lower && upper.dot(axis) < lower.dot(axis) ? axis.clone().negate() : axis;
}

/** An arch opens to the back, so that is the end where its points lie furthest apart. */
function forward(arch: NamedShape, up: Vector3): Vector3 {
  const points = samplePoints(arch);
  const level = axes
    .filter((axis) => axis.dot(up) === 0)
    .flatMap((axis) => [axis, axis.clone().negate()]);
  return greatest(level, (front) => {
    const sideways = up.clone().cross(front);
    const offsets = points
      .sort((one, other) => one.dot(front) - other.dot(front))
      .slice(0, pointsSampled / 8)
      .map((point) => point.dot(sideways));
    const middle = mean(offsets);
    return mean(offsets.map((offset) => Math.abs(offset - middle)));
  });
}

/** Scanners disagree on which axis is up. This turn makes the jaws stand upright and face +z. */
export function uprightTurn(shapes: NamedShape[]): Quaternion {
  const arch = greatest(shapes, (shape) => sizeOf(shape).length());
  const up = upward(shapes, arch);
  const front = forward(arch, up);
  const frame = new Matrix4().makeBasis(up.clone().cross(front), up, front);
  return new Quaternion().setFromRotationMatrix(frame).invert();
}
