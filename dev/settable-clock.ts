import type { Clock } from '@pontiva/server/ports/clock';

export interface SettableClock extends Clock {
  /** Time runs on from there. */
  set: (instant: Date | string) => void;
  advance: (milliseconds: number) => void;
  reset: () => void;
}

export function settableClock(): SettableClock {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    set: (instant) => (offset = new Date(instant).getTime() - Date.now()),
    advance: (milliseconds) => (offset += milliseconds),
    reset: () => (offset = 0),
  };
}
