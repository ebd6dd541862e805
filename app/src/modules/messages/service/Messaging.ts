import type { Conversation, Message } from '@doorstep/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import {
  derive,
  sameOrNext,
  type LocalFile,
  type Services,
  type Watchable,
} from '~/services/core';
import { latestFirst, mailboxOf, type Mailbox } from './Mailbox';
import { deleteMessage, markRead, sendMessage, setMuted } from './outboxKinds';
import { withQueuedChanges } from './queuedChanges';
import type { Thread } from './Thread';
import type { LoadStatus, OutgoingMessage, Peer, ThreadView } from './types';
import { watchThread } from './watchThread';

/** The server gives each person their own count alone. */
export const unreadOf = ({ unread }: Conversation): number =>
  Object.values(unread)[0] ?? 0;

function countByCommunity(list: Conversation[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const conversation of list) {
    const { communityId } = conversation;
    const unread = unreadOf(conversation);
    if (unread > 0) counts[communityId] = (counts[communityId] ?? 0) + unread;
  }
  return counts;
}

// These failures are shown through the `error` of what is being watched.
const shownElsewhere = (): void => {};

/** What the screens read and do. Each action shows at once, and goes through the outbox. */
export class Messaging {
  /** Those that hold a message, latest first. A row keeps its identity until it changes. */
  readonly conversations: Watchable<Conversation[]>;
  readonly listStatus: Watchable<LoadStatus>;
  readonly unreadByCommunity: Watchable<Record<string, number>>;

  private readonly mailbox: Mailbox;
  private readonly readMarks;
  private readonly mutings;
  private readonly lastShown = new Map<string, Conversation>();
  /** Marks on their way into the outbox, so that a burst queues each once. */
  private readonly markedUpTo = new Map<string, string>();

  constructor(private readonly services: Services) {
    this.mailbox = mailboxOf(services);
    this.readMarks = services.outbox.itemsOf(markRead);
    this.mutings = services.outbox.itemsOf(setMuted);
    const { conversations, listError } = this.mailbox;

    this.conversations = derive<Conversation[]>(
      [conversations.version, this.readMarks, this.mutings],
      (previous = []) =>
        sameOrNext(
          previous,
          conversations
            .all()
            .filter(conversation => conversation.lastMessageAt)
            .sort(latestFirst)
            .map(this.asShown),
        ),
    );
    this.listStatus = derive<LoadStatus>(
      [conversations.version, listError],
      previous =>
        replaceEqualDeep(previous, {
          isLoaded: conversations.hasBeenListed,
          error: listError.get(),
        }),
    );
    this.unreadByCommunity = derive<Record<string, number>>(
      [this.conversations],
      previous =>
        replaceEqualDeep(previous, countByCommunity(this.conversations.get())),
    );
  }

  refresh = (): Promise<void> => this.mailbox.catchUp().catch(shownElsewhere);

  watchThread(peer: Peer): Watchable<ThreadView> {
    return watchThread(this.services, peer, this.asShown);
  }

  async reloadThread(peer: Peer): Promise<void> {
    const thread = this.threadWith(peer);
    await (thread ? thread.catchUp().catch(shownElsewhere) : this.refresh());
  }

  async loadOlder(
    peer: Peer,
    { backTo }: { backTo?: string | null } = {},
  ): Promise<void> {
    await this.threadWith(peer)?.loadOlder(backTo).catch(shownElsewhere);
  }

  /** Resolves once the device has stored the message, and throws if it cannot. */
  send(message: OutgoingMessage, photo?: LocalFile | null): Promise<string> {
    return this.services.outbox.add(sendMessage, message, {
      attachment: photo,
    });
  }

  /** `upTo` is the `sentAt` of the last message seen; later ones stay unread. */
  async markRead(peer: Peer, upTo: string): Promise<void> {
    const known = this.mailbox.conversations.with(peer);
    if (!known) return;
    const conversationId = known.id;
    const conversation = this.asShown(known);
    const isNews =
      upTo > (conversation.readUpTo ?? '') &&
      upTo > (this.markedUpTo.get(conversationId) ?? '');
    if (!isNews) return;
    this.markedUpTo.set(conversationId, upTo);
    try {
      await this.services.outbox.add(markRead, { conversationId, upTo });
    } catch {
      // On a full device the messages stay unread, and the next look tries again.
    } finally {
      this.markedUpTo.delete(conversationId);
    }
  }

  async setMuted({ id }: Conversation, muted: boolean): Promise<void> {
    await this.services.outbox.add(setMuted, { conversationId: id, muted });
  }

  async deleteMessage({ id, conversationId }: Message): Promise<void> {
    const deletion = { conversationId, messageId: id };
    await this.services.outbox.add(deleteMessage, deletion);
  }

  private threadWith(peer: Peer): Thread | undefined {
    const conversation = this.mailbox.conversations.with(peer);
    return conversation && this.mailbox.thread(conversation.id);
  }

  private asShown = (conversation: Conversation): Conversation => {
    const shown = replaceEqualDeep(
      this.lastShown.get(conversation.id),
      withQueuedChanges(
        conversation,
        this.services.userId,
        this.readMarks.get(),
        this.mutings.get(),
      ),
    );
    this.lastShown.set(conversation.id, shown);
    return shown;
  };
}

const byServices = new WeakMap<Services, Messaging>();

export function messagingOf(services: Services): Messaging {
  const messaging = byServices.get(services) ?? new Messaging(services);
  byServices.set(services, messaging);
  return messaging;
}
