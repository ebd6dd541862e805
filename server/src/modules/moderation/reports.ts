import type {
  Report,
  ReportCase,
  ReportOutcome,
  RouteBody,
} from '@doorstep/contract';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/database/database';
import { newId } from '../../platform/ids';
import { describeRecord, hideRecord } from '../../platform/records';
import { Refusal } from '../../platform/refusal';
import { claimClientId } from '../accounts';
import { detachFiles, shareFile } from '../files';
import type { ReportRow } from './access';
import { notifyOfReport } from './notices';
import { findByClientId } from './queries';
import { announceReport, casePresenter, toReport } from './records';

export function fileReport(
  ctx: Context,
  reporterId: string,
  input: RouteBody<'createReport'>,
): Promise<Report> {
  const { clientId, targetType, targetId } = input;

  function resent(stored: ReportRow | undefined): Report {
    if (stored?.targetId !== targetId || stored.targetType !== targetType)
      throw new Refusal('client_id_reused');
    return toReport(stored);
  }

  return ctx.transaction(async tx => {
    // Before the target is read, as the first copy may have had it hidden.
    const stored = await findByClientId(tx, reporterId, clientId);
    if (stored) return resent(stored);
    const target = await describeRecord(ctx, tx, reporterId, {
      type: targetType,
      id: targetId,
    });
    if (!target) throw new Refusal('not_found');
    await claimClientId(tx, reporterId, clientId);

    const { communityId, authorId, title, text, photoUrl } = target;
    const report = await tx
      .insertInto('reports')
      .values({
        ...input,
        id: newId(),
        reporterId,
        communityId,
        authorId,
        title,
        text,
        photoUrl,
        handled: 0,
        createdAt: ctx.clock.now(),
      })
      .onConflict(conflict => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!report) return resent(await findByClientId(tx, reporterId, clientId));
    if (photoUrl)
      await shareFile(tx, { type: 'report', id: report.id }, photoUrl);
    await announceReport(ctx, tx, report);
    await notifyOfReport(ctx, tx, report);
    return toReport(report);
  });
}

/**
 * Hiding is final, and settles every open report of the same target.
 * `reviewerId` is null for the editor.
 */
export async function decideReport(
  ctx: Context,
  tx: Tx,
  report: ReportRow,
  outcome: ReportOutcome,
  reviewerId: string | null,
): Promise<ReportCase> {
  const { id, targetType, targetId } = report;
  const decide = tx.updateTable('reports').set({
    handled: 1,
    outcome,
    handledBy: reviewerId,
    handledAt: ctx.clock.now(),
  });
  if (outcome === 'hidden') {
    await hideRecord(ctx, tx, { type: targetType, id: targetId });
    await decide
      .where('targetId', '=', targetId)
      .where('targetType', '=', targetType)
      .where(eb =>
        eb.or([eb('handled', '=', 0), eb.and({ id, outcome: 'dismissed' })]),
      )
      .execute();
  } else {
    await decide.where('id', '=', id).where('handled', '=', 0).execute();
  }
  await announceReport(ctx, tx, report);
  const decided = await tx
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return (await casePresenter(tx, [decided]))(decided);
}

/** A deleted account's photos go from the snapshots too. Its text stays. */
export async function forgetPhotosOf(
  ctx: Context,
  tx: Tx,
  authorId: string,
): Promise<void> {
  const reports = await tx
    .updateTable('reports')
    .set({ photoUrl: null })
    .where('authorId', '=', authorId)
    .returning('id')
    .execute();
  await detachFiles(
    ctx,
    tx,
    'report',
    reports.map(report => report.id),
  );
}
