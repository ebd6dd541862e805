import type { RouteHandlers } from '../../platform/http/handlers';
import { accessCommunity } from '../communities';
import { addEntry, deleteEntry, replaceEntry } from './entries';
import { listEntries } from './queries';

export const routes: RouteHandlers = {
  async listInfo({ db }, { userId, params, query }) {
    await accessCommunity(db, userId, params.communityId);
    return listEntries(db, params.communityId, query);
  },
  createInfo: (ctx, { userId, params, body }) =>
    addEntry(ctx, userId, params.communityId, body),
  updateInfo: (ctx, { userId, params, body }) =>
    replaceEntry(ctx, userId, params.entryId, body),
  deleteInfo: (ctx, { userId, params }) =>
    deleteEntry(ctx, userId, params.entryId),
};
