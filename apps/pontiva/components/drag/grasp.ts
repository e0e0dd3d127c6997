import type { ReactNode } from 'react';

/** Where the pointer is, in the window and within the thing that it holds. */
export interface Grasp {
  absoluteX: number;
  absoluteY: number;
  x: number;
  y: number;
}

export interface DraggableOptions {
  /** A finger must rest on it first, so that a swipe still scrolls. A mouse drags at once. */
  afterLongPress?: boolean;
  disabled?: boolean;
  onLift: (grasp: Grasp) => void;
  onCarry: (grasp: Grasp) => void;
  /** `dropped` is false when the drag was broken off. */
  onRelease: (dropped: boolean) => void;
  children: ReactNode;
}
