import type { InferType } from 'yup';

import { limits } from '../limits';
import * as field from '../schema/fields';
import * as out from '../schema/records';
import { defineRoutes } from '../schema/route';
import { personRecord } from './accounts';

export const helpTypes = ['recommendation', 'service'] as const;
export type HelpType = (typeof helpTypes)[number];

const requestFields = {
  id: out.string,
  clientId: out.string,
  communityId: out.string,
  authorId: out.string,
  author: personRecord,
  type: out.oneOf(helpTypes),
  title: out.string,
  body: out.stringOrNull,
  photoUrl: out.stringOrNull,
  status: out.oneOf(['open', 'resolved', 'deleted']),
  replyCount: out.integer,
  helpfulReplyId: out.stringOrNull,
  createdAt: out.time,
  editedAt: out.timeOrNull,
  resolvedAt: out.timeOrNull,
};

/** In lists and frames, the title and body have access codes masked. */
export const helpRequestRecord = out.record(requestFields);
export type HelpRequest = InferType<typeof helpRequestRecord>;

const helpDetailRecord = out.record({
  ...requestFields,
  muted: out.boolean,
});
export type HelpDetail = InferType<typeof helpDetailRecord>;

const helpReplyRecord = out.record({
  id: out.string,
  clientId: out.string,
  requestId: out.string,
  authorId: out.string,
  author: personRecord,
  body: out.string,
  createdAt: out.time,
  editedAt: out.timeOrNull,
});
export type HelpReply = InferType<typeof helpReplyRecord>;

const helpActivityRecord = out.record({
  unseenRequests: out.integer,
  unreadReplies: out.list(
    out.record({ requestId: out.string, count: out.integer }),
  ),
});
export type HelpActivity = InferType<typeof helpActivityRecord>;

export const helpRequestInput = field.input({
  type: field.choice(helpTypes),
  title: field.requiredText(limits.helpTitle),
  body: field.optionalText(limits.helpBody),
  photoUrl: field.uploadedFile(),
});

export const helpReplyInput = field.input({
  body: field.requiredText(limits.reply),
});

export const helpRoutes = defineRoutes({
  listHelp: {
    method: 'GET',
    path: '/communities/:communityId/help',
    auth: 'session',
    summary: 'Requests, newest first: open ones, or with `q` resolved ones too',
    query: field.input({
      ...field.paging,
      status: field.choice(['open', 'resolved', 'all']).optional(),
      only: field.choice(['unanswered', 'mine']).optional(),
      type: field.choice(helpTypes).optional(),
      q: field.optionalText(limits.search),
    }),
    response: out.page(helpRequestRecord),
  },
  createHelp: {
    method: 'POST',
    path: '/communities/:communityId/help',
    auth: 'session',
    summary: 'Ask the community for help',
    body: helpRequestInput.shape({ clientId: field.clientId() }),
    response: helpDetailRecord,
  },
  getHelpActivity: {
    method: 'GET',
    path: '/communities/:communityId/help-activity',
    auth: 'session',
    summary: 'Requests you have not seen, and unread replies to yours',
    response: helpActivityRecord,
  },
  getHelp: {
    method: 'GET',
    path: '/help/:requestId',
    auth: 'session',
    summary: 'One request',
    response: helpDetailRecord,
  },
  resolveHelp: {
    method: 'POST',
    path: '/help/:requestId/resolve',
    auth: 'session',
    summary: 'Resolve your request, naming the reply that helped if you like',
    body: field.input({ replyId: field.id().nullable().optional() }),
    response: helpDetailRecord,
  },
  listReplies: {
    method: 'GET',
    path: '/help/:requestId/replies',
    auth: 'session',
    summary: 'Replies, oldest first',
    query: field.input(field.paging),
    response: out.page(helpReplyRecord),
  },
  createReply: {
    method: 'POST',
    path: '/help/:requestId/replies',
    auth: 'session',
    summary: 'Reply to an open request',
    body: helpReplyInput.shape({ clientId: field.clientId() }),
    response: helpReplyRecord,
  },
});
