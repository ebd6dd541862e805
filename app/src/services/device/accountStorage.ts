import { getRandomBytes, randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { createMMKV, type MMKV } from 'react-native-mmkv';
import { Turns } from '../util/Turns';
import { secrets } from './secrets';
import type { AccountStorage, AttachmentShelf, Shelf } from './types';

const AES_256_KEY_BYTES = 32;

const RELEASED_FOLDER = 'released';

/** Unencrypted copies that nothing needs once the app has ended. */
const SCRATCH_FOLDERS = [
  'ImagePicker',
  'ImageManipulator',
  'DocumentPicker',
  'exports',
  RELEASED_FOLDER,
];

interface Lock {
  /**
   * New with each key. MMKV keeps an instance open by its id until the app
   * ends, so a second sign-in would get one whose file was deleted.
   */
  id: string;
  encryptionKey: string;
}

function newLock(): Lock {
  // MMKV takes its key as text of at most 32 bytes: 6 random bits in each.
  const codes = getRandomBytes(AES_256_KEY_BYTES).map(byte => 48 + (byte % 64));
  return { id: randomUUID(), encryptionKey: String.fromCharCode(...codes) };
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

function eraseScratch(): void {
  erase(...SCRATCH_FOLDERS.map(name => new Directory(Paths.cache, name)));
}

/**
 * An open form may hold the path of a file that was sent meanwhile, and attach
 * it again. So a removed file waits in the caches folder until the next start.
 */
function attachmentsIn(folder: () => Directory): AttachmentShelf {
  const turns = new Turns();
  const released = new Directory(Paths.cache, RELEASED_FOLDER);
  // Looked up at each use, since iOS moves the app's folders when it updates.
  const fileOf = (key: string): File => new File(folder(), `attachment-${key}`);
  return {
    put: (key, { uri }) =>
      turns.take('files', async () => {
        const file = new File(uri);
        const source = file.exists ? file : new File(released, file.name);
        await source.copy(fileOf(key), { overwrite: true });
      }),
    async get(key) {
      const file = fileOf(key);
      return file.exists ? { uri: file.uri } : null;
    },
    remove: key =>
      turns.take('files', async () => {
        const file = fileOf(key);
        if (!file.exists) return;
        released.create({ idempotent: true });
        await file.move(new File(released, file.name), { overwrite: true });
      }),
  };
}

export async function openAccountStorage(
  userId: string,
): Promise<AccountStorage> {
  eraseScratch();
  // The system never purges this folder. `plugins/withoutIosBackups.ts` keeps it out of backups.
  const keptFolder = new Directory(Paths.document, 'accounts', userId);
  // The system leaves this folder out of backups, and empties it when short of room.
  const cacheFolder = new Directory(Paths.cache, 'accounts', userId);

  const lockName = `doorstep.storage.${userId}`;
  const knownLock = await secrets.get(lockName);
  const lock: Lock = knownLock ? JSON.parse(knownLock) : newLock();
  if (!knownLock) {
    // Files restored from another phone cannot be read without their key.
    erase(keptFolder, cacheFolder);
    await secrets.set(lockName, JSON.stringify(lock));
  }

  const openIn = (folder: Directory, name: string): MMKV => {
    folder.create({ intermediates: true, idempotent: true });
    return createMMKV({
      id: `${name}-${lock.id}`,
      path: decodeURIComponent(folder.uri.replace(/^file:\/\/|\/$/g, '')),
      encryptionKey: lock.encryptionKey,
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

  return {
    kept: shelfOver(() => unlessWiped(kept)),
    cache: shelfOver(() => unlessWiped(cache)),
    attachments: attachmentsIn(() => unlessWiped(keptFolder)),
    async wipe() {
      isWiped = true;
      kept.clearAll();
      cache.clearAll();
      erase(keptFolder, cacheFolder);
      eraseScratch();
      await secrets.remove(lockName);
    },
  };
}
