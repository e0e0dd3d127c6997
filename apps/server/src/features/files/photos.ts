import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { limitInWords, limits } from '@pontiva/contract/limits';
import type { Runtime } from '../../core/context';
import type { ReceivedFile } from '../../core/received-files';
import { refuse } from '../../core/refusal';
import { inThread } from '../../threads/run';

// How each format's files begin, as Latin-1.
const openings = {
  'image/jpeg': /^\xff\xd8\xff/,
  'image/png': /^\x89PNG/,
  'image/gif': /^GIF8[79]a/,
  'image/webp': /^RIFF.{4}WEBP/s,
  'image/avif': /^.{4}ftypavif/s,
  'image/heic': /^.{4}ftyp(hei[cx]|mif1)/s,
};

/** Goes by the bytes, so that nothing else, such as an SVG, ever reaches an image decoder. */
export async function photoMimeOf({ files }: Runtime, key: string): Promise<string | undefined> {
  const opening = (await buffer(createReadStream(files.pathOf(key), { end: 11 }))).toString(
    'latin1',
  );
  return Object.entries(openings).find(([, pattern]) => pattern.test(opening))?.[0];
}

/** Whether it is a photo that can be read. One over the limits is refused. */
export async function admitAsPhoto(runtime: Runtime, file: ReceivedFile): Promise<boolean> {
  if (!(await photoMimeOf(runtime, file.key))) return false;
  if (file.sizeBytes > limits.photoBytes)
    throw refuse.tooLarge(`A photo can be at most ${limitInWords(limits.photoBytes)}.`);
  const pixels = await inThread(runtime, 'countPixels', runtime.files.pathOf(file.key));
  if (pixels === null) return false;
  if (pixels > limits.photoPixels)
    throw refuse.tooLarge(`A photo can have at most ${limits.photoPixels / 1e6} megapixels.`);
  return true;
}
