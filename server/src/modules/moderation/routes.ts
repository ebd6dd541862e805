import type { RouteHandlers } from '../../platform/http/handlers';
import { Refusal } from '../../platform/refusal';
import { downloadFile, findFile } from '../files';
import { accessAsEditor, accessAsReviewer } from './access';
import { listForReferent, listPassedUp } from './queries';
import { forEditor } from './records';
import { decideReport, fileReport } from './reports';

export const routes: RouteHandlers = {
  createReport: (ctx, { userId, body }) => fileReport(ctx, userId, body),
  listReports: (ctx, { userId, params, query }) =>
    listForReferent(ctx.db, userId, params.communityId, query),
  handleReport: (ctx, { userId, params, body }) =>
    ctx.transaction(async tx =>
      decideReport(
        ctx,
        tx,
        await accessAsReviewer(tx, userId, params.reportId),
        body.outcome,
        userId,
      ),
    ),

  async listEditorReports(ctx, { query }) {
    const { items, nextCursor } = await listPassedUp(ctx.db, query);
    return {
      items: await Promise.all(items.map(report => forEditor(ctx, report))),
      nextCursor,
    };
  },
  async getEditorReportPhoto(ctx, { params }) {
    const { photoUrl } = await accessAsEditor(ctx.db, params.reportId);
    const file = photoUrl && (await findFile(ctx.db, photoUrl));
    if (!file) throw new Refusal('not_found');
    return downloadFile(ctx, file, undefined);
  },
  async handleEditorReport(ctx, { params, body }) {
    const decided = await ctx.transaction(async tx =>
      decideReport(
        ctx,
        tx,
        await accessAsEditor(tx, params.reportId),
        body.outcome,
        null,
      ),
    );
    return forEditor(ctx, decided);
  },
};
