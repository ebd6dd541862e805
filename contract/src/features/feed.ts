import type { InferType } from 'yup';

import * as field from '../schema/fields';
import * as out from '../schema/records';
import { defineRoutes } from '../schema/route';
import { personRecord } from './accounts';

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
export type FeedFilter = (typeof feedFilters)[number];

export const feedItemRecord = out.record({
  id: out.string,
  scope: out.oneOf(feedScopes),
  scopeKey: out.string,
  /** An open help request is listed as `help`, under the request's id. */
  kind: out.oneOf([...feedKinds, 'help']),
  title: out.string,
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
});
export type FeedItem = InferType<typeof feedItemRecord>;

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
});
