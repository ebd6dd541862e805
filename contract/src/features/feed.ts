import type { InferType } from 'yup';

import { limits } from '../limits';
import * as field from '../schema/fields';
import { problem } from '../schema/problems';
import * as out from '../schema/records';
import { defineRoutes } from '../schema/route';
import { personRecord } from './accounts';
import { helpRequestRecord, type HelpRequest } from './help';

export const feedScopes = ['city', 'neighbourhood', 'community'] as const;
export const feedKinds = ['news', 'event', 'association', 'shop'] as const;
export const feedFilters = [
  'all',
  'community',
  'neighbourhood',
  'city',
  'events',
  'help',
] as const;
export type FeedScope = (typeof feedScopes)[number];
export type FeedKind = (typeof feedKinds)[number];
export type FeedFilter = (typeof feedFilters)[number];

export const feedItemRecord = out.record({
  id: out.string,
  clientId: out.stringOrNull,
  scope: out.oneOf(feedScopes),
  scopeKey: out.string,
  /** An open help request is listed as `help`, under the request's id. */
  kind: out.oneOf([...feedKinds, 'help']),
  title: out.string,
  /** In lists, an excerpt with access codes masked. */
  body: out.string,
  imageUrl: out.stringOrNull,
  category: out.stringOrNull,
  eventStart: out.timeOrNull,
  place: out.stringOrNull,
  /** Null for the editor's items. */
  authorId: out.stringOrNull,
  author: personRecord.nullable(),
  createdAt: out.time,
  hidden: out.boolean,
  /** The whole request, where `kind` is `help`. */
  request: helpRequestRecord.nullable(),
});
export type FeedItem = InferType<typeof feedItemRecord>;

export function requestAsFeedItem(request: HelpRequest): FeedItem {
  return {
    id: request.id,
    clientId: request.clientId,
    scope: 'community',
    scopeKey: request.communityId,
    kind: 'help',
    title: request.title,
    body: request.body ?? '',
    imageUrl: request.photoUrl,
    category: null,
    eventStart: null,
    place: null,
    authorId: request.authorId,
    author: request.author,
    createdAt: request.createdAt,
    hidden: false,
    request,
  };
}

type Dated = Pick<FeedItem, 'id' | 'createdAt'>;

/** The order of the feed, requests and alerts. ISO times in UTC sort as text. */
export function newestFirst(a: Dated, b: Dated): number {
  return `${a.createdAt}${a.id}` < `${b.createdAt}${b.id}` ? 1 : -1;
}

const feedDetailRecord = feedItemRecord.shape({
  /** For community news: `eventStart` on its clocks, such as 2027-03-28T18:00. */
  eventLocalStart: out.stringOrNull,
  editedAt: out.timeOrNull,
});
export type FeedDetail = InferType<typeof feedDetailRecord>;

/** A time without a zone is read on the clocks of the place it is for. */
export const eventStartInput = field
  .optionalText(40)
  .matches(/^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)?$/, {
    message: problem('time'),
  });

/** News with an `eventStart` is an event. */
export const newsInput = field.input({
  title: field.requiredText(limits.title),
  body: field.optionalText(limits.body),
  imageUrl: field.uploadedFile(),
  eventStart: eventStartInput,
  place: field.optionalText(limits.placeName),
});
export type NewsInput = InferType<typeof newsInput>;

export const feedRoutes = defineRoutes({
  listFeed: {
    method: 'GET',
    path: '/communities/:communityId/feed',
    auth: 'session',
    summary: 'Community, neighbourhood and city items, newest first',
    query: field.input({
      ...field.paging,
      filter: field.choice(feedFilters).optional(),
    }),
    response: out.page(feedItemRecord),
  },
  createNews: {
    method: 'POST',
    path: '/communities/:communityId/feed',
    auth: 'session',
    summary: 'Post community news (referents)',
    body: newsInput.shape({ clientId: field.clientId() }),
    response: feedDetailRecord,
  },
  getFeedItem: {
    method: 'GET',
    path: '/feed/:itemId',
    auth: 'session',
    summary: 'One item, in full',
    response: feedDetailRecord,
  },
  updateNews: {
    method: 'PUT',
    path: '/feed/:itemId',
    auth: 'session',
    summary: "Replace your community's news (referents)",
    body: newsInput,
    response: feedDetailRecord,
  },
  hideNews: {
    method: 'POST',
    path: '/feed/:itemId/hide',
    auth: 'session',
    summary: "Hide your community's news from everyone (referents)",
  },
});
