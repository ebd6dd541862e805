import { limits, type Conversation, type Message } from '@doorstep/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import {
  Observable,
  type Api,
  type CacheWriter,
  type Shelf,
} from '~/services/core';
import { peerKey, type Peer } from './types';

const PREFIX = 'conversation/';
const LISTED = 'conversationsListed';

type Change = (known: Conversation | undefined) => Conversation | undefined;
/** What was learnt, by conversation, while one request was on its way. */
type Meanwhile = Map<string, Change[]>;

const peerKeyOf = ({ communityId, other }: Conversation): string =>
  peerKey({ communityId, userId: other.id });

function withLastMessage(
  conversation: Conversation,
  message: Message,
  lastText: string | undefined,
): Conversation {
  if (message.changedAt <= (conversation.changedAt ?? '')) return conversation;
  const changed = { ...conversation, changedAt: message.changedAt };
  if (message.sentAt < (conversation.lastMessageAt ?? '')) return changed;
  return {
    ...changed,
    lastMessageAt: message.sentAt,
    lastSenderId: message.senderId,
    lastKind: message.removed ? 'removed' : message.text ? 'text' : 'photo',
    lastText: lastText ?? '',
  };
}

/**
 * The server's word on every conversation. An HTTP answer may be older than
 * the frames that overtook it, so those are applied again on top of it.
 */
export class ConversationStore {
  /** Counts the changes, for watchers. */
  readonly version = new Observable(0);
  hasBeenListed = false;

  private readonly byId = new Map<string, Conversation>();
  private readonly idByPeer = new Map<string, string>();
  /** Oldest request first. */
  private readonly requests = new Set<Meanwhile>();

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

  replace(conversation: Conversation): void {
    this.change(conversation.id, () => conversation);
  }

  noteMessage(message: Message, lastText?: string): void {
    this.change(
      message.conversationId,
      known => known && withLastMessage(known, message, lastText),
    );
  }

  noteUnread(id: string, unread: Conversation['unread']): void {
    this.change(id, known => known && { ...known, unread });
  }

  /** Makes a call that answers with a conversation, and stores the answer. */
  fetch(call: () => Promise<Conversation>): Promise<Conversation> {
    return this.requesting(async meanwhile => {
      const conversation = await call();
      this.accept(conversation, meanwhile);
      this.announce();
      return conversation;
    });
  }

  fetchAll(): Promise<void> {
    return this.requesting(async meanwhile => {
      const gone = new Set(this.byId.keys());
      let cursor: string | undefined;
      do {
        const query = { cursor, limit: limits.pageSizeMax };
        const page = await this.api.call('listConversations', { query });
        for (const conversation of page.items) {
          gone.delete(conversation.id);
          this.accept(conversation, meanwhile);
        }
        cursor = page.nextCursor ?? undefined;
        if (cursor) this.announce();
      } while (cursor);

      for (const id of gone) if (!meanwhile.has(id)) this.forget(id);
      this.hasBeenListed = true;
      this.writer.saveSoon(LISTED, () => true);
      this.announce();
    });
  }

  private async requesting<T>(
    request: (meanwhile: Meanwhile) => Promise<T>,
  ): Promise<T> {
    const meanwhile: Meanwhile = new Map();
    this.requests.add(meanwhile);
    try {
      return await request(meanwhile);
    } finally {
      this.requests.delete(meanwhile);
    }
  }

  private accept(answer: Conversation, meanwhile: Meanwhile): void {
    const latest = (meanwhile.get(answer.id) ?? []).reduce(
      (known, change) => change(known) ?? known,
      answer,
    );
    // It also overrules the answers still due to earlier requests.
    for (const earlier of this.requests) {
      if (earlier === meanwhile) break;
      earlier.set(answer.id, [() => latest]);
    }
    this.put(latest);
  }

  private change(id: string, change: Change): void {
    for (const meanwhile of this.requests) {
      meanwhile.set(id, [...(meanwhile.get(id) ?? []), change]);
    }
    const changed = change(this.byId.get(id));
    if (changed) this.put(changed);
    this.announce();
  }

  private put(conversation: Conversation): void {
    const known = this.byId.get(conversation.id);
    const stored = replaceEqualDeep(known, conversation);
    if (stored === known) return;
    this.remember(stored);
    this.writer.saveSoon(PREFIX + stored.id, () => stored);
  }

  private remember(conversation: Conversation): void {
    this.byId.set(conversation.id, conversation);
    this.idByPeer.set(peerKeyOf(conversation), conversation.id);
  }

  private forget(id: string): void {
    this.byId.delete(id);
    this.writer.remove(PREFIX + id);
  }

  private announce(): void {
    this.version.set(this.version.get() + 1);
  }
}
