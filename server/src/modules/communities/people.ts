// What an account's changes mean for its memberships.
import type { Context } from '../../platform/context';
import type { Db, Tx } from '../../platform/database/database';
import { endMembership, updateMemberDetails } from './memberships';
import type { MembershipRow } from './queries';
import { toInvite, toMembership } from './records';

function allMemberships(
  db: Db,
  userId: string,
): Promise<(MembershipRow & { name: string })[]> {
  return db
    .selectFrom('memberships')
    .innerJoin('communities', 'communities.id', 'memberships.communityId')
    .selectAll('memberships')
    .select('communities.name')
    .where('userId', '=', userId)
    .orderBy('communityId')
    .execute();
}

export async function profileChanged(
  ctx: Context,
  tx: Tx,
  userId: string,
): Promise<void> {
  for (const { communityId } of await allMemberships(tx, userId)) {
    await updateMemberDetails(ctx, tx, userId, communityId, {});
  }
}

export async function eraseUser(
  ctx: Context,
  tx: Tx,
  userId: string,
): Promise<void> {
  for (const { communityId } of await allMemberships(tx, userId)) {
    await endMembership(ctx, tx, userId, communityId, userId);
    await updateMemberDetails(ctx, tx, userId, communityId, {
      unitLabel: null,
      skills: [],
    });
  }
}

export async function exportUser(
  { db }: Context,
  userId: string,
): Promise<Record<string, unknown>> {
  const memberships = await allMemberships(db, userId);
  // A code still opens the building, so only a present referent gets theirs.
  const managed = memberships.filter(({ role }) => role === 'referent');
  const invites = await db
    .selectFrom('inviteCodes')
    .selectAll()
    .where(
      'communityId',
      'in',
      managed.map(({ communityId }) => communityId),
    )
    .where('createdBy', '=', userId)
    .execute();
  return {
    memberships: memberships.map(row => ({
      communityName: row.name,
      ...toMembership(row),
    })),
    inviteCodes: invites.map(toInvite),
  };
}
