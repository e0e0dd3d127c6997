import { Piscina } from 'piscina';
import type { ThreadTasks } from './entry';

/** Runs heavy work, such as drawing a PDF, where it can't stall other requests. */
export interface Threads {
  run: <Name extends keyof ThreadTasks>(
    name: Name,
    input: Parameters<ThreadTasks[Name]>[0],
  ) => ReturnType<ThreadTasks[Name]>;
  close: () => Promise<void>;
}

/** `entry` is where this build keeps threads/entry. */
export function threadPool(entry: URL, idleMs = 3000): Threads {
  // Idle threads end soon, since each holds 40 to 70 MiB.
  const pool = new Piscina({
    filename: entry.href,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: idleMs,
  });
  return {
    run: (name, input) => pool.run({ name, input }) as ReturnType<ThreadTasks[typeof name]>,
    close: () => pool.destroy(),
  };
}
