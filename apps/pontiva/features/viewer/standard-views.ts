/** Where the camera stands: x is the patient's left, y is up and z is in front of them. */
export const standardViews = {
  Front: [0, 0.15, 1],
  Right: [-1, 0.1, 0.2],
  Left: [1, 0.1, 0.2],
  Top: [0, 1, 0.001],
  Bottom: [0, -1, 0.001],
  Back: [0, 0.15, -1],
} as const;

export type StandardView = keyof typeof standardViews;
export const standardViewNames = Object.keys(standardViews) as StandardView[];
