import { limits, type Role, type RouteBody } from '@doorstep/contract';
import type { Context } from '../../platform/context';
import { type Flag, flag } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import type { MembershipChange } from '../../platform/module';
import { Refusal } from '../../platform/refusal';
import { accessAccount, loadPerson } from '../accounts';
import type { CommunityRow } from './access';
import {
  activeCommunityIds,
  announceChange,
  findMembership,
  type MembershipRow,
} from './queries';
import { searchColumns } from './search';

export type MemberDetails = RouteBody<'updateMembership'>;

/** Changes of who belongs, and in which role, take this lock first. */
export async function lockCommunity(
  tx: Tx,
  communityId: string,
): Promise<CommunityRow> {
  const community = await tx
    .selectFrom('communities')
    .selectAll()
    .where('id', '=', communityId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!community) throw new Refusal('not_found');
  return community;
}

async function recount(
  tx: Tx,
  before: MembershipRow | undefined,
  after: MembershipRow,
): Promise<void> {
  const member = (row?: MembershipRow): Flag => flag(row?.status === 'active');
  const referent = (row?: MembershipRow): Flag =>
    flag(row?.status === 'active' && row.role === 'referent');
  await tx
    .updateTable('communities')
    .set(eb => ({
      memberCount: eb('memberCount', '+', member(after) - member(before)),
      referentCount: eb(
        'referentCount',
        '+',
        referent(after) - referent(before),
      ),
    }))
    .where('id', '=', after.communityId)
    .execute();
}

/** Every write to a membership ends here. */
async function save(
  ctx: Context,
  tx: Tx,
  kind: MembershipChange['kind'],
  before: MembershipRow | undefined,
  after: MembershipRow,
  isPrivate = false,
): Promise<MembershipRow> {
  const { communityId, userId } = after;
  const { displayName } = await loadPerson(tx, userId);
  const row = { ...after, ...searchColumns(displayName, after) };
  const { communityId: _community, userId: _user, ...changeable } = row;
  await tx
    .insertInto('memberships')
    .values(row)
    .onConflict(conflict =>
      conflict.columns(['userId', 'communityId']).doUpdateSet(changeable),
    )
    .execute();
  if (kind !== 'details') await recount(tx, before, row);

  tx.afterCommit(() => {
    ctx.bus.emit('membershipChanged', { communityId, userId });
    ctx.bus.publish([userId], {
      type: 'changed',
      topic: 'communities',
      communityId,
    });
    return ctx.bus.flush();
  });
  // Whether there is a referent decides what everyone's screens offer.
  if (before?.role === 'referent' || row.role === 'referent') {
    if (kind !== 'details') announceChange(ctx, tx, communityId, 'communities');
  }
  if (!isPrivate) announceChange(ctx, tx, communityId, 'directory');
  for (const module of ctx.modules) {
    await module.membershipChanged?.(ctx, tx, { communityId, userId, kind });
  }
  return row;
}

function withDetails(row: MembershipRow, given: MemberDetails): MembershipRow {
  const toggle = (
    name: 'directoryVisible' | 'notifyHelp' | 'notifyNews' | 'notifyMessages',
  ): Flag => flag(given[name] ?? row[name] === 1);
  return {
    ...row,
    unitLabel: given.unitLabel === undefined ? row.unitLabel : given.unitLabel,
    skills: given.skills
      ? JSON.stringify([...new Set(given.skills)])
      : row.skills,
    directoryVisible: toggle('directoryVisible'),
    notifyHelp: toggle('notifyHelp'),
    notifyNews: toggle('notifyNews'),
    notifyMessages: toggle('notifyMessages'),
  };
}

/** The strongest lock, the only one that waits for messages being stored. */
async function lockMembership(
  tx: Tx,
  userId: string,
  communityId: string,
): Promise<MembershipRow> {
  const row = await tx
    .selectFrom('memberships')
    .selectAll()
    .where('userId', '=', userId)
    .where('communityId', '=', communityId)
    .forUpdate()
    .executeTakeFirst();
  if (!row) throw new Refusal('not_found');
  return row;
}

/** Admits someone who is not an active member. The caller has checked why. */
export async function addMember(
  ctx: Context,
  tx: Tx,
  {
    userId,
    communityId,
    role,
  }: Pick<MembershipRow, 'userId' | 'communityId' | 'role'>,
  details: MemberDetails = {},
): Promise<MembershipRow> {
  await accessAccount(tx, userId);
  const community = await lockCommunity(tx, communityId);
  if (community.memberCount >= limits.communityMembers) {
    throw new Refusal('community_full', {
      values: { max: limits.communityMembers },
    });
  }
  if ((await activeCommunityIds(tx, userId)).length >= limits.userCommunities) {
    throw new Refusal('too_many_communities', {
      values: { max: limits.userCommunities },
    });
  }
  const before = await findMembership(tx, userId, communityId);
  const row: MembershipRow = {
    unitLabel: null,
    skills: '[]',
    sortName: '',
    searchWords: '',
    directoryVisible: 1,
    notifyHelp: 1,
    notifyNews: 1,
    notifyMessages: 1,
    ...before,
    userId,
    communityId,
    role,
    status: 'active',
    joinedAt: ctx.clock.now(),
    removedAt: null,
    removedBy: null,
  };
  return save(ctx, tx, 'joined', before, withDetails(row, details));
}

/** Changes the unit, skills, visibility or toggles, active member or not. */
export async function updateMemberDetails(
  ctx: Context,
  tx: Tx,
  userId: string,
  communityId: string,
  details: MemberDetails,
): Promise<MembershipRow> {
  const before = await lockMembership(tx, userId, communityId);
  const names = Object.keys(details);
  // Notification toggles give the neighbours nothing to fetch again.
  const isPrivate =
    names.length > 0 && names.every(name => name.startsWith('notify'));
  const after = withDetails(before, details);
  return save(ctx, tx, 'details', before, after, isPrivate);
}

/** Refuses with a 404 unless the person is an active member. */
export async function changeRole(
  ctx: Context,
  tx: Tx,
  userId: string,
  communityId: string,
  role: Role,
): Promise<MembershipRow> {
  await lockCommunity(tx, communityId);
  const before = await lockMembership(tx, userId, communityId);
  if (before.status !== 'active') throw new Refusal('not_found');
  if (before.role === role) return before;
  return save(ctx, tx, 'role', before, { ...before, role });
}

/** Someone who `removedBy` themself has left. Safe to repeat. */
export async function endMembership(
  ctx: Context,
  tx: Tx,
  userId: string,
  communityId: string,
  removedBy: string,
): Promise<MembershipRow> {
  await lockCommunity(tx, communityId);
  const before = await lockMembership(tx, userId, communityId);
  if (before.status !== 'active') return before;
  return save(ctx, tx, removedBy === userId ? 'left' : 'removed', before, {
    ...before,
    role: 'member',
    status: 'removed',
    removedAt: ctx.clock.now(),
    removedBy,
  });
}
