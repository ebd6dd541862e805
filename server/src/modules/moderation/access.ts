import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Db } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { Refusal } from '../../platform/refusal';
import { findAccess, referentIds } from '../communities';

export type ReportRow = Tables['reports'];
type Filter = (eb: ExpressionBuilder<Tables, 'reports'>) => Expression<SqlBool>;

export function notAbout(userId: string): Filter {
  return eb => eb('authorId', '!=', userId);
}

/**
 * The editor's are those with no referent to review them, and those the editor
 * handled. It is decided when asked, so a report is never left with nobody
 * when a referent goes.
 */
export const passedUp: Filter = eb =>
  eb.or([
    eb.and([eb('handled', '=', 1), eb('handledBy', 'is', null)]),
    eb.and([
      eb('handled', '=', 0),
      eb.not(
        eb.exists(
          eb
            .selectFrom('memberships')
            .select('userId')
            .whereRef('memberships.communityId', '=', 'reports.communityId')
            .where('role', '=', 'referent')
            .whereRef('userId', '!=', 'reports.authorId'),
        ),
      ),
    ]),
  ]);

export async function findAsReferent(
  db: Db,
  userId: string,
  reportId: string,
): Promise<ReportRow | null> {
  const report = await db
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', reportId)
    .where(notAbout(userId))
    .executeTakeFirst();
  if (!report?.communityId) return null;
  const access = await findAccess(db, userId, report.communityId);
  return access?.isReferent ? report : null;
}

export async function accessAsReviewer(
  db: Db,
  userId: string,
  reportId: string,
): Promise<ReportRow> {
  const report = await findAsReferent(db, userId, reportId);
  if (!report) throw new Refusal('not_found');
  return report;
}

export async function accessAsEditor(
  db: Db,
  reportId: string,
): Promise<ReportRow> {
  const report = await db
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', reportId)
    .where(passedUp)
    .executeTakeFirst();
  if (!report) throw new Refusal('not_found');
  return report;
}

export async function reviewersOf(
  db: Db,
  communityId: string,
  authorId: string | null,
): Promise<string[]> {
  const referents = await referentIds(db, communityId);
  return referents.filter(id => id !== authorId);
}
