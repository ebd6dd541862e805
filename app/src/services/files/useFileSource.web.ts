import { useEffect, useMemo, useReducer } from 'react';
import { useWatched } from '../hooks/useWatched';
import { useServices } from '../ServicesProvider';
import { knownBlobUrl, loadBlobUrl } from './downloads.web';
import {
  filePath,
  isOnDevice,
  type FileSource,
  type FileSourceOptions,
} from './filePath';

/** An `<img>` sends no bearer token, so the file is fetched, stored and shown as a blob. */
export function useFileSource(
  url: string | null | undefined,
  { thumbnail = false }: FileSourceOptions = {},
): FileSource | null {
  const { api, socket } = useServices();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const path = url ? filePath(url, thumbnail) : null;
  const uri = url && isOnDevice(url) ? url : path && knownBlobUrl(path);
  const isOffline = useWatched(socket.isOffline);

  useEffect(() => {
    // A failed download is tried again when `isOffline` changes.
    if (path && !uri) loadBlobUrl(path, api).then(redraw, () => {});
  }, [api, path, uri, isOffline]);

  return useMemo(() => (uri ? { uri } : null), [uri]);
}
