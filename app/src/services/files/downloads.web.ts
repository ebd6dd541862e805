import { clear, createStore, delMany, entries, get, set } from 'idb-keyval';
import type { Api } from '../api/Api';

const MOST_STORED_BYTES = 100 * 1024 * 1024;
const DOWNLOADS_BETWEEN_TRIMS = 25;

interface StoredFile {
  blob: Blob;
  storedAt: number;
}

const store = createStore('doorstep-downloads', 'files');
const blobUrls = new Map<string, string>();
const underWay = new Map<string, Promise<string>>();
let downloadCount = 0;
/** Lets a download that outlives a sign-out know not to store itself. */
let timesForgotten = 0;

async function trim(): Promise<void> {
  const newestFirst = (await entries<string, StoredFile>(store)).sort(
    ([, a], [, b]) => b.storedAt - a.storedAt,
  );
  let bytes = 0;
  const excess = newestFirst.filter(
    ([, { blob }]) => (bytes += blob.size) > MOST_STORED_BYTES,
  );
  await delMany(
    excess.map(([path]) => path),
    store,
  );
}

async function keep(path: string, blob: Blob): Promise<void> {
  await set(path, { blob, storedAt: Date.now() }, store);
  if (downloadCount++ % DOWNLOADS_BETWEEN_TRIMS === 0) await trim();
}

async function load(path: string, api: Api): Promise<string> {
  const startedAt = timesForgotten;
  const stored = await get<StoredFile>(path, store);
  const blob = stored?.blob ?? (await api.download(path));
  if (startedAt !== timesForgotten) throw api.failure('unauthenticated');
  // A full device only costs the offline copy.
  if (!stored) keep(path, blob).catch(() => {});
  const url = URL.createObjectURL(blob);
  blobUrls.set(path, url);
  return url;
}

export const knownBlobUrl = (path: string): string | undefined =>
  blobUrls.get(path);

export function loadBlobUrl(path: string, api: Api): Promise<string> {
  const loading =
    underWay.get(path) ?? load(path, api).finally(() => underWay.delete(path));
  underWay.set(path, loading);
  return loading;
}

export async function forgetDownloads(): Promise<void> {
  timesForgotten++;
  blobUrls.forEach(url => URL.revokeObjectURL(url));
  blobUrls.clear();
  await clear(store);
}
