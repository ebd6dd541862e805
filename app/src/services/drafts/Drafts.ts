import { hashKey, type QueryKey } from '@tanstack/react-query';
import { communityOfKey } from '../cache/queryKeys';
import type { Shelf } from '../device/types';
import { Observable } from '../util/Observable';

const PREFIX = 'draft/';

/** What was typed and not submitted. Each change is written at once. */
export class Drafts {
  private readonly byHash = new Map<string, Observable<unknown>>();

  constructor(private readonly shelf: Shelf) {}

  async load(): Promise<void> {
    for (const [name, text] of await this.shelf.entries(PREFIX)) {
      this.watch(JSON.parse(name.slice(PREFIX.length))).set(JSON.parse(text));
    }
  }

  /** Its value is undefined while there is no draft. */
  watch(key: QueryKey): Observable<unknown> {
    const hash = hashKey(key);
    const draft = this.byHash.get(hash) ?? new Observable<unknown>(undefined);
    this.byHash.set(hash, draft);
    return draft;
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

  keepOnly(communityIds: string[]): void {
    for (const hash of this.byHash.keys()) {
      const key: QueryKey = JSON.parse(hash);
      const communityId = communityOfKey(key);
      if (communityId && !communityIds.includes(communityId)) {
        this.set(key, undefined);
      }
    }
  }
}
