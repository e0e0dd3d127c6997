import type { Runtime } from '../core/context';
import type { ThreadTasks } from './entry';

/** Runs heavy work, such as drawing a PDF, where it can't stall other requests. */
export function inThread<Name extends keyof ThreadTasks>(
  { threads }: Runtime,
  name: Name,
  input: Parameters<ThreadTasks[Name]>[0],
): ReturnType<ThreadTasks[Name]> {
  return threads.run({ name, input }) as ReturnType<ThreadTasks[Name]>;
}
