import { routePath } from '@doorstep/contract';

export function fileUrl(fileId: string): string {
  return routePath('getFile', { fileId });
}

const PREFIX = fileUrl('-').slice(0, -1);

/** For anything but one of our URLs, an id that no file has. */
export function fileIdOf(url: string): string {
  return url.startsWith(PREFIX) ? url.slice(PREFIX.length) : '';
}

export function thumbnailKey(fileId: string): string {
  return `${fileId}.thumbnail`;
}
