import { hash, verify } from '@node-rs/argon2';

// Each hash takes 19 MiB, and one of the four threads that files are also read on.
const lanes: Promise<unknown>[] = [Promise.resolve(), Promise.resolve()];

function twoAtATime<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = Promise.resolve(lanes.shift()).then(work);
  lanes.push(result.catch(() => undefined));
  return result;
}

export const argonHashOf = (password: string): Promise<string> => twoAtATime(() => hash(password));

export const fitsHash = (passwordHash: string, password: string): Promise<boolean> =>
  twoAtATime(() => verify(passwordHash, password));
