import type { ChangeTopic, Role } from '@doorstep/contract';
import type { Context } from '../../platform/context';
import type { Db, Tx } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import type { CommunityRow } from './access';

export type MembershipRow = Tables['memberships'];

export function findCommunity(
  db: Db,
  communityId: string,
): Promise<CommunityRow | undefined> {
  return db
    .selectFrom('communities')
    .selectAll()
    .where('id', '=', communityId)
    .executeTakeFirst();
}

/** Active or not. */
export function findMembership(
  db: Db,
  userId: string,
  communityId: string,
): Promise<MembershipRow | undefined> {
  return db
    .selectFrom('memberships')
    .selectAll()
    .where('userId', '=', userId)
    .where('communityId', '=', communityId)
    .executeTakeFirst();
}

export async function activeMemberIds(
  db: Db,
  communityId: string,
  role?: Role,
): Promise<string[]> {
  let query = db
    .selectFrom('memberships')
    .select('userId')
    .where('communityId', '=', communityId)
    .where('status', '=', 'active');
  if (role) query = query.where('role', '=', role);
  return (await query.execute()).map(row => row.userId);
}

export function referentIds(db: Db, communityId: string): Promise<string[]> {
  return activeMemberIds(db, communityId, 'referent');
}

export async function activeCommunityIds(
  db: Db,
  userId: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom('memberships')
    .select('communityId')
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .orderBy('communityId')
    .execute();
  return rows.map(row => row.communityId);
}

/** After the commit, tells whoever is then a member to fetch a topic again. */
export function announceChange(
  ctx: Context,
  tx: Tx,
  communityId: string,
  topic: ChangeTopic,
  id?: string,
): void {
  tx.afterCommit(async () =>
    ctx.bus.publish(await activeMemberIds(ctx.db, communityId), {
      type: 'changed',
      topic,
      communityId,
      id,
    }),
  );
}
