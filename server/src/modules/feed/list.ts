import {
  type FeedFilter,
  type FeedItem,
  type FeedScope,
  feedScopes,
  limits,
  newestFirst,
  type Page,
  requestAsFeedItem,
  type RouteQuery,
} from '@doorstep/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import {
  decodeCursor,
  encodeCursor,
  type PageQuery,
  readPage,
} from '../../platform/paging';
import { loadPeople } from '../accounts';
import type { CommunityRow } from '../communities';
import { listOpenRequests } from '../help';
import { accessCodeMask } from '../notifications';
import { scopeColumns } from './access';
import { shownColumns, toFeedItem } from './records';

const EXCERPT_LENGTH = 280;

/** Far more than an excerpt, so that no access code within one is cut in two. */
const bodyOpening = sql<string>`substr(body, 1, 2000)`.as('body');

const scopesUnder: Record<FeedFilter, readonly FeedScope[]> = {
  all: feedScopes,
  events: feedScopes,
  community: ['community'],
  neighbourhood: ['neighbourhood'],
  city: ['city'],
  help: [],
};

/** Each scope is read along its own index, so a page costs the same however long the history. */
async function readItems(
  ctx: Context,
  community: CommunityRow,
  filter: FeedFilter,
  paging: PageQuery,
): Promise<FeedItem[]> {
  const pages = await Promise.all(
    scopesUnder[filter].map(scope => {
      const query = ctx.db
        .selectFrom('feedItems')
        .select([...shownColumns, bodyOpening])
        .where('scopeKey', '=', community[scopeColumns[scope]])
        .where('hidden', '=', 0)
        .$if(filter === 'events', all => all.where('kind', '=', 'event'));
      return readPage(query, paging, 'desc', {
        createdAt: 'number',
        id: 'string',
      });
    }),
  );
  const rows = pages.flatMap(page => page.items);
  const authorIds = rows.flatMap(row => row.authorId ?? []);
  const personOf = await loadPeople(ctx.db, authorIds);
  return rows.map(row =>
    toFeedItem(row, row.authorId ? personOf(row.authorId) : null),
  );
}

async function readRequests(
  ctx: Context,
  communityId: string,
  cursor: PageQuery['cursor'],
  limit: number,
): Promise<FeedItem[]> {
  const key = cursor ? decodeCursor(cursor, ['number', 'string']) : null;
  const before = key && { createdAt: key[0], id: key[1] };
  const requests = await listOpenRequests(ctx, communityId, { before, limit });
  return requests.map(requestAsFeedItem);
}

export async function listFeed(
  ctx: Context,
  community: CommunityRow,
  { filter = 'all', cursor, limit = limits.pageSize }: RouteQuery<'listFeed'>,
): Promise<Page<FeedItem>> {
  const hasRequests = filter === 'all' || filter === 'help';
  const [mask, items, requests] = await Promise.all([
    accessCodeMask(ctx, ctx.db, community.id),
    readItems(ctx, community, filter, { cursor, limit: limit + 1 }),
    hasRequests ? readRequests(ctx, community.id, cursor, limit + 1) : [],
  ]);
  const merged = [...items, ...requests].sort(newestFirst);
  const last = merged.length > limit ? merged[limit - 1] : undefined;
  return {
    items: merged.slice(0, limit).map(item =>
      item.request
        ? item
        : {
            ...item,
            title: mask.hide(item.title),
            body: mask.preview(item.body, EXCERPT_LENGTH),
            place: item.place && mask.hide(item.place),
          },
    ),
    nextCursor: last
      ? encodeCursor([Date.parse(last.createdAt), last.id])
      : null,
  };
}
