import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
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
  /** Every key in the store, a batch at a time. */
  keys: () => AsyncIterable<string[]>;
  /** When its last byte was written. Null if it is gone. */
  writtenAt: (key: string) => Promise<Date | null>;
  /** Marks the store as `owner`'s unless it has been marked before, and gives the mark. */
  claim: (owner: string) => Promise<string>;
}

const [shelfName, keyName] = [/^[\da-f]{2}$/, /^[\da-f-]{36}$/];

const unless =
  (expectedCode: string) =>
  (error: NodeJS.ErrnoException): null => {
    if (error.code !== expectedCode) throw error;
    return null;
  };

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

  async function* keys(): AsyncGenerator<string[]> {
    for (const shelf of (await readdir(folder)).filter((name) => shelfName.test(name)))
      yield (await readdir(path.join(folder, shelf))).filter((name) => keyName.test(name));
  }

  const writtenAt = (key: string): Promise<Date | null> =>
    stat(pathOf(key)).then(({ mtime }) => mtime, unless('ENOENT'));

  async function claim(owner: string): Promise<string> {
    const mark = path.join(folder, '.owner');
    await writeFile(mark, owner, { flag: 'wx', flush: true }).catch(unless('EEXIST'));
    return readFile(mark, 'utf8');
  }

  return { write, pathOf, remove, keys, writtenAt, claim };
}
