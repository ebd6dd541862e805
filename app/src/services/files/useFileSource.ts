import { useMemo } from 'react';
import { useServices } from '../ServicesProvider';
import {
  filePath,
  isOnDevice,
  type FileSource,
  type FileSourceOptions,
} from './filePath';

/** A source for expo-image, whose disk cache keeps the picture readable offline. */
export function useFileSource(
  url: string | null | undefined,
  { thumbnail = false }: FileSourceOptions = {},
): FileSource | null {
  const { api, userId } = useServices();
  return useMemo(() => {
    if (!url || isOnDevice(url)) return url ? { uri: url } : null;
    const path = filePath(url, thumbnail);
    if (!path) return null;
    const cacheKey = userId + path;
    return { uri: api.urlOf(path), headers: api.headers(), cacheKey };
  }, [api, userId, url, thumbnail]);
}
