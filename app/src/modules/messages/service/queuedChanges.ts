import type { Conversation, Message } from '@doorstep/contract';
import type { OutboxItem } from '~/services/core';
import type { Deletion, Muting, ReadMark } from './types';

// A queued change is laid over the server's record, never written into it, so
// it survives a restart with the outbox and undoes itself if it is refused.

export function withQueuedChanges(
  conversation: Conversation,
  userId: string,
  readMarks: OutboxItem<ReadMark>[],
  mutings: OutboxItem<Muting>[],
): Conversation {
  let shown = conversation;
  for (const { payload } of readMarks) {
    if (payload.conversationId !== shown.id) continue;
    if (payload.upTo <= (shown.readUpTo ?? '')) continue;
    const hasSeenAll = payload.upTo >= (shown.lastMessageAt ?? '');
    const unread = hasSeenAll ? { [userId]: 0 } : shown.unread;
    shown = { ...shown, readUpTo: payload.upTo, unread };
  }
  for (const { payload } of mutings) {
    if (payload.conversationId !== shown.id) continue;
    shown = { ...shown, muted: payload.muted };
  }
  return shown;
}

const shownAsDeleted = new WeakMap<Message, Message>();

function asDeleted(message: Message): Message {
  const deleted = shownAsDeleted.get(message) ?? {
    ...message,
    text: null,
    imageUrl: null,
    about: null,
    removed: 'deleted',
  };
  shownAsDeleted.set(message, deleted);
  return deleted;
}

export function withQueuedDeletions(
  messages: Message[],
  deletions: OutboxItem<Deletion>[],
): Message[] {
  const ids = new Set(
    deletions.filter(item => !item.refusal).map(item => item.payload.messageId),
  );
  if (ids.size === 0) return messages;
  return messages.map(message =>
    ids.has(message.id) ? asDeleted(message) : message,
  );
}
