import type { Role } from '@doorstep/contract';
import { compiledOnce } from '../../platform/database/compiled';
import type { Db } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { mergedRead } from '../../platform/database/together';
import { Refusal } from '../../platform/refusal';

export type CommunityRow = Tables['communities'];

export interface Access {
  community: CommunityRow;
  role: Role;
  isReferent: boolean;
}

function activeMemberships(db: Db) {
  return db
    .selectFrom('memberships')
    .innerJoin('communities', 'communities.id', 'memberships.communityId')
    .selectAll('communities')
    .select(['memberships.userId', 'memberships.role'])
    .where('memberships.status', '=', 'active');
}

const lockMembership = compiledOnce((db, userId: string, communityId: string) =>
  activeMemberships(db)
    .where('memberships.userId', '=', userId)
    .where('memberships.communityId', '=', communityId)
    .forNoKeyUpdate('memberships'),
);

const readMemberships = mergedRead(
  compiledOnce((db, userIds: string[]) =>
    activeMemberships(db).where('memberships.userId', 'in', userIds),
  ),
  row => row.userId,
);

/**
 * Null unless the person is an active member. Given a transaction, it locks
 * their membership: a removal waits for the write in hand, and so do their own
 * other writes, which makes "count, then insert" safe.
 */
export async function findAccess(
  db: Db,
  userId: string,
  communityId: string,
): Promise<Access | null> {
  const [row] = db.isTransaction
    ? await lockMembership(db, userId, communityId)
    : (await readMemberships(db, userId)).filter(
        ({ id }) => id === communityId,
      );
  if (!row) return null;
  const { userId: member, role, ...community } = row;
  return { community, role, isReferent: role === 'referent' };
}

/** To anyone but an active member, a community does not exist. */
export async function accessCommunity(
  db: Db,
  userId: string,
  communityId: string,
): Promise<Access> {
  const access = await findAccess(db, userId, communityId);
  if (!access) throw new Refusal('not_found');
  return access;
}

export async function accessAsReferent(
  db: Db,
  userId: string,
  communityId: string,
): Promise<Access> {
  const access = await accessCommunity(db, userId, communityId);
  if (!access.isReferent) throw new Refusal('referents_only');
  return access;
}

/** Whether the other has ever lived where the reader does now or, `evenFormerly`, once did. */
export async function isNeighbourOf(
  db: Db,
  readerId: string,
  userId: string,
  { evenFormerly = false } = {},
): Promise<boolean> {
  const shared = await db
    .selectFrom('memberships as mine')
    .innerJoin(
      'memberships as theirs',
      'theirs.communityId',
      'mine.communityId',
    )
    .select('mine.communityId')
    .where('mine.userId', '=', readerId)
    .$if(!evenFormerly, query => query.where('mine.status', '=', 'active'))
    .where('theirs.userId', '=', userId)
    .limit(1)
    .executeTakeFirst();
  return shared !== undefined;
}
