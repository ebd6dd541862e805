import type { Flag } from '../columns';

export interface MessageTables {
  /** A conversation as one of its two people has it. Both rows share its id. */
  threads: {
    id: string;
    userId: string;
    otherId: string;
    communityId: string;
    /** Null where only the other has opened it. */
    openedAt: number | null;
    /** The latest `sentAt` or `changedAt` given out. The same in both rows. */
    stamp: number;
    /** 0 until the first message. The same in both rows. */
    lastMessageAt: number;
    /** `periodOf(lastMessageAt)`. */
    period: number;
    unread: number;
    readUpTo: number | null;
    muted: Flag;
    /** When to mail about what is unread. Null once mailed, or read. */
    mailAt: number | null;
    revision: number;
  };
  messages: {
    id: string;
    conversationId: string;
    senderId: string;
    clientId: string;
    text: string | null;
    imageUrl: string | null;
    /** What it quotes, as JSON. */
    about: string | null;
    removed: 'deleted' | 'hidden' | null;
    sentAt: number;
    /** Null while it is as it was sent. */
    changedAt: number | null;
  };
}
