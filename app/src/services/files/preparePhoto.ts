import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { LocalFile } from '../device/types';
import { JPEG_QUALITY, jpegName, photoFrame } from './photoFrame';

/** Shrinks a photo to the size that the server keeps, leaving its metadata behind. */
export async function preparePhoto(
  photo: LocalFile,
  square: boolean,
): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(photo.uri);
  // Measured once decoded and upright: a picker's own figures may be 0.
  const upright = await context.renderAsync();
  const { crop, size } = photoFrame(upright, square);
  const shrunk = await context.crop(crop).resize(size).renderAsync();
  const { uri } = await shrunk.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  for (const bitmap of [upright, shrunk, context]) bitmap.release();
  return { uri, name: jpegName(photo.name), mimeType: 'image/jpeg' };
}
