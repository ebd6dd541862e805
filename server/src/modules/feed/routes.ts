import type { FeedItem, Page } from '@doorstep/contract';
import { sharedRead } from '../../platform/database/together';
import type { RouteHandlers } from '../../platform/http/handlers';
import { accessCommunity } from '../communities';
import { accessItem } from './access';
import { toDetail } from './items';
import { listFeed } from './list';
import { hideNews, postNews, replaceNews } from './news';

/** A community's feed is the same for all of its members. */
const sharePage = sharedRead<Page<FeedItem>>();

export const routes: RouteHandlers = {
  async listFeed(ctx, { userId, params, query }) {
    const { community } = await accessCommunity(
      ctx.db,
      userId,
      params.communityId,
    );
    return sharePage(ctx.db, JSON.stringify([community.id, query]), () =>
      listFeed(ctx, community, query),
    );
  },
  getFeedItem: async ({ db }, { userId, params }) =>
    toDetail(db, await accessItem(db, userId, params.itemId)),
  createNews: (ctx, { userId, params, body }) =>
    postNews(ctx, userId, params.communityId, body),
  updateNews: (ctx, { userId, params, body }) =>
    replaceNews(ctx, userId, params.itemId, body),
  hideNews: (ctx, { userId, params }) => hideNews(ctx, userId, params.itemId),
};
