/** Gives up on work that can't be cancelled, such as a call into an operator's own code. */
export function withinTime<Result>(
  work: Result | Promise<Result>,
  patienceMs: number,
  tooSlow: () => Error,
): Promise<Result> {
  let timer: NodeJS.Timeout;
  const stalled = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(tooSlow()), patienceMs);
  });
  return Promise.race([work, stalled]).finally(() => clearTimeout(timer));
}
