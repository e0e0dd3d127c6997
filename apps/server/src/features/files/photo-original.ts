import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { waitingRoom } from '@pontiva/database/waiting-room';
import type { Runtime } from '../../core/context';
import { wipeLocation } from './location';

const oneAtATime = waitingRoom(1);

/**
 * A photo as it was sent, less where it was taken. Only one is in memory at a time: it then waits
 * on disk, however slowly it is read.
 */
export async function originalPhoto({ files }: Runtime, key: string): Promise<Readable> {
  const wiped = await oneAtATime('photo', async () =>
    files.write(Readable.from(wipeLocation(await readFile(files.pathOf(key))))),
  );
  // One that can't be removed now is left to the sweep.
  const discard = (): void => void files.remove(wiped.key).catch(() => undefined);
  return createReadStream(files.pathOf(wiped.key)).once('close', discard);
}
