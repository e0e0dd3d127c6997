import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { heicPhoto, phonePhoto, tellsPlace } from '../../../test/photos';
import { wipeLocation } from './location';

const xmp = (latitude) =>
  `<x:xmpmeta xmlns:x="adobe:ns:meta/"><a exif:GPSLatitude="${latitude}N" xmp:Rating="5"/></x:xmpmeta>`;

test.each(['jpeg', 'png', 'webp', 'avif'])(
  'a %s loses its place, and keeps its picture',
  async (format) => {
    const photo = await sharp(await phonePhoto())
      .resize(30)
      .keepMetadata()
      .withXmp(xmp('51,30.538'))
      .toFormat(format)
      .toBuffer();
    const wiped = wipeLocation(Buffer.from(photo));
    const [before, after] = [await sharp(photo).metadata(), await sharp(wiped).metadata()];

    expect([tellsPlace(before.exif), tellsPlace(after.exif)]).toEqual([true, false]);
    expect(after.xmpAsString).toBe(format === 'png' ? undefined : xmp('00,00.000'));
    expect([after.orientation, after.icc]).toEqual([before.orientation, before.icc]);
    expect(await sharp(wiped).raw().toBuffer()).toEqual(await sharp(photo).raw().toBuffer());
  },
);

test('a photo that names no place stays byte for byte, and a damaged one breaks nothing', async () => {
  expect(wipeLocation(Buffer.from(heicPhoto))).toEqual(heicPhoto);
  const photo = await phonePhoto();
  fc.assert(
    fc.property(fc.nat(400), fc.uint8Array({ maxLength: 8 }), fc.nat(600), (at, damage, length) => {
      const damaged = Buffer.from(photo);
      damaged.set(damage, at);
      expect(wipeLocation(damaged.subarray(0, length))).toHaveLength(length);
    }),
  );
});
