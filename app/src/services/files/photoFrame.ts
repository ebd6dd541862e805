import { limits } from '@doorstep/contract';

export const JPEG_QUALITY = 0.85;

interface Size {
  width: number;
  height: number;
}

export interface PhotoFrame {
  crop: Size & { originX: number; originY: number };
  size: Size;
}

/** Which part of a photo to keep, and at what size. Never enlarges. */
export function photoFrame(photo: Size, square: boolean): PhotoFrame {
  const side = Math.min(photo.width, photo.height);
  const width = square ? side : photo.width;
  const height = square ? side : photo.height;
  const scale = Math.min(1, limits.photoEdge / Math.max(width, height));
  const scaled = (length: number): number =>
    Math.max(1, Math.round(length * scale));
  return {
    crop: {
      originX: Math.floor((photo.width - width) / 2),
      originY: Math.floor((photo.height - height) / 2),
      width,
      height,
    },
    size: { width: scaled(width), height: scaled(height) },
  };
}

export const jpegName = (name: string): string =>
  `${name.replace(/\.\w+$/, '')}.jpg`;
