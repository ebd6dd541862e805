import type { HelpDetail, HelpReply } from '@doorstep/contract';
import { aPerson } from './records';

const askedAt = '2027-01-04T09:00:00.000Z';

export const aRequest = (overrides: Partial<HelpDetail> = {}): HelpDetail => ({
  id: 'request',
  clientId: 'request-client',
  communityId: 'lilas',
  authorId: 'neighbour',
  author: aPerson(),
  type: 'service',
  title: 'A ladder',
  body: null,
  photoUrl: null,
  status: 'open',
  replyCount: 0,
  helpfulReplyId: null,
  muted: false,
  authorUnavailable: false,
  createdAt: askedAt,
  editedAt: null,
  resolvedAt: null,
  changedAt: askedAt,
  ...overrides,
});

export const aReply = (overrides: Partial<HelpReply> = {}): HelpReply => ({
  id: 'reply',
  clientId: 'reply-client',
  requestId: 'request',
  authorId: 'neighbour',
  author: aPerson(),
  body: 'I have one',
  createdAt: askedAt,
  editedAt: null,
  ...overrides,
});
