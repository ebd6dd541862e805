import type {
  Community,
  InviteCode,
  Member,
  Membership,
} from '@doorstep/contract';
import { iso } from '../../platform/clock';
import type { Tables } from '../../platform/database/tables';
import type { CommunityRow } from './access';
import type { MembershipRow } from './queries';

export function toCommunity(row: CommunityRow): Community {
  return {
    id: row.id,
    name: row.name,
    type: row.type,
    city: row.city,
    neighbourhood: row.neighbourhood,
    country: row.country,
    timeZone: row.timeZone,
    emergencyNumber: row.emergencyNumber,
    memberCount: row.memberCount,
    referentCount: row.referentCount,
    createdAt: iso(row.createdAt),
  };
}

function standing(
  row: MembershipRow,
): Omit<Member, 'displayName' | 'photoUrl'> {
  return {
    userId: row.userId,
    communityId: row.communityId,
    role: row.role,
    unitLabel: row.unitLabel,
    directoryVisible: row.directoryVisible === 1,
    status: row.status,
    joinedAt: iso(row.joinedAt),
    removedAt: iso(row.removedAt),
    left: row.removedBy === row.userId,
  };
}

export function toMembership(row: MembershipRow): Membership {
  return {
    ...standing(row),
    skills: JSON.parse(row.skills) as string[],
    notifyHelp: row.notifyHelp === 1,
    notifyNews: row.notifyNews === 1,
    notifyMessages: row.notifyMessages === 1,
  };
}

export function toMember(
  row: MembershipRow,
  { displayName, photoUrl }: Pick<Member, 'displayName' | 'photoUrl'>,
): Member {
  return { ...standing(row), displayName, photoUrl };
}

export function toInvite(row: Tables['inviteCodes']): InviteCode {
  return {
    code: row.code,
    communityId: row.communityId,
    createdBy: row.createdBy,
    maxUses: row.maxUses,
    uses: row.uses,
    expiresAt: iso(row.expiresAt),
    revoked: row.revoked === 1,
    createdAt: iso(row.createdAt),
  };
}
