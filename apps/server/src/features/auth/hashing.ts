import { hash, verify } from '@node-rs/argon2';
import { waitingRoom } from '@pontiva/database/waiting-room';

// Each hash takes 19 MiB, and one of the four threads that files are also read on.
const twoAtATime = waitingRoom(2);

export const argonHashOf = (password: string): Promise<string> =>
  twoAtATime('hashing', () => hash(password));

export const fitsHash = (passwordHash: string, password: string): Promise<boolean> =>
  twoAtATime('hashing', () => verify(passwordHash, password));
