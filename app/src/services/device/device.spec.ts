import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';
import { AppState, type AppStateStatus } from 'react-native';
import * as MMKV from 'react-native-mmkv';
import { createWorld } from '~/testing/fakeWorld';
import { Drafts } from '../drafts/Drafts';
import { OutboxStore } from '../outbox/OutboxStore';
import { openAccountStorage } from './accountStorage';
import { createDevice } from './createDevice';
import { checkedServerUrl } from './serverUrl';

const mockKeychain = new Map<string, string>();
const mockPaths = new Set<string>();

jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
  getRandomBytes: (count: number) =>
    new Uint8Array(require('node:crypto').randomBytes(count)),
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async key => mockKeychain.get(key) ?? null),
  setItemAsync: async (key: string, value: string) =>
    mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts
        .map(part => (typeof part === 'string' ? part : part.uri))
        .join('/');
    }
    get exists() {
      return mockPaths.has(this.uri);
    }
    create = () => mockPaths.add(this.uri);
    get name() {
      return this.uri.split('/').at(-1);
    }
    copy = async (to: Entry, { overwrite = false } = {}) => {
      const folder = to.uri.replace(/\/[^/]+$/, '');
      if (!this.exists || !mockPaths.has(folder)) throw new Error('Not found');
      if (to.exists && !overwrite) throw new Error('Already exists');
      to.create();
    };
    move = async (to: Entry, options) => {
      await this.copy(to, options);
      this.delete();
      this.uri = to.uri;
    };
    delete = () =>
      mockPaths.forEach(
        path => path.startsWith(this.uri) && mockPaths.delete(path),
      );
  }
  return {
    Directory: Entry,
    File: Entry,
    Paths: { document: 'file:///My%20Documents', cache: 'file:///Caches' },
  };
});

const opened = () =>
  jest.mocked(MMKV.createMMKV).mock.calls.map(([config]) => config!);
const photo = {
  uri: 'file:///Caches/ImagePicker/1.jpg',
  name: '1.jpg',
  mimeType: 'image/jpeg',
};

function pickPhoto() {
  mockPaths.add('file:///Caches/ImagePicker').add(photo.uri);
  return photo;
}

beforeEach(() => {
  mockKeychain.clear();
  mockPaths.clear();
  jest.mocked(MMKV.createMMKV).mockClear();
});

test('encrypts with a key from the secure store, and keeps the cache where no backup looks', async () => {
  await openAccountStorage('me');
  await openAccountStorage('me');
  const [kept, cache, ...again] = opened();
  expect(kept).toMatchObject({
    path: '/My Documents/accounts/me',
    encryptionType: 'AES-256',
  });
  expect(cache).toMatchObject({
    path: '/Caches/accounts/me',
    encryptionKey: kept!.encryptionKey,
  });
  expect(Buffer.byteLength(kept!.encryptionKey!)).toBe(32);
  expect(again).toEqual([kept, cache]);
});

test('a secure store that throws costs neither the key nor a queued photo', async () => {
  await (await openAccountStorage('me')).attachments.put('1', pickPhoto());
  const keys = [...mockKeychain];
  jest
    .mocked(SecureStore.getItemAsync)
    .mockRejectedValueOnce(new Error('Keychain busy'));
  await expect(openAccountStorage('me')).rejects.toThrow('Keychain busy');
  expect([...mockKeychain]).toEqual(keys);
  expect(
    await (await openAccountStorage('me')).attachments.get('1'),
  ).not.toBeNull();
});

test('a file that was sent while its form was open can be attached again', async () => {
  const { attachments } = await openAccountStorage('me');
  await attachments.put('1', pickPhoto());
  const heldByForm = { ...photo, ...(await attachments.get('1')) };
  await Promise.all([
    attachments.remove('1'),
    attachments.put('2', heldByForm),
  ]);
  expect(await attachments.get('1')).toBeNull();
  expect(await attachments.get('2')).not.toBeNull();
});

test('no unencrypted copy of a sent photo outlives the next start', async () => {
  const { attachments } = await openAccountStorage('me');
  await attachments.put('1', pickPhoto());
  await attachments.remove('1');
  await attachments.remove('1');
  await openAccountStorage('me');
  expect([...mockPaths].filter(path => !path.endsWith('/me'))).toEqual([]);
});

test('opens the outbox, draft and photo that 1.0.0 stored', async () => {
  const folder = 'file:///My%20Documents/accounts/me';
  const lock = { id: 'lock', encryptionKey: 'k'.repeat(32) };
  mockKeychain.set('doorstep.storage.me', JSON.stringify(lock));
  mockPaths.add(folder).add(`${folder}/attachment-a1`);
  const item = {
    clientId: 'c1',
    kind: 'help.request',
    lane: 'c1',
    order: 1,
    payload: { title: 'A ladder?' },
    createdAt: '2027-01-05T09:00:00.000Z',
    attachment: { key: 'a1', name: '1.jpg', mimeType: 'image/jpeg' },
    uploaded: null,
    mayHaveArrived: true,
    isCancelling: false,
    refusal: null,
  };
  const disk = jest.requireActual('react-native-mmkv').createMMKV();
  disk.set('outbox/c1', JSON.stringify(item));
  disk.set('draft/["thread"]', '"half a thought"');
  jest.mocked(MMKV.createMMKV).mockReturnValueOnce(disk);

  const storage = await openAccountStorage('me');
  expect(opened()[0]).toMatchObject({
    id: 'kept-lock',
    path: '/My Documents/accounts/me',
    encryptionKey: lock.encryptionKey,
    encryptionType: 'AES-256',
  });
  const { device } = await createWorld();
  const outbox = new OutboxStore(storage, device, () => {});
  const drafts = new Drafts(storage, device.uuid);
  await Promise.all([outbox.reload(), drafts.load()]);
  expect(outbox.all()).toEqual([item]);
  expect(outbox.fileOf('c1')!.uri).toBe(`${folder}/attachment-a1`);
  expect(drafts.watch(['thread']).get()).toBe('half a thought');
  await outbox.remove('c1');
  expect(disk.contains('outbox/c1')).toBe(false);
});

test('is away only in the background, through what iOS and Android report', () => {
  process.env.EXPO_PUBLIC_SERVER_URL = 'https://doorstep.test';
  // Android can start the app's code before its screen.
  Object.assign(AppState, { currentState: 'background' });
  const { isInForeground } = createDevice();
  const report = jest.mocked(AppState.addEventListener).mock.lastCall![1];
  const seen = [isInForeground.get()];
  isInForeground.subscribe(() => seen.push(isInForeground.get()));
  const aSystemPrompt = ['inactive', 'active'] as const;
  const leavingAndReturning = ['inactive', 'background', 'active'] as const;
  for (const state of ['active', ...aSystemPrompt, ...leavingAndReturning])
    report(state as AppStateStatus);
  expect(seen).toEqual([false, true, false, true]);
});

test('lists and clears by prefix', async () => {
  const { kept } = await openAccountStorage('me');
  await Promise.all([
    kept.set('a/1', 'one'),
    kept.set('a/2', 'two'),
    kept.set('b/1', 'three'),
  ]);
  await kept.remove('a/2');
  expect(await kept.entries('a/')).toEqual([['a/1', 'one']]);
  await kept.clear('a/');
  expect([await kept.get('a/1'), await kept.get('b/1')]).toEqual([
    null,
    'three',
  ]);
});

test('a wipe leaves no file or key, and the next sign-in shares no store with the last', async () => {
  const storage = await openAccountStorage('me');
  await storage.attachments.put('1', pickPhoto());
  await storage.wipe();
  expect([...mockPaths, ...mockKeychain]).toEqual([]);
  await expect(storage.cache.set('late', 'write')).rejects.toThrow();

  await openAccountStorage('me');
  expect(new Set(opened().map(({ id }) => id)).size).toBe(4);
});

test("follows NetInfo, and keeps it from probing anyone's server", () => {
  process.env.EXPO_PUBLIC_SERVER_URL = 'https://doorstep.test';
  const { hasNetwork } = createDevice();
  expect(
    jest.mocked(NetInfo.configure).mock.calls[0]![0].reachabilityShouldRun!(),
  ).toBe(false);
  const report = jest.mocked(NetInfo.addEventListener).mock.lastCall![0];
  report({ isConnected: false } as never);
  expect(hasNetwork.get()).toBe(false);
  report({ isConnected: null } as never);
  expect(hasNetwork.get()).toBe(true);
});

test('only a development build may use plain HTTP', () => {
  expect(checkedServerUrl('https://home.example/ ', false)).toBe(
    'https://home.example',
  );
  expect(checkedServerUrl('http://home.example:8080', true)).toBe(
    'http://home.example:8080',
  );
  expect(() => checkedServerUrl('http://home.example', false)).toThrow(
    'https://',
  );
  expect(() => checkedServerUrl(undefined, true)).toThrow(
    'EXPO_PUBLIC_SERVER_URL',
  );
});
