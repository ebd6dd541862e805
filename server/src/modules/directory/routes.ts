import type { RouteHandlers } from '../../platform/http/handlers';
import { Refusal } from '../../platform/refusal';
import { accessCommunity } from '../communities';
import { block, hasBlocked, listBlocked, unblock } from './blocks';
import { readEntries } from './queries';
import { searchDirectory } from './search';

export const routes: RouteHandlers = {
  async listDirectory(ctx, { userId, params, query, language }) {
    const access = await accessCommunity(ctx.db, userId, params.communityId);
    return searchDirectory(ctx, access.community, language, query);
  },

  async getDirectoryEntry({ db }, { userId, params }) {
    await accessCommunity(db, userId, params.communityId);
    const [entry] = await readEntries(db, params.communityId, [params.userId]);
    if (!entry) throw new Refusal('not_found');
    return {
      ...entry,
      unavailable: await hasBlocked(db, params.userId, userId),
    };
  },

  async listBlocks(ctx, { userId }) {
    return { items: await listBlocked(ctx.db, userId), nextCursor: null };
  },

  block: (ctx, { userId, params }) =>
    ctx.transaction(tx => block(ctx, tx, userId, params.userId)),

  unblock: (ctx, { userId, params }) =>
    ctx.transaction(tx => unblock(ctx, tx, userId, params.userId)),
};
