import { limits } from '@pontiva/contract/limits';

/** Sharp enough for a letterhead at 300 dpi. */
const largest = { width: 900, height: 450 };

/** Null when the file is not a picture that we take. */
async function redrawLogo(path: string): Promise<Uint8Array | null> {
  const { default: sharp } = await import('sharp');
  const picture = sharp(path, { limitInputPixels: limits.photoPixels, autoOrient: true });
  try {
    if (!['png', 'jpeg', 'webp'].includes((await picture.metadata()).format)) return null;
    return await picture
      .resize({ ...largest, fit: 'inside', withoutEnlargement: true })
      .png()
      .toBuffer();
  } catch {
    return null;
  }
}

export const tasks = { redrawLogo };
