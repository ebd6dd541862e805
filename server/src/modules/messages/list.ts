// A person's conversations, latest first.
import {
  type Conversation,
  limits,
  type Page,
  type RouteQuery,
} from '@doorstep/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { compiledOnce } from '../../platform/database/compiled';
import { mergedRead } from '../../platform/database/together';
import { decodeCursor, encodeCursor } from '../../platform/paging';
import { conversationsIn, toConversation } from './conversations';
import { periodOf } from './records';

const readLatest = compiledOnce(
  (
    db,
    userId: string,
    communityId: string | null,
    otherId: string | null,
    lastPeriod: number,
    beforeTime: number,
    beforeId: string,
    limit: number,
  ) => {
    // With one person, a sum keeps the planner off the index of all by time.
    const period = otherId
      ? sql<number>`"threads"."period" + 0`
      : sql.ref<number>('threads.period');
    let query = conversationsIn(db)
      .where('threads.userId', '=', userId)
      .where(period, '>', 0)
      .where(period, '<=', lastPeriod)
      .where(
        sql<boolean>`("threads"."lastMessageAt", "threads"."id") < (${beforeTime}, ${beforeId})`,
      );
    if (communityId)
      query = query.where('threads.communityId', '=', communityId);
    if (otherId) query = query.where('threads.otherId', '=', otherId);
    return query
      .orderBy(period, 'desc')
      .orderBy('threads.lastMessageAt', 'desc')
      .orderBy('threads.id', 'desc')
      .limit(limit);
  },
);

/** The longest first page, which every app asks for at a reconnect, and the rest of its last period. */
const readFirstPage = mergedRead(
  compiledOnce((db, userIds: string[]) => {
    const readers = db
      .selectFrom('users')
      .select(({ selectFrom }) => [
        'users.id as readerId',
        selectFrom('threads')
          .select('period')
          .whereRef('userId', '=', 'users.id')
          .where('period', '>', 0)
          .orderBy('period', 'desc')
          .limit(1)
          .offset(limits.pageSizeMax)
          .as('oldest'),
      ])
      .where('users.id', 'in', userIds)
      // Makes both planners work out `oldest` once for each, before any join.
      .limit(Number.MAX_SAFE_INTEGER);
    const all = db.selectFrom('threads');
    const theirs = all.innerJoin(readers.as('readers'), join =>
      join
        .onRef('readerId', '=', 'threads.userId')
        .on('threads.period', '>=', sql<number>`coalesce("oldest", 1)`),
    );
    return conversationsIn(db, theirs as unknown as typeof all)
      .orderBy('threads.lastMessageAt', 'desc')
      .orderBy('threads.id', 'desc');
  }),
  row => row.userId,
);

export async function listConversations(
  ctx: Context,
  userId: string,
  query: RouteQuery<'listConversations'>,
): Promise<Page<Conversation>> {
  const {
    communityId = null,
    userId: otherId = null,
    cursor,
    limit = limits.pageSize,
  } = query;
  const [time, id] = cursor
    ? decodeCursor(cursor, ['number', 'string'])
    : [Number.MAX_SAFE_INTEGER, ''];
  const rows =
    limit === limits.pageSizeMax && !(cursor || communityId || otherId)
      ? await readFirstPage(ctx.db, userId)
      : await readLatest(
          ctx.db,
          userId,
          communityId,
          otherId,
          periodOf(time),
          time,
          id,
          limit + 1,
        );
  const last = rows.length > limit && rows[limit - 1];
  const items: Conversation[] = [];
  for (const row of rows.slice(0, limit))
    items.push(await toConversation(ctx, row));
  return {
    items,
    nextCursor: last ? encodeCursor([last.lastMessageAt, last.id]) : null,
  };
}
