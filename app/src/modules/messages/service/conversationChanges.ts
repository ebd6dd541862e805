import type { Conversation, Message } from '@doorstep/contract';

// Each part of a conversation has a version, so news of it may come in any order.

type Count = Pick<Conversation, 'unread' | 'revision'>;

export function withCount(
  conversation: Conversation,
  { unread, revision }: Count,
): Conversation {
  if (revision < conversation.revision) return conversation;
  return { ...conversation, unread, revision };
}

export function withMessage(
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
    // A catch-up lists no empty conversation, so may have left this one read-only.
    readOnly:
      message.changedAt === message.sentAt ? null : conversation.readOnly,
  };
}

/** A whole record, keeping whatever frames have told that is newer. */
export function withNewerParts(
  record: Conversation,
  known: Conversation,
): Conversation {
  const counted =
    known.revision > record.revision ? withCount(record, known) : record;
  if ((known.changedAt ?? '') <= (record.changedAt ?? '')) return counted;
  const { changedAt, lastMessageAt, lastSenderId, lastKind, lastText } = known;
  if ((lastMessageAt ?? '') < (record.lastMessageAt ?? ''))
    return { ...counted, changedAt };
  return {
    ...counted,
    changedAt,
    lastMessageAt,
    lastSenderId,
    lastKind,
    lastText,
  };
}
