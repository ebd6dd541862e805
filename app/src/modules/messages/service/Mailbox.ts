import type { Conversation, Message, UnreadCount } from '@doorstep/contract';
import {
  ApiError,
  CacheWriter,
  Observable,
  type Services,
} from '~/services/core';
import { Confirmations } from './Confirmations';
import { withCount, withMessage } from './conversationChanges';
import { ConversationStore } from './ConversationStore';
import { Thread } from './Thread';
import { ThreadArchive } from './ThreadArchive';
import type { OutgoingMessage } from './types';

/** The latest threads are fetched before they are opened, to be readable offline. */
const THREADS_FETCHED_AHEAD = 20;
const FETCHES_AT_ONCE = 4;

/** The device's copy of one account's conversations, kept equal to the server's. */
export class Mailbox {
  readonly conversations: ConversationStore;
  readonly confirmations: Confirmations;
  readonly listError = new Observable<ApiError | null>(null);

  private readonly writer: CacheWriter;
  private readonly archive: ThreadArchive;
  private readonly threads = new Map<string, Thread>();
  /** Conversations and threads that a frame told of first, being fetched. */
  private readonly discovering = new Set<string>();

  constructor(private readonly services: Services) {
    const { api, storage, device } = services;
    this.writer = new CacheWriter(storage.cache, device.timers);
    this.archive = new ThreadArchive(storage.cache, this.writer);
    this.conversations = new ConversationStore(api, storage.cache, this.writer);
    this.confirmations = new Confirmations(services);
  }

  async load(): Promise<void> {
    await Promise.all([this.conversations.load(), this.archive.load()]);
  }

  flush(): void {
    this.writer.flush();
  }

  stop(): void {
    this.writer.stop();
  }

  thread(conversationId: string): Thread {
    const thread =
      this.threads.get(conversationId) ??
      new Thread(conversationId, this.services.api, this.archive, messages =>
        messages.forEach(message => this.confirmIfOwn(message)),
      );
    this.threads.set(conversationId, thread);
    return thread;
  }

  async catchUp(): Promise<void> {
    const open = [...this.threads].filter(([, thread]) => thread.isOpen);
    // What is on screen does not wait for the list.
    await Promise.all([
      this.fetchList(),
      ...open.map(([id]) => this.catchUpThread(id)),
    ]);

    const behind = this.conversations
      .all()
      .sort(latestFirst)
      .filter(
        ({ id }, rank) => rank < THREADS_FETCHED_AHEAD || this.archive.has(id),
      )
      .filter(
        ({ id, changedAt }) =>
          (changedAt ?? '') > (this.archive.sinceOf(id) ?? ''),
      );
    const work = async (): Promise<void> => {
      for (let next = behind.shift(); next; next = behind.shift()) {
        await this.catchUpThread(next.id);
      }
    };
    await Promise.all(Array.from({ length: FETCHES_AT_ONCE }, work));
  }

  async fetchList(): Promise<void> {
    try {
      await this.conversations.fetchAll();
      this.listError.set(null);
    } catch (error) {
      if (error instanceof ApiError) this.listError.set(error);
      throw error;
    }
  }

  fetchConversation(conversationId: string): Promise<Conversation> {
    return this.conversations.fetch(() =>
      this.services.api.call('getConversation', { params: { conversationId } }),
    );
  }

  /** Opens the conversation on the server if this device knows of none. */
  async conversationFor(message: OutgoingMessage): Promise<Conversation> {
    const { communityId, userId, about } = message;
    return (
      this.conversations.with(message) ??
      this.conversations.fetch(() =>
        this.services.api.call('openConversation', {
          params: { communityId },
          body: { userId, about },
        }),
      )
    );
  }

  async receive(message: Message, lastText?: string): Promise<void> {
    this.thread(message.conversationId).receive(message);
    this.conversations.change(message.conversationId, known =>
      withMessage(known, message, lastText),
    );
    this.confirmIfOwn(message);
    await this.discover(message.conversationId);
  }

  async receiveUnread({
    conversationId,
    count,
    revision,
  }: UnreadCount): Promise<void> {
    const unread = { [this.services.userId]: count };
    this.conversations.change(conversationId, known =>
      withCount(known, { unread, revision }),
    );
    if (count > 0) await this.discover(conversationId);
  }

  private async discover(id: string): Promise<void> {
    if (this.discovering.has(id)) return;
    this.discovering.add(id);
    try {
      await Promise.all([
        !this.conversations.get(id) && this.fetchConversation(id),
        !this.archive.sinceOf(id) && this.catchUpThread(id),
      ]);
    } finally {
      this.discovering.delete(id);
    }
  }

  /** A refusal is shown in that thread; asking again would not change it. */
  private async catchUpThread(conversationId: string): Promise<void> {
    try {
      await this.thread(conversationId).catchUp();
    } catch (error) {
      if (!(error instanceof ApiError) || error.passing) throw error;
    }
  }

  private confirmIfOwn({ senderId, clientId }: Message): void {
    if (senderId === this.services.userId) this.confirmations.confirm(clientId);
  }
}

export function latestFirst(a: Conversation, b: Conversation): number {
  const [first, second] = [a.lastMessageAt ?? '', b.lastMessageAt ?? ''];
  if (first === second) return a.id < b.id ? 1 : -1;
  return first < second ? 1 : -1;
}

const mailboxes = new WeakMap<Services, Mailbox>();

export function mailboxOf(services: Services): Mailbox {
  const mailbox = mailboxes.get(services) ?? new Mailbox(services);
  mailboxes.set(services, mailbox);
  return mailbox;
}
