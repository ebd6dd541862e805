import type { AccountStorage, LocalFile, Shelf } from './types';

export function createMemoryShelf(): Shelf {
  const values = new Map<string, string>();
  const under = (prefix: string): [string, string][] =>
    [...values].filter(([key]) => key.startsWith(prefix));
  return {
    get: async key => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async key => void values.delete(key),
    entries: async prefix => under(prefix),
    clear: async prefix => under(prefix).forEach(([key]) => values.delete(key)),
  };
}

/** Storage that ends with the process, used while nobody is signed in. */
export function createMemoryStorage(): AccountStorage {
  const kept = createMemoryShelf();
  const cache = createMemoryShelf();
  const files = new Map<string, LocalFile>();
  return {
    kept,
    cache,
    attachments: {
      put: async (key, file) => void files.set(key, file),
      get: async key => files.get(key) ?? null,
      remove: async key => void files.delete(key),
    },
    async wipe() {
      files.clear();
      await Promise.all([kept.clear(''), cache.clear('')]);
    },
  };
}
