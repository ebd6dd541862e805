import { createStore, get, promisifyRequest, type UseStore } from 'idb-keyval';
import type { AccountStorage, Shelf } from './types';

const startingWith = (prefix: string): IDBKeyRange =>
  IDBKeyRange.bound(prefix, `${prefix}\uffff`);

let sharedStore: UseStore | undefined;

export async function openAccountStorage(
  userId: string,
): Promise<AccountStorage> {
  const store = (sharedStore ??= createStore('doorstep', 'items'));
  const blobUrls = new Map<string, string>();
  let isWiped = false;

  const change = (apply: (items: IDBObjectStore) => void): Promise<void> =>
    store('readwrite', items => {
      apply(items);
      // Committing now, rather than when idle, lets it outlive a closing tab.
      items.transaction.commit();
      return promisifyRequest(items.transaction);
    });

  async function put(key: string, value: string | Blob): Promise<void> {
    if (isWiped) throw new Error('This account was removed from the device');
    await change(items => items.put(value, key));
  }

  function shelf(name: string): Shelf {
    const root = `${userId}/${name}/`;
    return {
      get: async key => (await get<string>(root + key, store)) ?? null,
      set: (key, value) => put(root + key, value),
      remove: key => change(items => items.delete(root + key)),
      clear: prefix =>
        change(items => items.delete(startingWith(root + prefix))),
      entries: prefix =>
        store('readonly', async items => {
          const range = startingWith(root + prefix);
          const [keys, values] = await Promise.all([
            promisifyRequest(items.getAllKeys(range)),
            promisifyRequest<string[]>(items.getAll(range)),
          ]);
          return values.map((value, index): [string, string] => [
            String(keys[index]).slice(root.length),
            value,
          ]);
        }),
    };
  }

  const attachmentKey = (key: string): string => `${userId}/attachment/${key}`;

  return {
    kept: shelf('kept'),
    cache: shelf('cache'),
    attachments: {
      async put(key, { blob }) {
        if (!blob) throw new Error('The file has no content');
        await put(attachmentKey(key), blob);
      },
      async get(key) {
        const blob = await get<Blob>(attachmentKey(key), store);
        if (!blob) return null;
        const uri = blobUrls.get(key) ?? URL.createObjectURL(blob);
        blobUrls.set(key, uri);
        return { uri, blob };
      },
      async remove(key) {
        await change(items => items.delete(attachmentKey(key)));
        URL.revokeObjectURL(blobUrls.get(key) ?? '');
        blobUrls.delete(key);
      },
    },
    async wipe() {
      isWiped = true;
      blobUrls.forEach(url => URL.revokeObjectURL(url));
      await change(items => items.delete(startingWith(`${userId}/`)));
    },
  };
}
