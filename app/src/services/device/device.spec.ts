import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';
import * as MMKV from 'react-native-mmkv';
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
    copy = async (to: Entry) => to.create();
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
  await (await openAccountStorage('me')).attachments.put('1', photo);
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
  mockPaths.add('file:///Caches/ImagePicker').add(photo.uri);
  await storage.attachments.put('1', photo);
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
  const report = jest.mocked(NetInfo.addEventListener).mock.calls[0]![0];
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
