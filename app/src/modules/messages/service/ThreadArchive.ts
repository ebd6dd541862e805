import type { CacheWriter, Shelf } from '~/services/core';
import type { SavedWindow } from './MessageWindow';

const THREAD = 'thread/';
const STAMP = 'threadStamp/';

/**
 * Threads on the device. Each is one value with its `since`, so the two never
 * disagree; a copy of `since` tells which are behind without reading them.
 */
export class ThreadArchive {
  private readonly stamps = new Map<string, string | null>();

  constructor(
    private readonly shelf: Shelf,
    private readonly writer: CacheWriter,
  ) {}

  async load(): Promise<void> {
    for (const [key, text] of await this.shelf.entries(STAMP)) {
      this.stamps.set(key.slice(STAMP.length), JSON.parse(text));
    }
  }

  has(conversationId: string): boolean {
    return this.stamps.has(conversationId);
  }

  sinceOf(conversationId: string): string | null {
    return this.stamps.get(conversationId) ?? null;
  }

  async read(conversationId: string): Promise<SavedWindow | null> {
    const text = await this.shelf
      .get(THREAD + conversationId)
      .catch(() => null);
    return JSON.parse(text ?? 'null');
  }

  saveSoon(
    conversationId: string,
    since: string | null,
    read: () => SavedWindow,
  ): void {
    this.stamps.set(conversationId, since);
    this.writer.saveSoon(THREAD + conversationId, read);
    this.writer.saveSoon(STAMP + conversationId, () => since);
  }
}
