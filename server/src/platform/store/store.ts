import type { Readable } from 'node:stream';

/** Where uploaded files are kept. What is stored under a key never changes. */
export interface FileStore {
  /** Takes over the local file at `path`. Resolves once it is safely stored. */
  put(key: string, path: string): Promise<void>;
  /** Null if there is no such file. */
  open(key: string): Promise<Readable | null>;
  remove(key: string): Promise<void>;
}
