/** The server's only source of time, so that tests and the demo can set it. */
export interface Clock {
  now: () => Date;
}

export const wallClock: Clock = { now: () => new Date() };
