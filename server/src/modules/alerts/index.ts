import type { Module } from '../../platform/module';
import { findAlertAccess } from './access';
import { alertsRaisedBy, findByClientId } from './queries';
import { routes } from './routes';
import { addSamples } from './samples';

export const alertsModule: Module = {
  routes,
  records: {
    alert: {
      async describe(db, readerId, id) {
        const access = await findAlertAccess(db, readerId, id);
        if (!access) return null;
        const { authorId, communityId, description, photoUrl } = access.alert;
        return {
          authorId,
          communityId,
          title: null,
          text: description,
          photoUrl,
        };
      },
    },
  },
  findReceipt: async ({ db }, userId, clientId) =>
    (await findByClientId(db, userId, clientId))?.id,
  exportUser: async ({ db }, userId) => ({
    alerts: await alertsRaisedBy(db, userId),
  }),
  async eraseUser(_ctx, tx, userId) {
    await tx
      .updateTable('alerts')
      .set({ photoUrl: null })
      .where('authorId', '=', userId)
      .execute();
  },
  addSamples,
};
