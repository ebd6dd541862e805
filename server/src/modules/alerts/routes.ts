import type { RouteHandlers } from '../../platform/http/handlers';
import { accessAlert } from './access';
import { attachAlertPhoto, updateAlert } from './changes';
import { countActiveAlerts, listAlerts } from './queries';
import { raiseAlert } from './raise';
import { presentAlert } from './records';

export const routes: RouteHandlers = {
  listAlerts: (ctx, { userId, params, query }) =>
    listAlerts(ctx, userId, params.communityId, query),
  countActiveAlerts: async (ctx, { userId }) => ({
    items: await countActiveAlerts(ctx.db, userId),
    nextCursor: null,
  }),
  raiseAlert: (ctx, { userId, params, body }) =>
    raiseAlert(ctx, userId, params.communityId, body),
  async getAlert(ctx, { userId, params }) {
    const { alert } = await accessAlert(ctx.db, userId, params.alertId);
    return presentAlert(ctx, ctx.db, alert);
  },
  updateAlert: (ctx, { userId, params, body }) =>
    updateAlert(ctx, userId, params.alertId, body),
  attachAlertPhoto: (ctx, { userId, params, body }) =>
    attachAlertPhoto(ctx, userId, params.alertId, body.photoUrl),
};
