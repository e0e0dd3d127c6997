export const laneGap = 12;

export interface LaneLayout {
  /** Of the part of the board that is in view. */
  frameWidth: number;
  laneWidth: number;
  /** Before the first lane and after the last. */
  margin: number;
}

const [narrowest, widest] = [252, 320];
const [edgeWidth, fastestScroll] = [56, 0.9];

/** Lanes share a wide screen. On a phone one fills it, with the next peeping in. */
export function layOutLanes(
  frameWidth: number,
  lanes: number,
  margin: number,
  textScale: number,
): LaneLayout {
  const [room, least] = [frameWidth - 2 * margin, narrowest * textScale];
  const width =
    room < 2 * least
      ? Math.max(narrowest, room - edgeWidth / textScale)
      : Math.max(least, (room + laneGap) / lanes - laneGap);
  return { frameWidth, margin, laneWidth: Math.floor(Math.min(widest * textScale, width)) };
}

/** How far to scroll from the start for a lane to be in view. */
export function scrollToShow(lane: number, { frameWidth, laneWidth, margin }: LaneLayout): number {
  const start = lane * (laneWidth + laneGap);
  return margin + start + laneWidth > frameWidth ? start : 0;
}

/** The index of the lane nearest to `x`, which counts from the start of the scrolled content. */
export function laneAt(x: number, { laneWidth, margin }: LaneLayout): number {
  return Math.floor((x - margin + laneGap / 2) / (laneWidth + laneGap));
}

/** Points a millisecond: faster the nearer `x` is to an edge of the frame, and negative at the left. */
export function edgeScrollSpeed(x: number, { frameWidth }: LaneLayout): number {
  const into = Math.max(0, x - frameWidth + edgeWidth) - Math.max(0, edgeWidth - x);
  return Math.max(-1, Math.min(1, into / edgeWidth)) * fastestScroll;
}
