import type { FeedItem, Person } from '@doorstep/contract';
import { iso } from '../../platform/clock';
import type { Tables } from '../../platform/database/tables';

export type ItemRow = Tables['feedItems'];

/** What an answer is made from, besides the body. */
export const shownColumns = [
  'id',
  'clientId',
  'scope',
  'scopeKey',
  'kind',
  'title',
  'imageUrl',
  'category',
  'eventStart',
  'place',
  'authorId',
  'createdAt',
  'hidden',
] as const;

export function toFeedItem(
  row: Pick<ItemRow, (typeof shownColumns)[number] | 'body'>,
  author: Person | null,
): FeedItem {
  return {
    id: row.id,
    clientId: row.clientId,
    scope: row.scope,
    scopeKey: row.scopeKey,
    kind: row.kind,
    title: row.title,
    body: row.body,
    imageUrl: row.imageUrl,
    category: row.category,
    eventStart: iso(row.eventStart),
    place: row.place,
    authorId: row.authorId,
    author,
    createdAt: iso(row.createdAt),
    hidden: row.hidden === 1,
    request: null,
  };
}
