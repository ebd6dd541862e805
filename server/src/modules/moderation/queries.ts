import type { Page, Report, ReportCase, RouteQuery } from '@doorstep/contract';
import type { SelectQueryBuilder } from 'kysely';
import { flag } from '../../platform/database/columns';
import type { Db } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { mapPage, readPage } from '../../platform/paging';
import { accessAsReferent } from '../communities';
import { notAbout, passedUp, type ReportRow } from './access';
import { casePresenter, toReport } from './records';

type ReportsQuery = RouteQuery<'listReports'>;

async function readCases(
  db: Db,
  reports: SelectQueryBuilder<Tables, 'reports', object>,
  { status, ...paging }: ReportsQuery,
): Promise<Page<ReportCase>> {
  const query = reports
    .selectAll()
    .where('handled', '=', flag(status === 'handled'));
  const page = await readPage(query, paging, 'desc', {
    createdAt: 'number',
    id: 'string',
  });
  return mapPage(page, await casePresenter(db, page.items));
}

export async function listForReferent(
  db: Db,
  userId: string,
  communityId: string,
  query: ReportsQuery,
): Promise<Page<ReportCase>> {
  await accessAsReferent(db, userId, communityId);
  return readCases(
    db,
    db
      .selectFrom('reports')
      .where('communityId', '=', communityId)
      .where(notAbout(userId)),
    query,
  );
}

export function listPassedUp(
  db: Db,
  query: ReportsQuery,
): Promise<Page<ReportCase>> {
  return readCases(db, db.selectFrom('reports').where(passedUp), query);
}

export function findByClientId(
  db: Db,
  reporterId: string,
  clientId: string,
): Promise<ReportRow | undefined> {
  return db
    .selectFrom('reports')
    .selectAll()
    .where('reporterId', '=', reporterId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
}

export async function reportsFiledBy(
  db: Db,
  reporterId: string,
): Promise<Report[]> {
  const rows = await db
    .selectFrom('reports')
    .selectAll()
    .where('reporterId', '=', reporterId)
    .orderBy('createdAt')
    .execute();
  return rows.map(toReport);
}
