import type { About, Message, UnreadCount } from '@doorstep/contract';
import { iso, MINUTE } from '../../platform/clock';
import type { Tables } from '../../platform/database/tables';
import type { CodeMask } from '../notifications';

export type ThreadRow = Tables['threads'];
export type MessageRow = Tables['messages'];

/** Stored as typed, and masked each time it is served. */
export type Quote = About & { text: string };

/**
 * Threads are indexed by this, and sorted within it. So a lively exchange moves
 * no index entry, which would double what PostgreSQL writes for each message.
 */
export function periodOf(lastMessageAt: number): number {
  return Math.ceil(lastMessageAt / (10 * MINUTE));
}

function toAbout(json: string, mask: CodeMask): Message['about'] {
  const { type, id, text } = JSON.parse(json) as Quote;
  return { type, id, excerpt: mask.preview(text) };
}

export function toMessage(row: MessageRow, mask: CodeMask): Message {
  const sentAt = iso(row.sentAt);
  return {
    id: row.id,
    conversationId: row.conversationId,
    senderId: row.senderId,
    clientId: row.clientId,
    text: row.text,
    imageUrl: row.imageUrl,
    about: row.about === null ? null : toAbout(row.about, mask),
    removed: row.removed,
    sentAt,
    changedAt: iso(row.changedAt) ?? sentAt,
  };
}

export function toUnreadCount(
  thread: Pick<ThreadRow, 'id' | 'communityId' | 'unread' | 'revision'>,
): UnreadCount {
  return {
    conversationId: thread.id,
    communityId: thread.communityId,
    count: thread.unread,
    revision: thread.revision,
  };
}
