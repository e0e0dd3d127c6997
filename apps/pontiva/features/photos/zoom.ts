/** Measured from the middle of the stage. */
export interface Spot {
  x: number;
  y: number;
}

/** How much a picture is enlarged, and where its middle is. */
export interface Zoom extends Spot {
  scale: number;
}

export interface Extent {
  width: number;
  height: number;
}

export const fitted: Zoom = { scale: 1, x: 0, y: 0 };
export const closestScale = 8;

const between = (least: number, value: number, most: number): number =>
  Math.min(most, Math.max(least, value));

/** Whatever is under `spot` stays under it. */
export function zoomedAbout(zoom: Zoom, factor: number, spot: Spot = fitted): Zoom {
  const scale = between(1, zoom.scale * factor, closestScale);
  const growth = scale / zoom.scale;
  return { scale, x: spot.x + (zoom.x - spot.x) * growth, y: spot.y + (zoom.y - spot.y) * growth };
}

/** Where fingers that went from `before` to `after` have taken the picture. */
export function followFingers(zoom: Zoom, before: Spot[], after: Spot[]): Zoom {
  const [from, to] = [gripOf(before), gripOf(after)];
  if (!from || !to || before.length !== after.length) return zoom;
  const { scale, x, y } = zoomedAbout(zoom, from.span > 0 ? to.span / from.span : 1, from);
  return { scale, x: x + to.x - from.x, y: y + to.y - from.y };
}

function gripOf([first, second = first]: Spot[]): (Spot & { span: number }) | undefined {
  if (!first || !second) return undefined;
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    span: Math.hypot(first.x - second.x, first.y - second.y),
  };
}

const shortestSwipe = 60;

/** 1 for a swipe towards the next picture, -1 towards the previous, and 0 for any other drag. */
export function swipeOf(from: Spot, to: Spot): number {
  const [across, down] = [from.x - to.x, from.y - to.y];
  return Math.abs(across) > Math.max(shortestSwipe, Math.abs(down)) ? Math.sign(across) : 0;
}

/** The picture can't be pulled further than its own edges. */
export function keptInView({ scale, x, y }: Zoom, stage: Extent, picture: Extent): Zoom {
  const drawn = scale * Math.min(stage.width / picture.width, stage.height / picture.height);
  const held = (offset: number, side: keyof Extent): number => {
    const slack = Math.max(0, picture[side] * drawn - stage[side]) / 2;
    return between(-slack, offset, slack);
  };
  return { scale, x: held(x, 'width'), y: held(y, 'height') };
}
