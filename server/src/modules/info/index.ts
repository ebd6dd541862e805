import type { Module } from '../../platform/module';
import { canReadEntry } from './access';
import { accessCodes, findByClientId, lastWrittenBy } from './queries';
import { routes } from './routes';
import { addSamples } from './samples';

export const infoModule: Module = {
  routes,
  records: { info: { canReadFile: canReadEntry, keepsFile: true } },
  accessCodes,
  findReceipt: async ({ db }, userId, clientId) =>
    (await findByClientId(db, userId, clientId))?.id,
  exportUser: async ({ db }, userId) => ({
    infoEntries: await lastWrittenBy(db, userId),
  }),
  addSamples,
};
