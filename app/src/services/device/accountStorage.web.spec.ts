import { resolveObjectURL } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { openAccountStorage } from './accountStorage.web';

const photo = {
  uri: 'blob:picked',
  name: 'leak.jpg',
  mimeType: 'image/jpeg',
  blob: new Blob(['pixels']),
};

test('lists and clears by prefix, within one shelf', async () => {
  const { kept, cache } = await openAccountStorage(randomUUID());
  for (const key of ['a/1', 'a/2', 'a/😀', 'b/1']) await kept.set(key, key);
  await cache.set('a/1', 'cached');
  await kept.remove('a/2');
  expect(await kept.entries('a/')).toEqual([
    ['a/1', 'a/1'],
    ['a/😀', 'a/😀'],
  ]);
  await kept.clear('a/');
  expect(await kept.get('a/1')).toBeNull();
  expect([await kept.get('b/1'), await cache.get('a/1')]).toEqual([
    'b/1',
    'cached',
  ]);
});

test('a queued photo is there after a restart, until it is removed', async () => {
  const userId = randomUUID();
  await (await openAccountStorage(userId)).attachments.put('1', photo);
  const { attachments } = await openAccountStorage(userId);
  const { uri } = (await attachments.get('1'))!;
  expect(await resolveObjectURL(uri)?.text()).toBe('pixels');
  expect((await attachments.get('1'))?.uri).toBe(uri);

  await attachments.remove('1');
  expect(await attachments.get('1')).toBeNull();
  expect(resolveObjectURL(uri)).toBeUndefined();
});

test('a file with no content is refused, rather than queued empty', async () => {
  const { attachments } = await openAccountStorage(randomUUID());
  await expect(
    attachments.put('1', { ...photo, blob: undefined }),
  ).rejects.toThrow('no content');
});

test("a wipe takes all of one account, takes no late write, and spares another's", async () => {
  const [mine, theirs] = [
    await openAccountStorage('me'),
    await openAccountStorage('me2'),
  ];
  for (const { kept } of [mine, theirs]) await kept.set('draft', 'Gate 4521');
  await mine.attachments.put('1', photo);
  const { uri } = (await mine.attachments.get('1'))!;

  await mine.wipe();
  await expect(mine.cache.set('late', 'write')).rejects.toThrow();
  const again = await openAccountStorage('me');
  expect(await again.kept.entries('')).toEqual([]);
  expect(await again.attachments.get('1')).toBeNull();
  expect(resolveObjectURL(uri)).toBeUndefined();
  expect(await theirs.kept.get('draft')).toBe('Gate 4521');
});
