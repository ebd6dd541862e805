import {
  limits,
  type RouteQuery,
  type RouteResponse,
} from '@doorstep/contract';
import { iso } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/database';
import { decodeCursor, encodeCursor } from '../../platform/paging';
import { invalidField } from '../../platform/refusal';
import { accessCodeMask } from '../notifications';
import { type MessageRow, type ThreadRow, toMessage } from './records';

interface Stretch {
  rows: MessageRow[];
  nextCursor: string | null;
  since: number;
}

const stampOf = (row: MessageRow): number => row.changedAt ?? row.sentAt;

// The thread's stamp was read first, and bounds both queries: whatever commits
// while they run has a later stamp, and comes with the next call.
async function readChanges(
  db: Db,
  { id, stamp }: ThreadRow,
  since: number,
  limit: number,
): Promise<Stretch> {
  if (since >= stamp) return { rows: [], nextCursor: null, since: stamp };
  const by = (column: 'sentAt' | 'changedAt') =>
    db
      .selectFrom('messages')
      .selectAll()
      .where('conversationId', '=', id)
      .where(column, '>', since)
      .where(column, '<=', stamp)
      .orderBy(column)
      .limit(limit + 1);
  const sent = await by('sentAt').where('changedAt', 'is', null).execute();
  const changed = await by('changedAt').execute();
  const all = [...sent, ...changed].sort((a, b) => stampOf(a) - stampOf(b));
  const last = all.length > limit && all[limit - 1];
  const reached = last ? stampOf(last) : stamp;
  return {
    rows: all.slice(0, limit),
    nextCursor: last ? encodeCursor([reached]) : null,
    since: reached,
  };
}

async function readBackwards(
  db: Db,
  { id, stamp }: ThreadRow,
  { cursor, before: sentBefore }: RouteQuery<'listMessages'>,
  limit: number,
): Promise<Stretch> {
  // An older page says nothing of what came since the first, so it repeats its `since`.
  const [before, since] = cursor
    ? decodeCursor(cursor, ['number', 'number'])
    : [
        Math.min(stamp + 1, sentBefore ? Date.parse(sentBefore) : Infinity),
        stamp,
      ];
  if (since < 0 || since > stamp) throw invalidField('cursor', 'cursor');
  const rows = await db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', id)
    .where('sentAt', '<', before)
    .orderBy('sentAt', 'desc')
    .limit(limit + 1)
    .execute();
  const last = rows.length > limit && rows[limit - 1];
  return {
    rows: rows.slice(0, limit).reverse(),
    nextCursor: last ? encodeCursor([last.sentAt, since]) : null,
    since,
  };
}

export async function listMessages(
  ctx: Context,
  thread: ThreadRow,
  query: RouteQuery<'listMessages'>,
): Promise<RouteResponse<'listMessages'>> {
  const { since, cursor, limit = limits.pageSize } = query;
  const stretch = await (since === undefined
    ? readBackwards(ctx.db, thread, query, limit)
    : readChanges(
        ctx.db,
        thread,
        cursor ? decodeCursor(cursor, ['number'])[0] : Date.parse(since),
        limit,
      ));
  const mask = await accessCodeMask(ctx, ctx.db, thread.communityId);
  return {
    items: stretch.rows.map(row => toMessage(row, mask)),
    nextCursor: stretch.nextCursor,
    since: iso(stretch.since),
  };
}
