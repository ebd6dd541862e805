import type { Module } from '../../platform/module';
import { findAsReferent } from './access';
import { findByClientId, reportsFiledBy } from './queries';
import { forgetPhotosOf } from './reports';
import { routes } from './routes';
import { addSamples } from './samples';

export const moderationModule: Module = {
  routes,
  records: {
    report: {
      canReadFile: async (db, readerId, id) =>
        (await findAsReferent(db, readerId, id)) !== null,
    },
  },
  findReceipt: async ({ db }, userId, clientId) =>
    (await findByClientId(db, userId, clientId))?.id,
  exportUser: async ({ db }, userId) => ({
    reports: await reportsFiledBy(db, userId),
  }),
  eraseUser: forgetPhotosOf,
  addSamples,
};
