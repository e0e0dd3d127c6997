import path from 'node:path';
import { crc32 } from 'node:zlib';
import { limitInWords, limits } from '@pontiva/contract/limits';
import { openPromise as openZip, type Entry, type ZipFile } from 'yauzl';
import { fileTooLarge, keepFile, removeFiles, type ReceivedFile } from '../../core/received-files';
import { Refusal, refuse } from '../../core/refusal';
import type { FileStore } from '../../ports/file-store';

/** What the ZIPs of one scan hold between them. */
interface Tally {
  entries: number;
  bytes: number;
}

const foldersAndLitter = /\/$|(^|\/)(__MACOSX\/|\.DS_Store$|Thumbs\.db$)/;

/** Goes by the sizes that the ZIP states, so nothing is unpacked first. yauzl holds it to them. */
async function entriesWithinLimits(zip: ZipFile, tally: Tally): Promise<Entry[]> {
  tally.entries += zip.entryCount;
  if (tally.entries > limits.zipEntries)
    throw refuse.tooLarge(`A ZIP can hold at most ${limits.zipEntries} entries.`);
  const entries: Entry[] = [];
  for await (const entry of zip.eachEntry()) entries.push(entry);
  tally.bytes += entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  if (tally.bytes > limits.zipUnpackedBytes)
    throw refuse.tooLarge(`A ZIP can unpack to at most ${limitInWords(limits.zipUnpackedBytes)}.`);
  if (entries.some((entry) => entry.uncompressedSize > limits.fileBytes)) throw fileTooLarge();
  return entries.filter((entry) => !foldersAndLitter.test(entry.fileName));
}

// yauzl leaves the checksum to its caller.
async function* verifiedChunks(zip: ZipFile, entry: Entry): AsyncGenerator<Buffer> {
  let checksum = 0;
  const chunks: AsyncIterable<Buffer> = await zip.openReadStreamPromise(entry);
  for await (const chunk of chunks) {
    checksum = crc32(chunk, checksum);
    yield chunk;
  }
  if (checksum !== entry.crc32) throw new Error('An entry fails its checksum.');
}

/** A name is only ever shown, never used as a path. Folders stay in it where they tell files apart. */
function shownName({ fileName }: Entry, entries: Entry[]): string {
  const own = path.posix.basename(fileName);
  const alike = entries.filter((entry) => path.posix.basename(entry.fileName) === own);
  return alike.length > 1 ? fileName.replaceAll('/', ' - ') : own;
}

async function* contentsOf(
  store: FileStore,
  archive: ReceivedFile,
  tally: Tally,
): AsyncGenerator<ReceivedFile> {
  const zip = await openZip(store.pathOf(archive.key), { autoClose: false });
  try {
    const entries = await entriesWithinLimits(zip, tally);
    if (entries.length === 0) throw refuse.field('files', 'The ZIP holds no files.');
    for (const entry of entries)
      yield await keepFile(store, shownName(entry, entries), verifiedChunks(zip, entry));
  } finally {
    zip.close();
  }
}

/** Puts each ZIP's contents in its place. If that fails, none of the files stays in the store. */
export async function unpackZips(store: FileStore, files: ReceivedFile[]): Promise<ReceivedFile[]> {
  const archives = files.filter((file) => /\.zip$/i.test(file.name));
  const plain = files.filter((file) => !archives.includes(file));
  const tally = { entries: 0, bytes: 0 };
  try {
    for (const archive of archives)
      for await (const file of contentsOf(store, archive, tally)) plain.push(file);
    return plain;
  } catch (error) {
    await removeFiles(store, plain);
    if (error instanceof Refusal || (error instanceof Error && 'syscall' in error)) throw error;
    throw refuse.field(
      'files',
      'The ZIP is damaged, has a password, or names files outside itself. Unpack it and send its files.',
    );
  } finally {
    await removeFiles(store, archives);
  }
}
