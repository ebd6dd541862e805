import type { HelpActivity } from '@doorstep/contract';
import { sql } from 'kysely';
import { MINUTE } from '../../platform/clock';
import { flag } from '../../platform/database/columns';
import { compiledOnce } from '../../platform/database/compiled';
import type { Db, Tx } from '../../platform/database/database';
import { mergedRead } from '../../platform/database/together';

const MOST_COUNTED = 100;

/** How long news waits to be read in the app before it is mailed. */
export const MAIL_DELAY_MS = 10 * MINUTE;

/** Open requests by others, newer than the member's last look at the list, that they have not opened. */
const countUnseen = mergedRead(
  compiledOnce((db, userIds: string[]) =>
    db
      .selectFrom('memberships as m')
      .leftJoin('helpVisits', join =>
        join
          .onRef('helpVisits.userId', '=', 'm.userId')
          .onRef('helpVisits.communityId', '=', 'm.communityId'),
      )
      .select(({ selectFrom, fn }) => {
        const unseen = selectFrom('helpRequests')
          .select('createdAt')
          .whereRef('helpRequests.communityId', '=', 'm.communityId')
          .where('helpRequests.status', '=', 'open')
          .where('createdAt', '>', fn.coalesce('seenUpTo', sql.lit(0)))
          .whereRef('authorId', '<>', 'm.userId')
          .where(eb =>
            eb.not(
              eb.exists(
                eb
                  .selectFrom('helpMarks')
                  .select('muted')
                  .whereRef('helpMarks.userId', '=', 'm.userId')
                  .whereRef('requestId', '=', 'helpRequests.id'),
              ),
            ),
          )
          .orderBy('createdAt', 'desc')
          .limit(MOST_COUNTED);
        const count = selectFrom(unseen.as('unseen')).select(
          fn.countAll<number>().as('count'),
        );
        return ['m.userId', 'm.communityId', count.as('count')];
      })
      .where('m.userId', 'in', userIds),
  ),
  row => row.userId,
);

const countUnreadReplies = mergedRead(
  compiledOnce((db, userIds: string[]) =>
    db
      .selectFrom('helpReplies')
      .innerJoin('helpRequests', 'helpRequests.id', 'requestId')
      .select(['unreadBy', 'communityId', 'requestId'])
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .where('unreadBy', 'in', userIds)
      .groupBy(['unreadBy', 'communityId', 'requestId'])
      .orderBy('requestId', 'desc'),
  ),
  row => row.unreadBy ?? '',
);

export async function readActivity(
  db: Db,
  userId: string,
  communityId: string,
): Promise<HelpActivity> {
  const [unseen, unread] = await Promise.all([
    countUnseen(db, userId),
    countUnreadReplies(db, userId),
  ]);
  const isHere = (row: { communityId: string }): boolean =>
    row.communityId === communityId;
  return {
    unseenRequests: unseen.find(isHere)?.count ?? 0,
    unreadReplies: unread
      .filter(isHere)
      .map(({ requestId, count }) => ({ requestId, count })),
  };
}

export async function markSeen(
  tx: Tx,
  userId: string,
  communityId: string,
  upTo: number,
): Promise<void> {
  // The mark stops at a request that exists, so a wrong clock hides none to come.
  const newest = await tx
    .selectFrom('helpRequests')
    .select('createdAt')
    .where('communityId', '=', communityId)
    .where('createdAt', '<=', upTo)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!newest) return;
  const seenUpTo = newest.createdAt;
  await tx
    .insertInto('helpVisits')
    .values({ userId, communityId, seenUpTo, mailedUpTo: 0, mailedAt: 0 })
    .onConflict(conflict =>
      conflict
        .columns(['userId', 'communityId'])
        .doUpdateSet({ seenUpTo })
        .where('helpVisits.seenUpTo', '<', seenUpTo),
    )
    .execute();
}

export async function markRead(
  tx: Tx,
  userId: string,
  requestId: string,
  upTo: number,
): Promise<void> {
  await tx
    .insertInto('helpMarks')
    .values({ userId, requestId, muted: 0 })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await tx
    .updateTable('helpReplies')
    .set({ unreadBy: null, mailAt: null })
    .where('requestId', '=', requestId)
    .where('unreadBy', '=', userId)
    .where('createdAt', '<=', upTo)
    .execute();
}

export async function setMuted(
  tx: Tx,
  userId: string,
  requestId: string,
  isMuted: boolean,
): Promise<void> {
  const muted = flag(isMuted);
  await tx
    .insertInto('helpMarks')
    .values({ userId, requestId, muted })
    .onConflict(conflict =>
      conflict.columns(['userId', 'requestId']).doUpdateSet({ muted }),
    )
    .execute();
}

export async function withoutMuters(
  db: Db,
  requestId: string,
  userIds: string[],
): Promise<string[]> {
  const muters = await db
    .selectFrom('helpMarks')
    .select('userId')
    .where('userId', 'in', userIds)
    .where('requestId', '=', requestId)
    .where('muted', '=', 1)
    .execute();
  return userIds.filter(id => !muters.some(({ userId }) => userId === id));
}
