import type { Module } from '../../platform/module';
import { describeItem, setHidden } from './items';
import { erasePhotosBy, findByClientId, lastWrittenBy } from './news';
import { routes } from './routes';
import { addSamples } from './samples';

export { findItem } from './access';
export { readEventStart } from './event-time';
export { announceItems, setHidden } from './items';
export { type ItemRow, toFeedItem } from './records';

export const feedModule: Module = {
  routes,
  records: {
    feed: {
      describe: describeItem,
      hide: (ctx, tx, id) => setHidden(ctx, tx, id, true),
    },
  },
  findReceipt: async ({ db }, userId, clientId) =>
    (await findByClientId(db, userId, clientId))?.id,
  exportUser: async ({ db }, userId) => ({
    news: await lastWrittenBy(db, userId),
  }),
  eraseUser: erasePhotosBy,
  addSamples,
};
