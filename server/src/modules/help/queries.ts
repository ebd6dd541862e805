import {
  type HelpReply,
  type HelpRequest,
  type HelpType,
  limits,
  type Page,
  type RouteQuery,
} from '@doorstep/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { compiledOnce } from '../../platform/database/compiled';
import type { Db } from '../../platform/database/database';
import {
  decodeCursor,
  encodeCursor,
  mapPage,
  type PageQuery,
  readPage,
} from '../../platform/paging';
import { loadPeople, toPerson } from '../accounts';
import { accessCodeMask } from '../notifications';
import { requestColumns, toPreview, toReply } from './records';
import { matchingWords } from './search/matching';

/** Newest first. A null argument filters nothing. */
function selectRequests(
  db: Db,
  communityId: string,
  status: 'open' | 'resolved' | null,
  type: HelpType | null,
  authorId: string | null,
  unanswered: 1 | null,
  before: number | null,
  limit: number,
) {
  let requests = db
    .selectFrom('helpRequests')
    .select(requestColumns)
    .where('communityId', '=', communityId)
    .where('status', status === null ? '<>' : '=', status ?? 'deleted');
  if (type !== null) requests = requests.where('type', '=', type);
  if (authorId !== null) requests = requests.where('authorId', '=', authorId);
  // A literal, or the planner could not pick the partial index.
  if (unanswered !== null)
    requests = requests.where('replyCount', '=', sql.lit(0));
  if (before !== null) requests = requests.where('createdAt', '<', before);
  return requests.orderBy('createdAt', 'desc').limit(limit);
}

/** In the same statement: on PostgreSQL, round trips are most of a page's cost. */
function withAuthors(db: Db, requests: ReturnType<typeof selectRequests>) {
  return db
    .selectFrom(requests.as('page'))
    .innerJoin('users', 'users.id', 'page.authorId')
    .selectAll('page')
    .select(['displayName', 'deletedAt', 'users.photoUrl as authorPhotoUrl'])
    .orderBy('page.createdAt', 'desc');
}

const readRequests = compiledOnce(
  (...selection: Parameters<typeof selectRequests>) =>
    withAuthors(selection[0], selectRequests(...selection)),
);

async function present(
  ctx: Context,
  communityId: string,
  rows: Awaited<ReturnType<typeof readRequests>>,
): Promise<HelpRequest[]> {
  const mask = await accessCodeMask(ctx, ctx.db, communityId);
  return rows.map(row => {
    const {
      authorId: id,
      displayName,
      authorPhotoUrl: photoUrl,
      deletedAt,
    } = row;
    return toPreview(
      row,
      toPerson({ id, displayName, photoUrl, deletedAt }),
      mask,
    );
  });
}

export async function listRequests(
  ctx: Context,
  userId: string,
  communityId: string,
  query: RouteQuery<'listHelp'>,
): Promise<Page<HelpRequest>> {
  const {
    q,
    only,
    type,
    cursor,
    status = q ? 'all' : 'open',
    limit = limits.pageSize,
  } = query;
  const selection: Parameters<typeof selectRequests> = [
    ctx.db,
    communityId,
    status === 'all' ? null : status,
    type ?? null,
    only === 'mine' ? userId : null,
    only === 'unanswered' ? 1 : null,
    cursor ? decodeCursor(cursor, ['number'])[0] : null,
    limit + 1,
  ];
  const rows = q
    ? await withAuthors(
        ctx.db,
        selectRequests(...selection).where(
          await matchingWords(ctx.db, communityId, q),
        ),
      ).execute()
    : await readRequests(...selection);
  return {
    items: await present(ctx, communityId, rows.slice(0, limit)),
    nextCursor:
      rows.length > limit ? encodeCursor([rows[limit - 1]?.createdAt]) : null,
  };
}

/** For the feed: newest first by (createdAt, id), from just past a position. */
export async function listOpenRequests(
  ctx: Context,
  communityId: string,
  {
    before,
    limit,
  }: { before: { createdAt: number; id: string } | null; limit: number },
): Promise<HelpRequest[]> {
  // At most one request has the position's own time.
  const rows = await readRequests(
    ctx.db,
    communityId,
    'open',
    null,
    null,
    null,
    before && before.createdAt + 1,
    limit + 1,
  );
  const past = rows.filter(
    row => row.createdAt !== before?.createdAt || row.id < before.id,
  );
  return present(ctx, communityId, past.slice(0, limit));
}

export async function listReplies(
  db: Db,
  requestId: string,
  paging: PageQuery,
): Promise<Page<HelpReply>> {
  const replies = db
    .selectFrom('helpReplies')
    .selectAll()
    .where('requestId', '=', requestId)
    .where('deleted', '=', 0);
  const page = await readPage(replies, paging, 'asc', { createdAt: 'number' });
  const personOf = await loadPeople(
    db,
    page.items.map(reply => reply.authorId),
  );
  return mapPage(page, reply => toReply(reply, personOf(reply.authorId)));
}
