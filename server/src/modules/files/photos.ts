import { limits } from '@doorstep/contract';
import sharp, { type Sharp } from 'sharp';
import { Refusal } from '../../platform/refusal';
import { Semaphore } from '../../platform/semaphore';
import { decodeHeic } from './heic';

export interface Photo {
  full: Buffer;
  thumbnail: Buffer;
}

const THUMBNAIL_EDGE = 640;
const LARGE_PIXELS = 16_000_000;

sharp.cache(false);

// A large photo can take 500 MB to decode, so those go one at a time.
const smallPhotos = new Semaphore(2);
const largePhotos = new Semaphore(1);

function tooManyPixels(most: number): Refusal {
  return new Refusal('photo_too_many_pixels', { values: { max: most / 1e6 } });
}

// sharp writes no metadata unless asked, so the place of a photo is dropped.
function toJpeg(image: Sharp, edge: number): Promise<Buffer> {
  return image
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();
}

async function shrink(image: Sharp): Promise<Photo> {
  const full = await toJpeg(image, limits.photoEdge);
  return { full, thumbnail: await toJpeg(sharp(full), THUMBNAIL_EDGE) };
}

async function fromHeic(path: string): Promise<Photo> {
  const { width, height, data } = await decodeHeic(path, limits.heicPixels);
  if (!data) throw tooManyPixels(limits.heicPixels);
  return shrink(sharp(data, { raw: { width, height, channels: 4 } }));
}

async function fromCommonFormat(path: string): Promise<Photo> {
  // Many phones write harmless oddities, which sharp refuses by default.
  const image = sharp(path, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: false,
  });
  const { width, height } = await image.metadata();
  const pixels = width * height;
  if (pixels > limits.photoPixels) throw tooManyPixels(limits.photoPixels);
  const turn = pixels > LARGE_PIXELS ? largePhotos : smallPhotos;
  return turn.run(() => shrink(image));
}

/** An upright JPEG, which every platform shows, and its thumbnail. */
export async function preparePhoto(
  path: string,
  isHeic: boolean,
): Promise<Photo> {
  try {
    return await (isHeic
      ? largePhotos.run(() => fromHeic(path))
      : fromCommonFormat(path));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('file_type');
  }
}
