import {
  limits,
  type Message,
  type RouteQuery,
  type RouteResponse,
} from '@doorstep/contract';
import {
  ApiError,
  Observable,
  Turns,
  type Api,
  type Cancel,
} from '~/services/core';
import { MessageWindow } from './MessageWindow';
import type { ThreadArchive } from './ThreadArchive';
import type { ThreadState } from './types';

const KEPT_MESSAGES = 500;
const PAGE_SIZE = 50;
/** Whatever its size, a page put above the others has the list draw every row again. */
const OLDER_PAGE_SIZE = 200;
/** Further behind than this many full pages, the newest page is the quicker way. */
const MOST_CATCH_UP_PAGES = 4;

export const emptyThread: ThreadState = {
  messages: [],
  isLoaded: false,
  isCurrent: false,
  hasOlder: false,
  isLoadingOlder: false,
  error: null,
};

/** One conversation's messages: from the device, then the server, then the socket. */
export class Thread {
  readonly state = new Observable(emptyThread);

  private readonly window = new MessageWindow();
  private readonly turns = new Turns();
  private readonly restored: Promise<void>;
  private isRestored = false;
  private watchers = 0;

  constructor(
    private readonly conversationId: string,
    private readonly api: Api,
    private readonly archive: ThreadArchive,
    private readonly onFetched: (messages: Message[]) => void,
  ) {
    this.restored = archive.read(conversationId).then(saved => {
      if (saved) this.window.restore(saved);
      this.isRestored = true;
      this.publish();
    });
  }

  get isOpen(): boolean {
    return this.watchers > 0;
  }

  open(): Cancel {
    this.watchers++;
    return () => {
      if (--this.watchers > 0) return;
      // In turn, so that a page on its way still joins the window without a gap.
      void this.turns.take('fetch', async () => {
        if (this.isOpen) return;
        this.window.keepNewest(KEPT_MESSAGES);
        this.publish({ isCurrent: false, error: null });
      });
    };
  }

  receive(message: Message): void {
    this.window.merge([message]);
    this.publish();
    this.save();
  }

  catchUp(): Promise<void> {
    return this.fetching(async () => {
      if (!(await this.fetchChanges())) await this.fetchNewest();
      this.publish({ isCurrent: this.isOpen });
    });
  }

  /** One page, or with `backTo` as many as it takes to reach that time. */
  async loadOlder(backTo?: string | null): Promise<void> {
    if (this.state.get().isLoadingOlder) return;
    const limit = backTo === undefined ? OLDER_PAGE_SIZE : limits.pageSizeMax;
    this.publish({ isLoadingOlder: true });
    try {
      await this.fetching(async () => {
        while (this.window.from !== null && this.window.from > (backTo ?? '')) {
          const page = await this.fetch({ before: this.window.from, limit });
          this.window.extendBack(page.items, page.nextCursor !== null);
          if (backTo === undefined) break;
        }
      });
    } finally {
      this.publish({ isLoadingOlder: false });
    }
  }

  private async fetchChanges(): Promise<boolean> {
    const { window } = this;
    for (let pages = 0; window.since && pages < MOST_CATCH_UP_PAGES; pages++) {
      const limit = limits.pageSizeMax;
      const page = await this.fetch({ since: window.since, limit });
      window.merge(page.items);
      window.since = page.since;
      this.announce(page.items);
      if (page.nextCursor === null) return true;
    }
    return false;
  }

  private async fetchNewest(): Promise<void> {
    const page = await this.fetch({ limit: PAGE_SIZE });
    this.window.restart(page.items, page.nextCursor !== null, page.since);
    this.announce(page.items);
  }

  private announce(fetched: Message[]): void {
    this.publish();
    this.onFetched(fetched);
  }

  private fetch(
    query: RouteQuery<'listMessages'>,
  ): Promise<RouteResponse<'listMessages'>> {
    const params = { conversationId: this.conversationId };
    return this.api.call('listMessages', { params, query });
  }

  /** One at a time, or an older page could undo a deletion that catching up had seen. */
  private fetching(task: () => Promise<void>): Promise<void> {
    return this.turns.take('fetch', async () => {
      await this.restored;
      try {
        await task();
        this.publish({ error: null });
      } catch (error) {
        if (error instanceof ApiError) this.publish({ error });
        throw error;
      } finally {
        this.save();
      }
    });
  }

  private save(): void {
    if (!this.isRestored) return void this.restored.then(() => this.save());
    this.archive.saveSoon(this.conversationId, this.window.since, () =>
      this.window.newest(KEPT_MESSAGES),
    );
  }

  private publish(change: Partial<ThreadState> = {}): void {
    const { messages, from, since } = this.window;
    this.state.set({
      ...this.state.get(),
      messages,
      hasOlder: from !== null,
      isLoaded: since !== null,
      ...change,
    });
  }
}
