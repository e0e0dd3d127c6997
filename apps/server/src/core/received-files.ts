import { Readable } from 'node:stream';
import { limitInWords, limits } from '@pontiva/contract/limits';
import type { FileStore, KeptBytes } from '../ports/file-store';
import { Refusal, refuse } from './refusal';

export interface ReceivedFile extends KeptBytes {
  name: string;
  /** As the sender claimed it. */
  mime: string;
}

/** A name that is safe to store and show, with its ending kept. */
export function tidyFileName(name: string): string {
  return (
    Array.from(
      name
        .normalize()
        .replace(/[\p{Cc}\p{Surrogate}]/gu, '')
        .trim(),
    )
      .slice(-200)
      .join('') || 'file'
  );
}

export const fileTooLarge = (maxBytes: number = limits.fileBytes): Refusal =>
  refuse.tooLarge(`A file can be at most ${limitInWords(maxBytes)}.`);

export async function keepFile(
  store: FileStore,
  name: string,
  chunks: AsyncIterable<Buffer>,
): Promise<ReceivedFile> {
  const kept = await store.write(Readable.from(chunks, { objectMode: false }));
  return { ...kept, name: tidyFileName(name), mime: 'application/octet-stream' };
}

export async function removeFiles(store: FileStore, files: ReceivedFile[]): Promise<void> {
  await Promise.all(files.map((file) => store.remove(file.key)));
}
