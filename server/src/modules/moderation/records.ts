import type { Report, ReportCase } from '@doorstep/contract';
import { iso } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Db, Tx } from '../../platform/database/database';
import { loadPeople } from '../accounts';
import { accessCodeMask } from '../notifications';
import { type ReportRow, reviewersOf } from './access';

export function toReport(row: ReportRow): Report {
  return {
    id: row.id,
    targetType: row.targetType,
    targetId: row.targetId,
    reporterId: row.reporterId,
    reason: row.reason,
    createdAt: iso(row.createdAt),
    handled: row.handled === 1,
  };
}

/** Loads the people of all these reports at once, and returns what presents each. */
export async function casePresenter(
  db: Db,
  rows: ReportRow[],
): Promise<(row: ReportRow) => ReportCase> {
  const personOf = await loadPeople(
    db,
    rows.flatMap(row => [row.reporterId, row.authorId ?? row.reporterId]),
  );
  return row => ({
    ...toReport(row),
    communityId: row.communityId,
    reporter: personOf(row.reporterId),
    snapshot: {
      author: row.authorId === null ? null : personOf(row.authorId),
      title: row.title,
      text: row.text,
      photoUrl: row.photoUrl,
    },
    outcome: row.outcome,
    handledAt: iso(row.handledAt),
  });
}

/** The editor is no member, so the building's access codes are masked. */
export async function forEditor(
  ctx: Context,
  report: ReportCase,
): Promise<ReportCase> {
  if (!report.communityId) return report;
  const mask = await accessCodeMask(ctx, ctx.db, report.communityId);
  const { title, text } = report.snapshot;
  return {
    ...report,
    reason: mask.hide(report.reason),
    snapshot: {
      ...report.snapshot,
      title: title && mask.hide(title),
      text: mask.hide(text),
    },
  };
}

export async function announceReport(
  ctx: Context,
  tx: Tx,
  report: ReportRow,
): Promise<void> {
  const { communityId } = report;
  if (!communityId) return;
  const reviewers = await reviewersOf(tx, communityId, report.authorId);
  tx.afterCommit(() =>
    ctx.bus.publish(reviewers, {
      type: 'changed',
      topic: 'reports',
      communityId,
    }),
  );
}
