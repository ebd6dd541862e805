import type { Module } from '../../platform/module';
import { isNeighbourOf } from './access';
import { eraseUser, exportUser, profileChanged } from './people';
import { routes } from './routes';

export {
  accessAsReferent,
  accessCommunity,
  type CommunityRow,
  findAccess,
  isNeighbourOf,
} from './access';
export {
  createCommunity,
  findNamesakes,
  listAllCommunities,
  updateCommunity,
} from './communities';
export { issueFounderCode, issueInvite } from './invites';
export {
  addMember,
  changeRole,
  lockCommunity,
  type MemberDetails,
  updateMemberDetails,
} from './memberships';
export { appointReferent } from './members';
export { cityKey, neighbourhoodKey } from './places';
export {
  activeMemberIds,
  announceChange,
  findCommunity,
  findMembership,
  referentIds,
} from './queries';
export const communitiesModule: Module = {
  routes,
  records: {
    user: {
      canReadFile: async (db, readerId, userId) =>
        readerId === userId || isNeighbourOf(db, readerId, userId),
    },
  },
  profileChanged,
  eraseUser,
  exportUser,
};
