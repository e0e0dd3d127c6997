import { PassThrough, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

/** Resolves once the content has been read, and rejects if whoever reads the ZIP has gone. */
export type AddEntry = (path: string, content: Readable) => Promise<void>;

/** Scans and photos are large and would gain too little for the time. */
const worthCompressing = /\.(csv|txt)$/;

/** A ZIP that is made one entry at a time, as fast as it is read. */
export function zipStream(
  fill: (add: AddEntry, abandoned: AbortSignal) => Promise<void>,
): Readable {
  const [zip, output, reading] = [new ZipFile(), new PassThrough(), new AbortController()];
  const fail = (error: Error): void => void output.destroy(error);
  zip.on('error', fail).outputStream.pipe(output);
  output.once('close', () => reading.abort());

  async function add(path: string, content: Readable): Promise<void> {
    try {
      zip.addReadStream(content, path, { compress: worthCompressing.test(path) });
      await finished(content, { signal: reading.signal });
    } finally {
      content.destroy();
    }
  }
  fill(add, reading.signal).then(() => zip.end(), fail);
  return output;
}
