import {
  limits,
  normaliseInviteCode,
  type Residence,
  type RouteBody,
  type RouteResponse,
} from '@doorstep/contract';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { Refusal, unlessRefused } from '../../platform/refusal';
import {
  accessAccount,
  type AttemptLimit,
  openAttempts,
  updateProfile,
} from '../accounts';
import type { CommunityRow } from './access';
import {
  addMember,
  changeRole,
  lockCommunity,
  updateMemberDetails,
} from './memberships';
import { findMembership, type MembershipRow } from './queries';
import { toCommunity, toMembership } from './records';

type InviteRow = Tables['inviteCodes'];

interface Invitation {
  invite: InviteRow;
  community: CommunityRow;
  membership: MembershipRow | undefined;
}

const WRONG_CODES: AttemptLimit = {
  name: 'invite',
  most: limits.inviteFailures,
  windowMs: limits.inviteFailureWindowMs,
  lockMs: limits.inviteLockMs,
  refusal: 'locked',
};

/** The membership of someone to whom this code has nothing to give. */
function alreadyIn({
  invite,
  membership,
}: Invitation): MembershipRow | undefined {
  if (membership?.status !== 'active') return undefined;
  const promotes =
    invite.createdBy === null &&
    invite.uses < invite.maxUses &&
    membership.role !== 'referent';
  return promotes ? undefined : membership;
}

async function lockInvitation(
  tx: Tx,
  userId: string,
  code: string,
): Promise<Invitation | undefined> {
  const query = tx.selectFrom('inviteCodes').where('code', '=', code);
  const found = await query.select('communityId').executeTakeFirst();
  if (!found) return undefined;
  const community = await lockCommunity(tx, found.communityId);
  return {
    community,
    invite: await query.selectAll().forUpdate().executeTakeFirstOrThrow(),
    membership: await findMembership(tx, userId, community.id),
  };
}

function faultOf(
  invitation: Invitation,
  now: number,
): 'revoked' | 'expired' | 'exhausted' | null {
  const { revoked, expiresAt, uses, maxUses } = invitation.invite;
  if (revoked) return 'revoked';
  if (expiresAt <= now) return 'expired';
  // Whoever took the last use may be asking again after a lost answer.
  return uses >= maxUses && !alreadyIn(invitation) ? 'exhausted' : null;
}

function refuseFormerMember({ invite, membership }: Invitation): void {
  if (membership?.removedAt == null) return;
  if (membership.removedBy !== membership.userId) {
    throw new Refusal('needs_readmission');
  }
  if (invite.createdAt <= membership.removedAt) {
    throw new Refusal('needs_new_code');
  }
}

/** Runs `work` if the code lets this person in, and counts it if it is bad. */
async function withInvitation<Result>(
  ctx: Context,
  userId: string,
  typed: string,
  work: (tx: Tx, invitation: Invitation) => Promise<Result>,
): Promise<Result> {
  const outcome = await ctx.transaction(async tx => {
    const now = ctx.clock.now();
    await accessAccount(tx, userId);
    const attempts = await openAttempts(tx, WRONG_CODES, userId, now);
    const code = normaliseInviteCode(typed);
    const invitation = await lockInvitation(tx, userId, code);
    const fault = invitation && faultOf(invitation, now);
    if (!invitation || fault) {
      await attempts.count();
      return new Refusal(fault ?? 'unknown');
    }
    refuseFormerMember(invitation);
    return work(tx, invitation);
  });
  return unlessRefused(outcome);
}

export function previewInvite(
  ctx: Context,
  userId: string,
  code: string,
): Promise<RouteResponse<'previewInvite'>> {
  return withInvitation(ctx, userId, code, async (_tx, invitation) => {
    const { id, name, type, city } = invitation.community;
    const membership = alreadyIn(invitation);
    return {
      community: { id, name, type, city },
      membership: membership ? toMembership(membership) : null,
    };
  });
}

async function admit(
  ctx: Context,
  tx: Tx,
  userId: string,
  { invite, membership }: Invitation,
  { displayName, photoUrl, ...details }: RouteBody<'redeemInvite'>,
): Promise<MembershipRow> {
  const { code, communityId } = invite;
  const role = invite.createdBy === null ? 'referent' : 'member';
  await tx
    .updateTable('inviteCodes')
    .set({ uses: invite.uses + 1 })
    .where('code', '=', code)
    .execute();
  await updateProfile(ctx, tx, userId, { displayName, photoUrl });
  if (membership?.status !== 'active') {
    return addMember(ctx, tx, { userId, communityId, role }, details);
  }
  await changeRole(ctx, tx, userId, communityId, role);
  return updateMemberDetails(ctx, tx, userId, communityId, details);
}

export function redeemInvite(
  ctx: Context,
  userId: string,
  input: RouteBody<'redeemInvite'>,
): Promise<Residence> {
  return withInvitation(ctx, userId, input.code, async (tx, invitation) => {
    const membership =
      alreadyIn(invitation) ??
      (await admit(ctx, tx, userId, invitation, input));
    return {
      community: toCommunity(await lockCommunity(tx, membership.communityId)),
      membership: toMembership(membership),
    };
  });
}
