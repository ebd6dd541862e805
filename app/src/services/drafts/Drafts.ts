import { hashKey, type QueryKey } from '@tanstack/react-query';
import { communityOfKey } from '../cache/queryKeys';
import type { AccountStorage, Shelf } from '../device/types';
import { Observable } from '../util/Observable';
import { DraftFiles, type DraftFile } from './DraftFiles';

const PREFIX = 'draft/';

function slotIn<T>(
  slots: Map<string, Observable<T | undefined>>,
  hash: string,
): Observable<T | undefined> {
  const slot = slots.get(hash) ?? new Observable<T | undefined>(undefined);
  slots.set(hash, slot);
  return slot;
}

/** What was typed or attached, and not submitted. Each change is written at once. */
export class Drafts {
  private readonly byHash = new Map<string, Observable<unknown>>();
  private readonly filesByHash = new Map<string, Observable<DraftFile>>();
  private readonly shelf: Shelf;
  private readonly files: DraftFiles;

  constructor(storage: AccountStorage, uuid: () => string) {
    this.shelf = storage.kept;
    this.files = new DraftFiles(storage, uuid);
  }

  async load(): Promise<void> {
    for (const [name, text] of await this.shelf.entries(PREFIX)) {
      this.watch(JSON.parse(name.slice(PREFIX.length))).set(JSON.parse(text));
    }
    for (const [hash, file] of await this.files.load()) {
      slotIn(this.filesByHash, hash).set(file);
    }
  }

  /** Its value is undefined while there is no draft. */
  watch(key: QueryKey): Observable<unknown> {
    return slotIn(this.byHash, hashKey(key));
  }

  watchFile(key: QueryKey): Observable<DraftFile> {
    return slotIn(this.filesByHash, hashKey(key));
  }

  set(key: QueryKey, value: unknown): void {
    this.watch(key).set(value);
    const name = PREFIX + hashKey(key);
    const written =
      value === undefined
        ? this.shelf.remove(name)
        : this.shelf.set(name, JSON.stringify(value));
    // On a full device the draft stays in memory, and submitting it says so.
    written.catch(() => {});
  }

  setFile(key: QueryKey, file: DraftFile): void {
    this.watchFile(key).set(file);
    this.files.write(hashKey(key), file).catch(() => {});
  }

  keepOnly(communityIds: string[]): void {
    for (const hash of [...this.byHash.keys(), ...this.filesByHash.keys()]) {
      const key: QueryKey = JSON.parse(hash);
      const communityId = communityOfKey(key);
      if (communityId && !communityIds.includes(communityId)) {
        this.set(key, undefined);
        this.setFile(key, undefined);
      }
    }
  }
}
