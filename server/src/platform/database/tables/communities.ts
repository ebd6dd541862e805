import type { CommunityType, Role } from '@doorstep/contract';
import type { Flag } from '../columns';

export interface CommunityTables {
  communities: {
    id: string;
    name: string;
    type: CommunityType;
    city: string;
    neighbourhood: string;
    country: string;
    cityKey: string;
    neighbourhoodKey: string;
    timeZone: string;
    emergencyNumber: string;
    memberCount: number;
    referentCount: number;
    createdAt: number;
  };
  memberships: {
    communityId: string;
    userId: string;
    role: Role;
    status: 'active' | 'removed';
    unitLabel: string | null;
    /** A JSON list. */
    skills: string;
    /** The folded words of the name, cut short: the order of member lists. */
    sortName: string;
    /** The folded words of name, unit and skills, each after a space. */
    searchWords: string;
    directoryVisible: Flag;
    notifyHelp: Flag;
    notifyNews: Flag;
    notifyMessages: Flag;
    joinedAt: number;
    removedAt: number | null;
    /** The member's own id where they left. */
    removedBy: string | null;
  };
  inviteCodes: {
    code: string;
    communityId: string;
    /** Null for a founder code, which makes its redeemer a referent. */
    createdBy: string | null;
    maxUses: number;
    uses: number;
    revoked: Flag;
    expiresAt: number;
    createdAt: number;
  };
}
