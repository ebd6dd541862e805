import type {
  HelpReply,
  HelpRequest,
  Page,
  RouteQuery,
} from '@doorstep/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/database';
import { mapPage, type PageQuery, readPage } from '../../platform/paging';
import { loadPeople } from '../accounts';
import { presentPreviews, requestColumns, toReply } from './records';
import { matchingWords } from './search/matching';

export async function listRequests(
  ctx: Context,
  userId: string,
  communityId: string,
  query: RouteQuery<'listHelp'>,
): Promise<Page<HelpRequest>> {
  const { q, only, type, status = q ? 'all' : 'open' } = query;
  let requests = ctx.db
    .selectFrom('helpRequests')
    .select(requestColumns)
    .where('communityId', '=', communityId)
    .where(
      'status',
      status === 'all' ? '<>' : '=',
      status === 'all' ? 'deleted' : status,
    );
  if (type) requests = requests.where('type', '=', type);
  if (only === 'mine') requests = requests.where('authorId', '=', userId);
  // A literal, or the planner could not pick the partial index.
  if (only === 'unanswered')
    requests = requests.where('replyCount', '=', sql.lit(0));
  if (q) requests = requests.where(await matchingWords(ctx.db, communityId, q));
  const { items, nextCursor } = await readPage(requests, query, 'desc', {
    createdAt: 'number',
  });
  return { items: await presentPreviews(ctx, communityId, items), nextCursor };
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
  let requests = ctx.db
    .selectFrom('helpRequests')
    .select(requestColumns)
    .where('communityId', '=', communityId)
    .where('status', '=', 'open');
  if (before) {
    requests = requests
      .where('createdAt', '<=', before.createdAt)
      .where(eb =>
        eb('createdAt', '<', before.createdAt).or('id', '<', before.id),
      );
  }
  return presentPreviews(
    ctx,
    communityId,
    await requests.orderBy('createdAt', 'desc').limit(limit).execute(),
  );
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
