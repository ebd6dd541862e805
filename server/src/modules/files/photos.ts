import { limits } from '@doorstep/contract';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { Refusal } from '../../platform/refusal';
import { Semaphore } from '../../platform/semaphore';
import { decodeHeic } from './heic';

export interface Photo {
  full: Buffer;
  thumbnail: Buffer;
}

const THUMBNAIL_EDGE = 640;
const LARGE_PIXELS = 16_000_000;
const LARGE_WIDTH = 8000;
/** The limits in pixels are for photos that take at most this to decode. */
const USUAL_BYTES_PER_PIXEL = 4;

sharp.cache(false);

// A large photo can take 500 MB to decode, so those go one at a time.
const smallPhotos = new Semaphore(2);
const largePhotos = new Semaphore(1);

function tooManyPixels(most: number): Refusal {
  const max = Math.floor(most / 1e6);
  return new Refusal('photo_too_many_pixels', { values: { max } });
}

/** Resizing holds hundreds of whole rows, so a thin strip can take gigabytes. */
function checkSides(width: number, height: number, isDeep = false): void {
  const max = isDeep ? limits.photoSide / 2 : limits.photoSide;
  if (Math.max(width, height) <= max) return;
  throw new Refusal('photo_too_long', { values: { max } });
}

/** A progressive or interlaced photo is held whole before any of it is resized. */
function bytesPerPixel(photo: Metadata): number {
  const { isProgressive, format, channels, depth, chromaSubsampling } = photo;
  if (!isProgressive) return USUAL_BYTES_PER_PIXEL;
  // libvips reports 4:2:2, which has two samples a pixel, as 4:2:0.
  const samples = chromaSubsampling === '4:2:0' ? 2 : channels;
  const sampleBytes = format === 'jpeg' || depth === 'ushort' ? 2 : 1;
  return Math.max(samples * sampleBytes, USUAL_BYTES_PER_PIXEL);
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
  checkSides(width, height);
  return shrink(sharp(data, { raw: { width, height, channels: 4 } }));
}

async function fromCommonFormat(path: string): Promise<Photo> {
  // Many phones write harmless oddities, which sharp refuses by default.
  const image = sharp(path, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: false,
  });
  const photo = await image.metadata();
  const weight = bytesPerPixel(photo) / USUAL_BYTES_PER_PIXEL;
  const load = photo.width * photo.height * weight;
  if (load > limits.photoPixels)
    throw tooManyPixels(limits.photoPixels / weight);
  checkSides(photo.width, photo.height, photo.depth === 'ushort');
  const isLarge = load > LARGE_PIXELS || photo.width > LARGE_WIDTH;
  const turn = isLarge ? largePhotos : smallPhotos;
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
