import { Piscina } from 'piscina';

/** `entry` is where this build keeps threads/entry. */
export function threadPool(entry: URL, idleMs = 3000): Piscina {
  // Idle threads end soon, since each holds 40 to 70 MiB.
  return new Piscina({ filename: entry.href, minThreads: 0, maxThreads: 2, idleTimeout: idleMs });
}
