import { readFile } from 'node:fs/promises';
import { limits } from '@pontiva/contract/limits';
import type { PhotoCopy } from '@pontiva/contract/schemas/attachments';

const viewingPixels = 2560;
const thumbnailPixels = 320;

/** Reads only the header. Null if that is not an image's. */
async function countPixels(path: string): Promise<number | null> {
  const { default: sharp } = await import('sharp');
  return sharp(path, { limitInputPixels: false })
    .metadata()
    .then(
      ({ width, height }) => width * height,
      () => null,
    );
}

// sharp ships without the HEVC decoder that a phone's HEIC needs.
async function heicAsJpeg(path: string): Promise<Uint8Array> {
  const { default: convert } = await import('heic-convert');
  return new Uint8Array(
    await convert({ buffer: await readFile(path), format: 'JPEG', quality: 0.95 }),
  );
}

/** Upright JPEGs in sRGB. sharp copies no metadata unless asked, so the location stays behind. */
async function copyPhoto({
  path,
  mime,
}: {
  path: string;
  mime: string;
}): Promise<Record<PhotoCopy, Uint8Array>> {
  const { default: sharp } = await import('sharp');
  // Its cache would hold files open and memory taken.
  sharp.cache(false);
  const source = mime === 'image/heic' ? await heicAsJpeg(path) : path;
  const viewing = await sharp(source, {
    autoOrient: true,
    failOn: 'none',
    limitInputPixels: limits.photoPixels,
  })
    .resize(viewingPixels, viewingPixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    // Optimised coding holds the whole picture in memory, to save a few per cent of the file.
    .jpeg({ quality: 90, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
  const thumbnail = await sharp(viewing)
    .resize(thumbnailPixels, thumbnailPixels, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();
  return { thumbnail, viewing };
}

export const tasks = { countPixels, copyPhoto };
