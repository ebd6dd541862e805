// Small files whose headers claim a great many pixels.
import { crc32 } from 'node:zlib';
import sharp, { type JpegOptions } from 'sharp';
import { makePhoto } from './makers';

export async function jpegClaiming(
  width: number,
  height: number,
  options: JpegOptions = {},
): Promise<Buffer> {
  const photo = await sharp(await makePhoto())
    .jpeg(options)
    .toBuffer();
  const marker = options.progressive ? 0xc2 : 0xc0;
  const frame = photo.indexOf(Buffer.from([0xff, marker]));
  photo.writeUInt16BE(height, frame + 5);
  photo.writeUInt16BE(width, frame + 7);
  return photo;
}

/** Interlaced, with 16 bits for each of four channels. */
export async function deepPngClaiming(
  width: number,
  height: number,
): Promise<Buffer> {
  const photo = await sharp(await makePhoto())
    .ensureAlpha()
    .toColourspace('rgb16')
    .png({ progressive: true })
    .toBuffer();
  photo.writeUInt32BE(width, 16);
  photo.writeUInt32BE(height, 20);
  photo.writeUInt32BE(crc32(photo.subarray(12, 29)), 29);
  return photo;
}

/** sharp writes no HEIC, but AVIF has the same container, which holds the size. */
export async function heicClaiming(
  width: number,
  height: number,
): Promise<Buffer> {
  const photo = await sharp(await makePhoto())
    .avif({ effort: 0 })
    .toBuffer();
  photo.write('heic', 8);
  const size = photo.indexOf('ispe') + 8;
  photo.writeUInt32BE(width, size);
  photo.writeUInt32BE(height, size + 4);
  return photo;
}
