import type { InferType } from 'yup';

import { limits } from '../limits';
import * as field from '../schema/fields';
import { problem } from '../schema/problems';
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
  /** Strictly increasing within a community, in commit order. */
  createdAt: out.time,
  editedAt: out.timeOrNull,
  resolvedAt: out.timeOrNull,
  /** Grows with each change to the request or its replies: the later copy wins. */
  changedAt: out.time,
};

/** In lists and frames, the title and body have access codes masked. */
export const helpRequestRecord = out.record(requestFields);
export type HelpRequest = InferType<typeof helpRequestRecord>;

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

const helpDetailRecord = out.record({
  ...requestFields,
  muted: out.boolean,
  /** A reply of yours would be refused with `person_unavailable`. */
  authorUnavailable: out.boolean,
});
export type HelpDetail = InferType<typeof helpDetailRecord>;

const helpActivityRecord = out.record({
  /** Counted up to 100. */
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
export type HelpRequestInput = InferType<typeof helpRequestInput>;

export const helpReplyInput = field.input({
  body: field.requiredText(limits.reply),
});

const markInput = field.input({
  upTo: field.time().required(problem('required')),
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
  listSimilarHelp: {
    method: 'GET',
    path: '/communities/:communityId/similar-help',
    auth: 'session',
    summary: 'Up to three requests on the subject of a title, answered first',
    query: field.input({ title: field.requiredText(limits.search) }),
    response: out.page(helpRequestRecord),
  },
  getHelpActivity: {
    method: 'GET',
    path: '/communities/:communityId/help-activity',
    auth: 'session',
    summary: 'Requests you have not seen, and unread replies to yours',
    response: helpActivityRecord,
  },
  markHelpSeen: {
    method: 'POST',
    path: '/communities/:communityId/help-activity/seen',
    auth: 'session',
    summary:
      'Mark requests as seen up to a `createdAt`; the mark never moves back',
    body: markInput,
    response: helpActivityRecord,
  },
  getHelp: {
    method: 'GET',
    path: '/help/:requestId',
    auth: 'session',
    summary: 'One request',
    response: helpDetailRecord,
  },
  editHelp: {
    method: 'PATCH',
    path: '/help/:requestId',
    auth: 'session',
    summary: 'Edit your request. A field left out stays as it is',
    body: helpRequestInput.shape({
      type: field.choice(helpTypes).optional(),
      title: field
        .requiredText(limits.helpTitle)
        .optional()
        .min(1, problem('required')),
    }),
    response: helpDetailRecord,
  },
  deleteHelp: {
    method: 'DELETE',
    path: '/help/:requestId',
    auth: 'session',
    summary: 'Delete a request with its replies (its author, or a referent)',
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
  reopenHelp: {
    method: 'POST',
    path: '/help/:requestId/reopen',
    auth: 'session',
    summary: 'Open your resolved request to replies again',
    response: helpDetailRecord,
  },
  muteHelp: {
    method: 'POST',
    path: '/help/:requestId/mute',
    auth: 'session',
    summary: "Stop or resume your notifications of a request's replies",
    body: field.input({ muted: field.flag().required(problem('required')) }),
    response: helpDetailRecord,
  },
  markHelpRead: {
    method: 'POST',
    path: '/help/:requestId/read',
    auth: 'session',
    summary:
      'Mark a request as seen, and its replies as read up to a `createdAt`',
    body: markInput,
    response: helpActivityRecord,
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
  editReply: {
    method: 'PATCH',
    path: '/replies/:replyId',
    auth: 'session',
    summary: 'Edit your reply',
    body: helpReplyInput,
    response: helpReplyRecord,
  },
  deleteReply: {
    method: 'DELETE',
    path: '/replies/:replyId',
    auth: 'session',
    summary: 'Delete a reply (its author, or a referent)',
  },
});
