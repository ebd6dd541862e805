import { getRandomBytes } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';
import { secrets } from './secrets';
import type { AccountStorage, Shelf } from './types';

const AES_256_KEY_BYTES = 32;

/** MMKV takes its key as text of at most 32 bytes: 6 random bits in each. */
function newEncryptionKey(): string {
  const bytes = getRandomBytes(AES_256_KEY_BYTES);
  return String.fromCharCode(...bytes.map(byte => 48 + (byte % 64)));
}

function shelfOver(open: () => MMKV): Shelf {
  const keysUnder = (prefix: string): string[] =>
    open()
      .getAllKeys()
      .filter(key => key.startsWith(prefix));
  return {
    get: async key => open().getString(key) ?? null,
    set: async (key, value) => open().set(key, value),
    remove: async key => void open().remove(key),
    entries: async prefix =>
      keysUnder(prefix).map(key => [key, open().getString(key) ?? '']),
    async clear(prefix) {
      keysUnder(prefix).forEach(key => open().remove(key));
      // MMKV appends: removed values stay in its file until that is rewritten.
      open().trim();
    },
  };
}

function erase(...folders: Directory[]): void {
  for (const folder of folders) if (folder.exists) folder.delete();
}

export async function openAccountStorage(
  userId: string,
): Promise<AccountStorage> {
  const keptFolder = new Directory(Paths.document, 'accounts', userId);
  // The system leaves this folder out of backups, and empties it when short of room.
  const cacheFolder = new Directory(Paths.cache, 'accounts', userId);

  const keyName = `doorstep.storageKey.${userId}`;
  let encryptionKey = await secrets.get(keyName);
  if (encryptionKey === null) {
    // Files restored from another phone cannot be read without their key.
    erase(keptFolder, cacheFolder);
    encryptionKey = newEncryptionKey();
    await secrets.set(keyName, encryptionKey);
  }

  const openIn = (folder: Directory, name: string): MMKV => {
    folder.create({ intermediates: true, idempotent: true });
    return createMMKV({
      id: `${name}-${userId}`,
      path: decodeURIComponent(folder.uri.replace(/^file:\/\/|\/$/g, '')),
      encryptionKey,
      encryptionType: 'AES-256',
      recoveryStrategy: 'recover-on-error',
    });
  };
  const kept = openIn(keptFolder, 'kept');
  const cache = openIn(cacheFolder, 'cache');

  let isWiped = false;
  const unlessWiped = <T>(value: T): T => {
    if (isWiped) throw new Error('This account was removed from the device');
    return value;
  };
  // Looked up at each use, since iOS moves the app's folders when it updates.
  const attachment = (key: string): File =>
    new File(unlessWiped(keptFolder), `attachment-${key}`);

  return {
    kept: shelfOver(() => unlessWiped(kept)),
    cache: shelfOver(() => unlessWiped(cache)),
    attachments: {
      put: async (key, file) => new File(file.uri).copy(attachment(key)),
      async get(key) {
        const file = attachment(key);
        return file.exists ? { uri: file.uri } : null;
      },
      async remove(key) {
        const file = attachment(key);
        if (file.exists) file.delete();
      },
    },
    async wipe() {
      isWiped = true;
      for (const store of [kept, cache]) {
        store.clearAll();
        deleteMMKV(store.id);
      }
      erase(keptFolder, cacheFolder);
      await secrets.remove(keyName);
    },
  };
}
