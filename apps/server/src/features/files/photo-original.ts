import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { waitingRoom } from '@pontiva/database/waiting-room';
import type { Runtime } from '../../core/context';
import { wipeLocation } from './location';

interface Piece {
  at: number;
  bytes: Buffer;
}

const oneAtATime = waitingRoom(1);

async function* piecesOf(path: string): AsyncGenerator<Piece> {
  let at = 0;
  for await (const bytes of createReadStream(path) as AsyncIterable<Buffer>) {
    yield { at, bytes };
    at += bytes.length;
  }
}

async function wipedPieces(path: string): Promise<Piece[]> {
  const whole = wipeLocation(await readFile(path));
  const changed: Piece[] = [];
  for await (const { at, bytes } of piecesOf(path)) {
    const wiped = whole.subarray(at, at + bytes.length);
    if (!wiped.equals(bytes)) changed.push({ at, bytes: Buffer.from(wiped) });
  }
  return changed;
}

async function* patched(path: string, patches: Piece[]): AsyncGenerator<Buffer> {
  for await (const { at, bytes } of piecesOf(path)) {
    for (const patch of patches)
      patch.bytes.subarray(Math.max(0, at - patch.at)).copy(bytes, Math.max(0, patch.at - at));
    yield bytes;
  }
}

/**
 * A photo as it was sent, less where it was taken. Only one is whole in memory at a time: a slow
 * reader holds just the pieces that changed. It writes nothing, so it works on a full disk.
 */
export async function originalPhoto({ files }: Runtime, key: string): Promise<Readable> {
  const path = files.pathOf(key);
  return Readable.from(patched(path, await oneAtATime('photo', () => wipedPieces(path))));
}
