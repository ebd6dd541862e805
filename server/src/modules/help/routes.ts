import type { HelpDetail, HelpRequest, Page } from '@doorstep/contract';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/database/database';
import { sharedRead } from '../../platform/database/together';
import type { RouteHandlers } from '../../platform/http/handlers';
import { accessCommunity } from '../communities';
import { accessRequest } from './access';
import { announceMark } from './changes';
import { markRead, markSeen, readActivity, setMuted } from './marks';
import { listReplies, listRequests } from './queries';
import {
  presentDetail,
  presentPreviews,
  presentReply,
  type RequestRow,
} from './records';
import { createReply, deleteReply, editReply } from './replies';
import {
  createRequest,
  deleteRequest,
  editRequest,
  reopenRequest,
  resolveRequest,
} from './requests';
import { findSimilar } from './search/similar';

/** A push sends many members to the same page at once. */
const sharePage = sharedRead<Page<HelpRequest>>();

async function answerWith(
  ctx: Context,
  userId: string,
  write: (tx: Tx) => Promise<RequestRow>,
): Promise<HelpDetail> {
  return presentDetail(ctx.db, userId, await ctx.transaction(write));
}

export const routes: RouteHandlers = {
  async listHelp(ctx, { userId, params: { communityId }, query }) {
    await accessCommunity(ctx.db, userId, communityId);
    const asker = query.only === 'mine' ? userId : null;
    return sharePage(ctx.db, JSON.stringify([communityId, asker, query]), () =>
      listRequests(ctx, userId, communityId, query),
    );
  },
  async listSimilarHelp(ctx, { userId, params: { communityId }, query }) {
    await accessCommunity(ctx.db, userId, communityId);
    const rows = await findSimilar(ctx.db, communityId, query.title);
    return {
      items: await presentPreviews(ctx, communityId, rows),
      nextCursor: null,
    };
  },
  async getHelp({ db }, { userId, params }) {
    const { request } = await accessRequest(db, userId, params.requestId);
    return presentDetail(db, userId, request);
  },

  createHelp: (ctx, { userId, params, body }) =>
    answerWith(ctx, userId, tx =>
      createRequest(ctx, tx, userId, params.communityId, body),
    ),
  editHelp: (ctx, { userId, params, body }) =>
    answerWith(ctx, userId, tx =>
      editRequest(ctx, tx, userId, params.requestId, body),
    ),
  resolveHelp: (ctx, { userId, params, body }) =>
    answerWith(ctx, userId, tx =>
      resolveRequest(ctx, tx, userId, params.requestId, body.replyId),
    ),
  reopenHelp: (ctx, { userId, params }) =>
    answerWith(ctx, userId, tx =>
      reopenRequest(ctx, tx, userId, params.requestId),
    ),
  deleteHelp: (ctx, { userId, params }) =>
    answerWith(ctx, userId, tx =>
      deleteRequest(ctx, tx, userId, params.requestId),
    ),
  muteHelp: (ctx, { userId, params, body }) =>
    answerWith(ctx, userId, async tx => {
      const { request } = await accessRequest(tx, userId, params.requestId);
      await setMuted(tx, userId, request.id, body.muted);
      return request;
    }),

  async listReplies({ db }, { userId, params, query }) {
    const { request } = await accessRequest(db, userId, params.requestId);
    return listReplies(db, request.id, query);
  },
  async createReply(ctx, { userId, params, body }) {
    return presentReply(
      ctx.db,
      await ctx.transaction(tx =>
        createReply(ctx, tx, userId, params.requestId, body),
      ),
    );
  },
  async editReply(ctx, { userId, params, body }) {
    return presentReply(
      ctx.db,
      await ctx.transaction(tx =>
        editReply(ctx, tx, userId, params.replyId, body.body),
      ),
    );
  },
  async deleteReply(ctx, { userId, params }) {
    await ctx.transaction(tx => deleteReply(ctx, tx, userId, params.replyId));
  },

  async getHelpActivity({ db }, { userId, params: { communityId } }) {
    await accessCommunity(db, userId, communityId);
    return readActivity(db, userId, communityId);
  },
  async markHelpSeen(ctx, { userId, params: { communityId }, body }) {
    await ctx.transaction(async tx => {
      await accessCommunity(tx, userId, communityId);
      await markSeen(tx, userId, communityId, Date.parse(body.upTo));
      announceMark(ctx, tx, userId, communityId);
    });
    return readActivity(ctx.db, userId, communityId);
  },
  async markHelpRead(ctx, { userId, params, body }) {
    const { communityId } = await ctx.transaction(async tx => {
      const { request } = await accessRequest(tx, userId, params.requestId);
      await markRead(tx, userId, request.id, Date.parse(body.upTo));
      announceMark(ctx, tx, userId, request.communityId);
      return request;
    });
    return readActivity(ctx.db, userId, communityId);
  },
};
