import { createStore, keys, set } from 'idb-keyval';
import { resolveObjectURL } from 'node:buffer';

const store = createStore('doorstep-downloads', 'files');
const api = {
  download: jest.fn(async (path: string) => new Blob([path])),
  failure: (code: string) => new Error(code),
};

/** As a reload leaves it: the database alone. */
function reloaded() {
  jest.resetModules();
  return require('./downloads.web');
}

beforeEach(async () => {
  api.download.mockClear();
  await reloaded().forgetDownloads();
});

test('a file is downloaded once, however many ask, and shows offline after a reload', async () => {
  const { loadBlobUrl, knownBlobUrl } = reloaded();
  const urls = await Promise.all([1, 2].map(() => loadBlobUrl('/a', api)));
  expect(urls).toEqual([knownBlobUrl('/a'), knownBlobUrl('/a')]);

  const url = await reloaded().loadBlobUrl('/a', api);
  expect(await resolveObjectURL(url)?.text()).toBe('/a');
  expect(api.download).toHaveBeenCalledTimes(1);
});

test('a failed download can be tried again', async () => {
  const { loadBlobUrl } = reloaded();
  api.download.mockRejectedValueOnce(new Error('offline'));
  await expect(loadBlobUrl('/a', api)).rejects.toThrow('offline');
  expect(await loadBlobUrl('/a', api)).toMatch(/^blob:/);
});

test('signing out forgets every file, and one still on its way is not kept', async () => {
  const { loadBlobUrl, knownBlobUrl, forgetDownloads } = reloaded();
  const url = await loadBlobUrl('/seen', api);
  api.download.mockImplementationOnce(async () => {
    await forgetDownloads();
    return new Blob(['late']);
  });
  await expect(loadBlobUrl('/late', api)).rejects.toThrow('unauthenticated');
  expect(await keys(store)).toEqual([]);
  expect([knownBlobUrl('/seen'), resolveObjectURL(url)]).toEqual([
    undefined,
    undefined,
  ]);
});

test('past 100 MB, the oldest go', async () => {
  const blob = new Blob([new Uint8Array(40 << 20)]);
  for (const storedAt of [1, 2, 3]) {
    await set(`/${storedAt}`, { blob, storedAt }, store);
  }
  await reloaded().loadBlobUrl('/new', api);
  while ((await keys(store)).includes('/1')) continue;
  expect(await keys(store)).toEqual(['/2', '/3', '/new']);
});
