import { readFileSync } from 'node:fs';
import sharp from 'sharp';

/** 96 by 64 pixels, in HEVC as a phone writes it. */
export const heicPhoto = readFileSync(new URL('fixtures/gradient.heic', import.meta.url));

/** A portrait as a phone stores it: 900 by 600 on its side, with where it was taken. */
export const phonePhoto = (background = 'tan') =>
  sharp({ create: { width: 900, height: 600, channels: 3, background } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
    .jpeg()
    .toBuffer();

/** Whether the bytes hold the seconds of `phonePhoto`'s latitude, 3230/100. */
export const tellsPlace = (bytes) => bytes.includes('9e0c000064000000', 0, 'hex');
