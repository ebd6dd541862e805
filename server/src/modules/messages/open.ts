import type { About, RouteBody } from '@doorstep/contract';
import { DAY, secondsUntil } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Db, Tx } from '../../platform/database/database';
import { newId } from '../../platform/ids';
import { describeRecord, type RecordSummary } from '../../platform/records';
import { invalidField, Refusal } from '../../platform/refusal';
import { accessCommunity, findMembership } from '../communities';
import { refuseIfBlocked } from '../directory';
import { isShown } from './access';
import type { ThreadRow } from './records';

export type Pairing = Pick<ThreadRow, 'userId' | 'otherId' | 'communityId'>;

function findThread(db: Db, pairing: Pairing): Promise<ThreadRow | undefined> {
  return db
    .selectFrom('threads')
    .selectAll()
    .where('userId', '=', pairing.userId)
    .where('otherId', '=', pairing.otherId)
    .where('communityId', '=', pairing.communityId)
    .executeTakeFirst();
}

/** A post by one of the two, in their community, that both can read. */
export async function findCited(
  ctx: Pick<Context, 'modules'>,
  db: Db,
  { userId, otherId, communityId }: Pairing,
  about: About | null | undefined,
): Promise<RecordSummary | null> {
  const post = about && (await describeRecord(ctx, db, userId, about));
  if (!post || post.communityId !== communityId) return null;
  if (post.authorId === otherId) return post;
  // The sender's own may be an alert that only referents were meant to see.
  return post.authorId === userId
    ? describeRecord(ctx, db, otherId, about)
    : null;
}

async function refusePastDailyLimit(
  ctx: Context,
  tx: Tx,
  { userId, communityId }: Pairing,
  max: number,
): Promise<void> {
  const now = ctx.clock.now();
  const { opened, earliest } = await tx
    .selectFrom('threads')
    .select(({ fn }) => [
      fn.countAll<number>().as('opened'),
      fn.min('openedAt').as('earliest'),
    ])
    .where('userId', '=', userId)
    .where('communityId', '=', communityId)
    .where('openedAt', '>', now - DAY)
    .executeTakeFirstOrThrow();
  if (opened < max) return;
  throw new Refusal('daily_threads', {
    values: { max },
    retryAfter: secondsUntil((earliest ?? now) + DAY, now),
  });
}

/** Two people opening it at once insert in the same order, so one pair wins. */
async function insertThreads(
  ctx: Context,
  tx: Tx,
  { userId, otherId, communityId }: Pairing,
): Promise<string> {
  const blank = {
    id: newId(),
    communityId,
    openedAt: null,
    stamp: 0,
    lastMessageAt: 0,
    period: 0,
    unread: 0,
    readUpTo: null,
    muted: 0,
    mailAt: null,
    revision: 0,
  } as const;
  const rows = [
    { ...blank, userId, otherId },
    { ...blank, userId: otherId, otherId: userId },
  ];
  await tx
    .insertInto('threads')
    .values(userId < otherId ? rows : rows.reverse())
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const { id } = await tx
    .updateTable('threads')
    .set({ openedAt: ctx.clock.now() })
    .where('userId', '=', userId)
    .where('otherId', '=', otherId)
    .where('communityId', '=', communityId)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Returns the id of the pair's one conversation. */
export async function openConversation(
  ctx: Context,
  userId: string,
  communityId: string,
  { userId: otherId, about }: RouteBody<'openConversation'>,
): Promise<string> {
  const pairing = { userId, otherId, communityId };
  const known = await findThread(ctx.db, pairing);
  if (known && isShown(known)) return known.id;

  return ctx.transaction(async tx => {
    const { isReferent } = await accessCommunity(tx, userId, communityId);
    if (otherId === userId) throw invalidField('userId', 'invalid');
    const other = await findMembership(tx, otherId, communityId);
    const isKnown =
      other &&
      (other.directoryVisible === 1 ||
        isReferent ||
        (await findCited(ctx, tx, pairing, about))?.authorId === otherId);
    // A hidden member answers exactly as someone who does not live here.
    if (!isKnown) throw new Refusal('not_found');
    if (other.status !== 'active') throw new Refusal('person_left');
    await refuseIfBlocked(tx, userId, otherId);
    const { threadsPerDay, referentThreadsPerDay } = ctx.settings;
    const max = isReferent
      ? Math.max(referentThreadsPerDay, threadsPerDay)
      : threadsPerDay;
    await refusePastDailyLimit(ctx, tx, pairing, max);
    return insertThreads(ctx, tx, pairing);
  });
}
