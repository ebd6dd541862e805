import type { InfoEntry, Page } from '@doorstep/contract';
import { sharedRead } from '../../platform/database/together';
import type { RouteHandlers } from '../../platform/http/handlers';
import { accessCommunity } from '../communities';
import { addEntry, deleteEntry, replaceEntry } from './entries';
import { listEntries } from './queries';

/** A community's entries are the same for all of its members. */
const sharePage = sharedRead<Page<InfoEntry>>();

export const routes: RouteHandlers = {
  async listInfo({ db }, { userId, params, query }) {
    await accessCommunity(db, userId, params.communityId);
    return sharePage(db, JSON.stringify([params.communityId, query]), () =>
      listEntries(db, params.communityId, query),
    );
  },
  createInfo: (ctx, { userId, params, body }) =>
    addEntry(ctx, userId, params.communityId, body),
  updateInfo: (ctx, { userId, params, body }) =>
    replaceEntry(ctx, userId, params.entryId, body),
  deleteInfo: (ctx, { userId, params }) =>
    deleteEntry(ctx, userId, params.entryId),
};
