import sharp from 'sharp';
import { dentalArch } from '../stand-ins/arches';
import { asBinaryStl } from '../stand-ins/mesh-formats';

/** Grainy, so that it is as hard to compress as a real photo. */
export async function photoFile(width = 640, height = 480): Promise<File> {
  const noise = { type: 'gaussian', mean: 150, sigma: 12 } as const;
  const jpeg = await sharp({ create: { width, height, channels: 3, background: 'tan', noise } })
    .jpeg()
    .toBuffer();
  return new File([new Uint8Array(jpeg)], 'shade.jpg', { type: 'image/jpeg' });
}

export const meshFile = new File([new Uint8Array(asBinaryStl(dentalArch('upper')))], 'upper.stl');
