import { apiPrefix } from '@doorstep/contract';

export interface FileSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface FileSourceOptions {
  thumbnail?: boolean;
}

/**
 * Where our server serves a record's file. Null for any other address, which
 * must get neither the token nor a sign that the user looked.
 */
export function filePath(url: string, thumbnail: boolean): string | null {
  if (!url.startsWith(`${apiPrefix}/files/`)) return null;
  return thumbnail ? `${url}?size=thumbnail` : url;
}

export const isOnDevice = (url: string): boolean =>
  /^(file|content|blob|data):/.test(url);
