// What referents, the editor and the host do with other people's memberships.
import type { Member, Page, Role, RouteQuery } from '@doorstep/contract';
import type { Context } from '../../platform/context';
import type { Db, Tx } from '../../platform/database/database';
import { mapPage, readPage } from '../../platform/paging';
import { Refusal } from '../../platform/refusal';
import { loadPerson } from '../accounts';
import { accessAsReferent } from './access';
import {
  addMember,
  changeRole,
  endMembership,
  lockCommunity,
} from './memberships';
import { findMembership, type MembershipRow } from './queries';
import { toMember } from './records';
import { matchesMemberSearch } from './search';

interface Target {
  communityId: string;
  userId: string;
}

export async function listMembers(
  db: Db,
  communityId: string,
  { q, status = 'active', ...paging }: RouteQuery<'listMembers'>,
): Promise<Page<Member>> {
  let query = db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .selectAll('memberships')
    .select(['displayName', 'photoUrl'])
    .where('communityId', '=', communityId)
    .where('status', '=', status)
    .where('deletedAt', 'is', null);
  if (q) query = query.where(matchesMemberSearch(q));
  const page = await readPage(query, paging, 'asc', {
    sortName: 'string',
    userId: 'string',
  });
  return mapPage(page, row => toMember(row, row));
}

/** Under the community's lock, two referents cannot each remove the other. */
function changeMember(
  ctx: Context,
  { communityId, userId }: Target,
  change: (tx: Tx) => Promise<MembershipRow>,
): Promise<Member> {
  return ctx.transaction(async tx => {
    await lockCommunity(tx, communityId);
    return toMember(await change(tx), await loadPerson(tx, userId));
  });
}

export function setMemberRole(
  ctx: Context,
  actorId: string,
  target: Target,
  role: Role,
): Promise<Member> {
  return changeMember(ctx, target, async tx => {
    await accessAsReferent(tx, actorId, target.communityId);
    return changeRole(ctx, tx, target.userId, target.communityId, role);
  });
}

export function removeMember(
  ctx: Context,
  actorId: string,
  target: Target,
): Promise<Member> {
  const { communityId, userId } = target;
  return changeMember(ctx, target, async tx => {
    if (actorId !== userId) await accessAsReferent(tx, actorId, communityId);
    return endMembership(ctx, tx, userId, communityId, actorId);
  });
}

export function readmitMember(
  ctx: Context,
  actorId: string,
  target: Target,
): Promise<Member> {
  const { communityId, userId } = target;
  return changeMember(ctx, target, async tx => {
    await accessAsReferent(tx, actorId, communityId);
    const membership = await findMembership(tx, userId, communityId);
    if (!membership || (await loadPerson(tx, userId)).deleted) {
      throw new Refusal('not_found');
    }
    if (membership.status === 'active') return membership;
    // Someone who chose to leave comes back only by their own act.
    if (membership.removedBy === userId) throw new Refusal('forbidden');
    return addMember(ctx, tx, { ...target, role: 'member' });
  });
}

/** The host's act: it also admits someone who is not a member. */
export function appointReferent(ctx: Context, target: Target): Promise<Member> {
  const { communityId, userId } = target;
  return changeMember(ctx, target, async tx => {
    const membership = await findMembership(tx, userId, communityId);
    return membership?.status === 'active'
      ? changeRole(ctx, tx, userId, communityId, 'referent')
      : addMember(ctx, tx, { ...target, role: 'referent' });
  });
}
