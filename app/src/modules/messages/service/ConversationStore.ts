import { limits, type Conversation } from '@doorstep/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import {
  Observable,
  type Api,
  type CacheWriter,
  type Shelf,
} from '~/services/core';
import { withNewerParts } from './conversationChanges';
import { peerKey, type Peer } from './types';

const PREFIX = 'conversation/';
const LISTED = 'conversationsListed';

type Change = (known: Conversation) => Conversation;

/** How recent a whole record is. */
interface Age {
  revision: number;
  /** Orders records of one revision: when it was asked for, or came in a frame. */
  moment: number;
}

const isOlder = (a: Age, b: Age): boolean =>
  a.revision === b.revision ? a.moment < b.moment : a.revision < b.revision;

/** The server's word on every conversation, whichever of an answer and a frame comes first. */
export class ConversationStore {
  /** Counts the changes, for watchers. */
  readonly version = new Observable(0);
  hasBeenListed = false;

  private readonly byId = new Map<string, Conversation>();
  private readonly idByPeer = new Map<string, string>();
  private readonly ages = new Map<string, Age>();
  private readonly lastHeardOf = new Map<string, number>();
  /** Changes that came ahead of their conversation. */
  private readonly early = new Map<string, Change[]>();
  private moment = 0;

  constructor(
    private readonly api: Api,
    private readonly shelf: Shelf,
    private readonly writer: CacheWriter,
  ) {}

  async load(): Promise<void> {
    const [rows, listed] = await Promise.all([
      this.shelf.entries(PREFIX),
      this.shelf.get(LISTED),
    ]);
    rows.forEach(([, text]) => this.remember(JSON.parse(text)));
    this.hasBeenListed = listed !== null;
    this.announce();
  }

  all(): Conversation[] {
    return [...this.byId.values()];
  }

  get(id: string): Conversation | undefined {
    return this.byId.get(id);
  }

  with(peer: Peer): Conversation | undefined {
    return this.byId.get(this.idByPeer.get(peerKey(peer)) ?? '');
  }

  receive(record: Conversation): void {
    this.accept(record, ++this.moment);
    this.announce();
  }

  change(id: string, change: Change): void {
    const known = this.byId.get(id);
    if (!known) {
      return void this.early.set(id, [...(this.early.get(id) ?? []), change]);
    }
    this.put(change(known));
    this.announce();
  }

  /** Makes a call that answers with a conversation, and stores the answer. */
  async fetch(call: () => Promise<Conversation>): Promise<Conversation> {
    const askedAt = ++this.moment;
    const record = await call();
    this.accept(record, askedAt);
    this.announce();
    return record;
  }

  async fetchAll(): Promise<void> {
    const askedAt = ++this.moment;
    let cursor: string | undefined;
    do {
      const query = { cursor, limit: limits.pageSizeMax };
      const page = await this.api.call('listConversations', { query });
      page.items.forEach(record => this.accept(record, askedAt));
      cursor = page.nextCursor ?? undefined;
      if (cursor) this.announce();
    } while (cursor);

    for (const id of [...this.byId.keys()]) {
      if ((this.lastHeardOf.get(id) ?? 0) < askedAt) this.forget(id);
    }
    this.hasBeenListed = true;
    this.announce();

    // Rows are saved as they change, which is not enough once the cache was emptied for room.
    if ((await this.shelf.get(LISTED)) !== null) return;
    this.byId.forEach(conversation => this.save(conversation));
    this.writer.saveSoon(LISTED, () => true);
  }

  private accept(record: Conversation, moment: number): void {
    const { id, revision } = record;
    const known = this.byId.get(id);
    const knownAge = this.ages.get(id);
    if (known && knownAge && isOlder({ revision, moment }, knownAge)) {
      return this.put(known);
    }
    this.ages.set(id, { revision, moment });
    // What came from the disk yields to the server, which may have been restored from a backup.
    let latest =
      known && this.lastHeardOf.has(id)
        ? withNewerParts(record, known)
        : record;
    for (const change of this.early.get(id) ?? []) latest = change(latest);
    this.early.delete(id);
    this.put(latest);
  }

  private put(conversation: Conversation): void {
    this.lastHeardOf.set(conversation.id, this.moment);
    const known = this.byId.get(conversation.id);
    const stored = replaceEqualDeep(known, conversation);
    if (stored === known) return;
    this.remember(stored);
    this.save(stored);
  }

  private save(conversation: Conversation): void {
    this.writer.saveSoon(PREFIX + conversation.id, () => conversation);
  }

  private remember(conversation: Conversation): void {
    const { id, communityId, other } = conversation;
    this.byId.set(id, conversation);
    this.idByPeer.set(peerKey({ communityId, userId: other.id }), id);
  }

  private forget(id: string): void {
    this.byId.delete(id);
    this.writer.remove(PREFIX + id);
  }

  private announce(): void {
    this.version.set(this.version.get() + 1);
  }
}
