import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

export interface KeptBytes {
  key: string;
  sizeBytes: number;
  sha256: string;
}

/** Holds bytes under keys of its own making. A stored file never changes. */
export interface FileStore {
  /** Resolves once the bytes are on disk, and leaves nothing behind if it fails. */
  write: (bytes: Readable) => Promise<KeptBytes>;
  pathOf: (key: string) => string;
  remove: (key: string) => Promise<void>;
}

export function folderFileStore(folder: string): FileStore {
  const pathOf = (key: string): string => path.resolve(folder, key.slice(0, 2), key);
  const remove = (key: string): Promise<void> => rm(pathOf(key), { force: true });

  async function write(bytes: Readable): Promise<KeptBytes> {
    const key = randomUUID();
    const hash = createHash('sha256');
    let sizeBytes = 0;
    async function* measured(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
      for await (const chunk of chunks) {
        hash.update(chunk);
        sizeBytes += chunk.length;
        yield chunk;
      }
    }
    // An error that comes before the pipeline starts is reported by the pipeline.
    bytes.on('error', () => undefined);
    await mkdir(path.dirname(pathOf(key)), { recursive: true });
    try {
      await pipeline(bytes, measured, createWriteStream(pathOf(key), { flush: true }));
    } catch (error) {
      await remove(key);
      throw error;
    }
    return { key, sizeBytes, sha256: hash.digest('hex') };
  }

  return { write, pathOf, remove };
}
