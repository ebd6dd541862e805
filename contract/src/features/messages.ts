import type { InferType } from 'yup';

import { limits } from '../limits';
import { problem } from '../schema/problems';
import * as field from '../schema/fields';
import * as out from '../schema/records';
import { defineRoutes } from '../schema/route';
import { personRecord } from './accounts';

export const citableTypes = ['help', 'reply', 'feed', 'alert'] as const;
export type CitableType = (typeof citableTypes)[number];

const aboutInput = field
  .input({ type: field.choice(citableTypes), id: field.id() })
  .nullable()
  .optional();
export type About = NonNullable<InferType<typeof aboutInput>>;

export const messageRecord = out.record({
  id: out.string,
  conversationId: out.string,
  senderId: out.string,
  clientId: out.string,
  text: out.stringOrNull,
  imageUrl: out.stringOrNull,
  about: out
    .record({
      type: out.oneOf(citableTypes),
      id: out.string,
      excerpt: out.string,
    })
    .nullable(),
  /** A removed message keeps its place, without its text, photo or quote. */
  removed: out.oneOf(['deleted', 'hidden']).nullable(),
  sentAt: out.time,
  changedAt: out.time,
});
export type Message = InferType<typeof messageRecord>;

/** Why a thread is read-only. Each is also the code of a refused send. */
export const readOnlyReasons = [
  'not_a_member',
  'person_left',
  'person_blocked',
  'person_unavailable',
] as const;
export type ReadOnlyReason = (typeof readOnlyReasons)[number];

export const conversationRecord = out.record({
  id: out.string,
  communityId: out.string,
  communityName: out.string,
  memberIds: out.list(out.string),
  other: personRecord,
  /** Null until the first message. */
  lastMessageAt: out.timeOrNull,
  /** The latest `changedAt` among its messages. */
  changedAt: out.timeOrNull,
  lastSenderId: out.stringOrNull,
  lastKind: out.oneOf(['text', 'photo', 'removed']).nullable(),
  /** Shortened, with access codes masked. */
  lastText: out.string,
  /** Your own count alone: the other's would be a read receipt. */
  unread: out.anyObject<Record<string, number>>(),
  /** The `sentAt` up to which you have read. */
  readUpTo: out.timeOrNull,
  muted: out.boolean,
  readOnly: out.oneOf(readOnlyReasons).nullable(),
  /** Rises as the count, mark, mute or last message changes: the higher copy wins. */
  revision: out.integer,
});
export type Conversation = InferType<typeof conversationRecord>;

const unreadCountRecord = out.record({
  conversationId: out.string,
  communityId: out.string,
  count: out.integer,
  revision: out.integer,
});
export type UnreadCount = InferType<typeof unreadCountRecord>;

export const messageInput = field.input({
  clientId: field.clientId(),
  conversationId: field.id(),
  text: field
    .optionalText(limits.message)
    .test('not empty', problem('emptyMessage'), function (text) {
      return Boolean(text ?? this.parent.imageUrl);
    }),
  imageUrl: field.uploadedFile(),
  about: aboutInput,
});
export type MessageInput = InferType<typeof messageInput>;

export const messageRoutes = defineRoutes({
  openConversation: {
    method: 'POST',
    path: '/communities/:communityId/conversations',
    auth: 'session',
    summary: 'Your one conversation with a member, created if it is new',
    body: field.input({ userId: field.id(), about: aboutInput }),
    response: conversationRecord,
  },
  listConversations: {
    method: 'GET',
    path: '/conversations',
    auth: 'session',
    summary: 'Your conversations that hold a message, latest first',
    query: field.input({
      ...field.paging,
      communityId: field.id().optional(),
      userId: field.id().optional(),
    }),
    response: out.page(conversationRecord),
  },
  listUnread: {
    method: 'GET',
    path: '/me/unread',
    auth: 'session',
    summary: 'Every conversation with unread messages, on one page',
    response: out.page(unreadCountRecord),
  },
  getConversation: {
    method: 'GET',
    path: '/conversations/:conversationId',
    auth: 'session',
    summary: 'One of your conversations',
    response: conversationRecord,
  },
  muteConversation: {
    method: 'PATCH',
    path: '/conversations/:conversationId',
    auth: 'session',
    summary: 'Mute or unmute a conversation',
    body: field.input({ muted: field.flag().required(problem('required')) }),
    response: conversationRecord,
  },
  markConversationRead: {
    method: 'POST',
    path: '/conversations/:conversationId/read',
    auth: 'session',
    summary: 'Mark as read up to a `sentAt`. The mark never moves back',
    body: field.input({ upTo: field.time().required(problem('required')) }),
    response: conversationRecord,
  },
  listMessages: {
    method: 'GET',
    path: '/conversations/:conversationId/messages',
    auth: 'session',
    summary:
      'With `since`, what changed after it, by `changedAt`. Without, the newest page, and `cursor` or `before` (a `sentAt`) goes back. Each page is oldest first',
    query: field.input({
      ...field.paging,
      since: field.time(),
      before: field.time(),
    }),
    response: out.record({
      items: out.list(messageRecord),
      nextCursor: out.stringOrNull,
      /** What to pass as `since` next, once this answer is stored. */
      since: out.time,
    }),
  },
  deleteMessage: {
    method: 'DELETE',
    path: '/messages/:messageId',
    auth: 'session',
    summary: 'Delete your own message, for both people',
    response: messageRecord,
  },
});
