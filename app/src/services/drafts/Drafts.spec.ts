import { randomUUID } from 'node:crypto';
import { setImmediate as settle } from 'node:timers/promises';
import { communityKey } from '../cache/queryKeys';
import { createMemoryStorage } from '../device/memoryStorage';
import type { AccountStorage } from '../device/types';
import { Drafts } from './Drafts';

const key = communityKey('lilas', 'help', 'ask');
const photo = (name: string) => ({
  uri: `file:///${name}`,
  name,
  mimeType: 'image/jpeg',
});

let storage: AccountStorage;
let keysGiven: string[];

async function start() {
  await settle();
  const drafts = new Drafts(storage, () => {
    keysGiven.push(randomUUID());
    return keysGiven.at(-1)!;
  });
  await drafts.load();
  return drafts;
}

const fileAfterRestart = async () => (await start()).watchFile(key).get();

async function copies() {
  const files = await Promise.all(keysGiven.map(storage.attachments.get));
  return files.flatMap(file => file?.uri ?? []);
}

beforeEach(() => {
  storage = createMemoryStorage();
  keysGiven = [];
});

test('keeps the last file picked, and no copy of those before', async () => {
  const drafts = await start();
  drafts.setFile(key, photo('first.jpg'));
  drafts.setFile(key, photo('second.jpg'));
  expect(await fileAfterRestart()).toEqual(photo('second.jpg'));
  expect(await copies()).toEqual(['file:///second.jpg']);
});

test('remembers that a file was removed, until the draft is cleared', async () => {
  const drafts = await start();
  drafts.setFile(key, null);
  expect(await fileAfterRestart()).toBeNull();
  drafts.setFile(key, undefined);
  expect(await fileAfterRestart()).toBeUndefined();
});

test('leaving the community erases its text and its file', async () => {
  const drafts = await start();
  drafts.set(key, 'A ladder?');
  drafts.setFile(key, photo('roof.jpg'));
  (await start()).keepOnly(['roses']);
  expect(await fileAfterRestart()).toBeUndefined();
  expect([await copies(), await storage.kept.entries('')]).toEqual([[], []]);
});

test('on a full device the file stays in memory, and the one it replaced is gone', async () => {
  const drafts = await start();
  drafts.setFile(key, photo('first.jpg'));
  await settle();
  jest.spyOn(storage.attachments, 'put').mockRejectedValue(new Error('Full'));
  drafts.setFile(key, photo('second.jpg'));
  expect(await fileAfterRestart()).toBeUndefined();
  expect(drafts.watchFile(key).get()).toEqual(photo('second.jpg'));
});

test('a draft whose copy has vanished opens without it', async () => {
  (await start()).setFile(key, photo('roof.jpg'));
  await settle();
  await storage.attachments.remove(keysGiven[0]!);
  expect(await fileAfterRestart()).toBeUndefined();
});
