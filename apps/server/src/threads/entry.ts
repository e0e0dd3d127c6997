import { tasks as bench } from './bench';
import { tasks as imports } from './imports';
import { tasks as logos } from './logos';
import { tasks as photos } from './photos';
import { tasks as rework } from './rework';
import { tasks as statements } from './statements';

// Each task imports its libraries when first called, so a thread loads only what it uses.
const threadTasks = { ...bench, ...imports, ...logos, ...photos, ...rework, ...statements };
export type ThreadTasks = typeof threadTasks;

export default function runThreadTask({
  name,
  input,
}: {
  name: keyof ThreadTasks;
  input: never;
}): Promise<unknown> {
  const task: (input: never) => Promise<unknown> = threadTasks[name];
  return task(input);
}
