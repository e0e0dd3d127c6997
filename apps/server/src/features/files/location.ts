// Takes the place where a photo was taken out of its file. An image library could do that only by
// encoding the picture again, so the values are overwritten where they stand, and no offset moves.
import { crc32 } from 'node:zlib';

/** Far more than any camera writes. They keep a crafted file from holding the server up. */
const [mostFinds, mostEntries, longestValue, mostChunks] = [200, 200, 1024, 20_000];

const gpsDirectoryTag = 0x8825;
const entryBytes = 12;
/** By the number of a TIFF value's type. */
const bytesOfType = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8];

/** What follows each mark: XMP's GPS fields, and the place of a motion photo's video. */
const writtenPlaces = {
  ':GPS': /^:GPS\w+tude\s*(?:=\s*["']|>)([^"'<]*)/,
  '©xyz': /^©xyz.{4}([+-][\d.+-]+)/s,
};

/** The rest of `bytes` from each place where `mark` stands. */
function* tailsFrom(bytes: Buffer, mark: string): Generator<Buffer> {
  let at = bytes.indexOf(mark, 0, 'latin1');
  for (let finds = 0; at >= 0 && finds < mostFinds; finds += 1) {
    yield bytes.subarray(at);
    at = bytes.indexOf(mark, at + 1, 'latin1');
  }
}

/** Every format holds its Exif data as a TIFF block. One that only looks like it has no GPS tag. */
function emptyGpsDirectory(tiff: Buffer, read: 'readUIntLE' | 'readUIntBE'): void {
  const numberAt = (at: number, size: number): number =>
    at + size > tiff.length ? 0 : tiff[read](at, size);
  const entriesAt = (directory: number): number[] =>
    Array.from(
      { length: directory && Math.min(numberAt(directory, 2), mostEntries) },
      (_, index) => directory + 2 + index * entryBytes,
    );
  const wipe = (at: number, size: number): void => void tiff.subarray(at, at + size).fill(0);

  const pointer = entriesAt(numberAt(4, 4)).find(
    (entry) => numberAt(entry, 2) === gpsDirectoryTag && numberAt(entry + 4, 4) === 1,
  );
  const directory = pointer ? numberAt(pointer + 8, 4) : 0;
  const entries = entriesAt(directory);
  for (const entry of entries) {
    const size = (bytesOfType[numberAt(entry + 2, 2)] ?? 0) * numberAt(entry + 4, 4);
    // A value of up to four bytes stands in its entry.
    if (size > 4) wipe(numberAt(entry + 8, 4), Math.min(size, longestValue));
  }
  if (entries.length > 0) wipe(directory, 2 + entries.length * entryBytes);
}

function zeroDigits(tail: Buffer, pattern: RegExp): void {
  const [whole = '', place = ''] = pattern.exec(tail.toString('latin1', 0, longestValue)) ?? [];
  tail.write(place.replace(/\d/g, '0'), whole.length - place.length, 'latin1');
}

/** A PNG may hold XMP and Exif data compressed, in a chunk of text that begins so. */
const packedMetadata = /^(tEXt|[iz]TXt)(XML:com.adobe.xmp|Raw profile type (exif|APP1|xmp))/;

/** Each chunk of a PNG is its length, its name, its data and a checksum. */
function mendChunks(png: Buffer): void {
  for (let at = 8, chunks = 0; at + 12 <= png.length && chunks < mostChunks; chunks += 1) {
    const end = Math.min(at + 8 + png.readUInt32BE(at), png.length - 4);
    const chunk = png.subarray(at + 4, end);
    const opening = chunk.toString('latin1', 0, 32);
    const isPacked = packedMetadata.test(opening);
    // Readers pass over an unknown chunk whose name starts in lower case.
    if (isPacked) chunk.fill(0).write('skIp');
    if (isPacked || opening.startsWith('eXIf')) png.writeUInt32BE(crc32(chunk), end);
    at = end + 4;
  }
}

/** Changes `photo` in place. Its picture, colour profile and orientation stay bit for bit. */
export function wipeLocation(photo: Buffer): Buffer {
  for (const tiff of tailsFrom(photo, 'II*\0')) emptyGpsDirectory(tiff, 'readUIntLE');
  for (const tiff of tailsFrom(photo, 'MM\0*')) emptyGpsDirectory(tiff, 'readUIntBE');
  for (const [mark, pattern] of Object.entries(writtenPlaces))
    for (const tail of tailsFrom(photo, mark)) zeroDigits(tail, pattern);
  if (photo.toString('latin1', 1, 4) === 'PNG') mendChunks(photo);
  return photo;
}
