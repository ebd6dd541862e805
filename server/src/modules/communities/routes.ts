import type { RouteHandlers } from '../../platform/http/handlers';
import { accessAsReferent, accessCommunity } from './access';
import { listRemovals, listResidences } from './communities';
import { issueInvite, listInvites, revokeInvite } from './invites';
import { previewInvite, redeemInvite } from './joining';
import {
  listMembers,
  readmitMember,
  removeMember,
  setMemberRole,
} from './members';
import { updateMemberDetails } from './memberships';
import { toCommunity, toMembership } from './records';

export const routes: RouteHandlers = {
  previewInvite: (ctx, { userId, body }) =>
    previewInvite(ctx, userId, body.code),

  redeemInvite: (ctx, { userId, body }) => redeemInvite(ctx, userId, body),

  listCommunities: async (ctx, { userId }) => ({
    items: await listResidences(ctx.db, userId),
    nextCursor: null,
  }),

  listRemovals: async (ctx, { userId }) => ({
    items: await listRemovals(ctx.db, userId),
    nextCursor: null,
  }),

  async getCommunity(ctx, { userId, params }) {
    const access = await accessCommunity(ctx.db, userId, params.communityId);
    return toCommunity(access.community);
  },

  updateMembership: (ctx, { userId, params: { communityId }, body }) =>
    ctx.transaction(async tx => {
      await accessCommunity(tx, userId, communityId);
      return toMembership(
        await updateMemberDetails(ctx, tx, userId, communityId, body),
      );
    }),

  async listInvites(ctx, { userId, params: { communityId }, query }) {
    await accessAsReferent(ctx.db, userId, communityId);
    return listInvites(ctx.db, communityId, query);
  },

  createInvite: (ctx, { userId, params: { communityId }, body }) =>
    ctx.transaction(async tx => {
      await accessAsReferent(tx, userId, communityId);
      return issueInvite(ctx, tx, communityId, userId, body);
    }),

  revokeInvite: (ctx, { userId, params: { communityId, code } }) =>
    ctx.transaction(async tx => {
      await accessAsReferent(tx, userId, communityId);
      return revokeInvite(tx, communityId, code);
    }),

  async listMembers(ctx, { userId, params: { communityId }, query }) {
    await accessAsReferent(ctx.db, userId, communityId);
    return listMembers(ctx.db, communityId, query);
  },

  setMemberRole: (ctx, { userId, params, body }) =>
    setMemberRole(ctx, userId, params, body.role),

  removeMember: (ctx, { userId, params }) => removeMember(ctx, userId, params),

  readmitMember: (ctx, { userId, params }) =>
    readmitMember(ctx, userId, params),
};
