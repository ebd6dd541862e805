import type { ChangeTopic, Role } from '@doorstep/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { compiledOnce } from '../../platform/database/compiled';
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

// As one text: a driver takes far longer over thousands of rows.
const readMemberIds = compiledOnce(
  (db, communityId: string, role: Role | null) =>
    db
      .selectFrom('memberships')
      .select(sql<string | null>`string_agg("userId", ' ')`.as('ids'))
      .where('communityId', '=', communityId)
      .where('status', '=', 'active')
      .$if(role !== null, query => query.where('role', '=', role)),
);

export async function activeMemberIds(
  db: Db,
  communityId: string,
  role?: Role,
): Promise<string[]> {
  const [members] = await readMemberIds(db, communityId, role ?? null);
  return members?.ids?.split(' ') ?? [];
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
