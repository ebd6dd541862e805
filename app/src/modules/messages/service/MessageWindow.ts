import type { Message } from '@doorstep/contract';

export interface SavedWindow {
  messages: Message[];
  from: string | null;
  since: string | null;
}

// The server's times share one ISO form, so as text they sort in time order.
const bySentAt = (a: Message, b: Message): number =>
  a.sentAt < b.sentAt ? -1 : 1;

/** The newest part of a conversation. Merging is safe in any order, and to repeat. */
export class MessageWindow {
  messages: Message[] = [];
  /** The `sentAt` where the window starts, or null at the conversation's start. */
  from: string | null = null;
  /** Every change up to this stamp is in the window. Only HTTP answers move it. */
  since: string | null = null;

  /** Also holds changes to older messages, in case their page is already on its way. */
  private readonly byId = new Map<string, Message>();

  merge(arrivals: Message[]): void {
    const news = arrivals.filter(message => {
      const known = this.byId.get(message.id);
      return !known || known.changedAt < message.changedAt;
    });
    news.forEach(message => this.byId.set(message.id, message));

    const [first] = news;
    const last = this.messages.at(-1);
    if (news.length === 1 && first && last && last.sentAt < first.sentAt) {
      this.messages = [...this.messages, first];
    } else if (first) {
      this.rebuild();
    }
  }

  extendBack(page: Message[], hasOlder: boolean): void {
    this.from = hasOlder ? (page[0]?.sentAt ?? this.from) : null;
    this.merge(page);
    this.rebuild();
  }

  /** Starts afresh from the newest page, keeping only what came live after it. */
  restart(page: Message[], hasOlder: boolean, since: string): void {
    for (const [id, message] of this.byId) {
      if (message.changedAt <= since) this.byId.delete(id);
    }
    const shown = new Map(this.messages.map(message => [message.id, message]));
    this.since = since;
    this.extendBack(
      page.map(message => {
        const known = shown.get(message.id);
        return known?.changedAt === message.changedAt ? known : message;
      }),
      hasOlder,
    );
  }

  restore({ messages, from, since }: SavedWindow): void {
    this.from = from;
    this.since = since;
    this.merge(messages);
    this.rebuild();
  }

  newest(count: number): SavedWindow {
    const messages = this.messages.slice(-count);
    const isCut = messages.length < this.messages.length;
    const from = isCut ? (messages[0]?.sentAt ?? null) : this.from;
    return { messages, from, since: this.since };
  }

  keepNewest(count: number): void {
    if (this.messages.length <= count) return;
    const kept = this.newest(count);
    this.byId.clear();
    this.restore(kept);
  }

  private rebuild(): void {
    const from = this.from ?? '';
    this.messages = [...this.byId.values()]
      .filter(message => message.sentAt >= from)
      .sort(bySentAt);
  }
}
