import type { Alert, Page, RouteQuery } from '@doorstep/contract';
import { expressionBuilder } from 'kysely';
import type { Context } from '../../platform/context';
import { flag } from '../../platform/database/columns';
import type { Db } from '../../platform/database/database';
import { sharedRead } from '../../platform/database/together';
import { mapPage, readPage } from '../../platform/paging';
import { loadPeople, loadPerson } from '../accounts';
import { accessCommunity } from '../communities';
import { accessCodeMask } from '../notifications';
import { type AlertRow, maySee, seenByMember } from './access';
import { toAlert, toWholeAlert } from './records';

/** With no `memberId`, every alert. */
async function readAlerts(
  ctx: Context,
  communityId: string,
  memberId: string | null,
  { status, ...paging }: RouteQuery<'listAlerts'>,
): Promise<Page<Alert>> {
  const { db } = ctx;
  let alerts = db
    .selectFrom('alerts')
    .selectAll()
    .where('communityId', '=', communityId)
    .$if(status !== undefined, query =>
      query.where('resolved', '=', flag(status === 'resolved')),
    );
  if (memberId !== null) alerts = alerts.where(seenByMember(memberId));
  const page = await readPage(alerts, paging, 'desc', {
    createdAt: 'number',
    id: 'string',
  });
  const personOf = await loadPeople(
    db,
    page.items.map(row => row.authorId),
  );
  const mask = await accessCodeMask(ctx, db, communityId);
  return mapPage(page, row => toAlert(row, personOf(row.authorId), mask));
}

const sharePage = sharedRead<Page<Alert>>();

export async function listAlerts(
  ctx: Context,
  userId: string,
  communityId: string,
  query: RouteQuery<'listAlerts'>,
): Promise<Page<Alert>> {
  const { isReferent } = await accessCommunity(ctx.db, userId, communityId);
  // Every app asks for these at each reconnect, and they nearly always fit on one page.
  if (query.status === 'unresolved') {
    const key = JSON.stringify([communityId, query]);
    const { items, nextCursor } = await sharePage(ctx.db, key, () =>
      readAlerts(ctx, communityId, null, query),
    );
    if (nextCursor === null) {
      const seen = items.filter(alert => maySee(alert, userId, isReferent));
      return { items: seen, nextCursor };
    }
  }
  return readAlerts(ctx, communityId, isReferent ? null : userId, query);
}

export function countActiveAlerts(
  db: Db,
  userId: string,
): Promise<{ communityId: string; count: number }[]> {
  return db
    .selectFrom('memberships')
    .innerJoin('alerts', 'alerts.communityId', 'memberships.communityId')
    .select('alerts.communityId')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where('memberships.status', '=', 'active')
    .where('resolved', '=', 0)
    .where('alerts.status', '=', 'active')
    .where(eb =>
      eb.or([
        eb('role', '=', 'referent'),
        seenByMember(userId)(expressionBuilder()),
      ]),
    )
    .groupBy('alerts.communityId')
    .execute();
}

export function findByClientId(
  db: Db,
  authorId: string,
  clientId: string,
): Promise<AlertRow | undefined> {
  return db
    .selectFrom('alerts')
    .selectAll()
    .where('authorId', '=', authorId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
}

export async function countRaisedAfter(
  db: Db,
  authorId: string,
  communityId: string,
  after: number,
): Promise<number> {
  const { count } = await db
    .selectFrom('alerts')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('authorId', '=', authorId)
    .where('communityId', '=', communityId)
    .where('createdAt', '>', after)
    .executeTakeFirstOrThrow();
  return count;
}

/** Without the note, which is a referent's and may be newer than their membership. */
export async function alertsRaisedBy(
  db: Db,
  authorId: string,
): Promise<Omit<Alert, 'note' | 'excerpt' | 'noteExcerpt'>[]> {
  const author = await loadPerson(db, authorId);
  const rows = await db
    .selectFrom('alerts')
    .selectAll()
    .where('authorId', '=', authorId)
    .orderBy('createdAt')
    .execute();
  return rows.map(row => {
    const { note, ...own } = toWholeAlert(row, author);
    return own;
  });
}
