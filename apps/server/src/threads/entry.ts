import { tasks as imports } from './imports';
import { tasks as logos } from './logos';
import { tasks as papers } from './papers';
import { tasks as photos } from './photos';

// Each task imports its libraries when first called, so a thread loads only what it uses.
const threadTasks = { ...imports, ...logos, ...papers, ...photos };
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
