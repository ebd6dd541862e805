import type { LocalFile } from '../device/types';
import { JPEG_QUALITY, jpegName, photoFrame } from './photoFrame';

/** Also makes the square crop, around the centre, since a browser's picker has none. */
export async function preparePhoto(
  photo: LocalFile,
  square: boolean,
): Promise<LocalFile> {
  const image = new Image();
  image.src = photo.uri;
  await image.decode();
  const { crop, size } = photoFrame(image, square);
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d');
  if (!context) return photo;

  // JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'high';
  const part = [crop.originX, crop.originY, crop.width, crop.height] as const;
  context.drawImage(image, ...part, 0, 0, size.width, size.height);
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: JPEG_QUALITY,
  });
  URL.revokeObjectURL(photo.uri);
  const uri = URL.createObjectURL(blob);
  return { uri, blob, name: jpegName(photo.name), mimeType: blob.type };
}
