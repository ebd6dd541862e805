import type { ExpressionBuilder, Expression, SqlBool } from 'kysely';
import type { Db } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { Refusal } from '../../platform/refusal';
import { activeMemberIds, findAccess, referentIds } from '../communities';

export type AlertRow = Tables['alerts'];

interface AlertAccess {
  alert: AlertRow;
  isReferent: boolean;
}

// Members see alerts to all, and their own; referents see every one. The rule
// is here three times: for one alert, for a list, and for an event.

export function maySee(
  { audience, authorId }: Pick<AlertRow, 'audience' | 'authorId'>,
  userId: string,
  isReferent: boolean,
): boolean {
  return isReferent || audience === 'all' || authorId === userId;
}

/** Given a transaction, it locks the alert. */
export async function findAlertAccess(
  db: Db,
  userId: string,
  alertId: string,
): Promise<AlertAccess | null> {
  const alert = await db
    .selectFrom('alerts')
    .selectAll()
    .where('id', '=', alertId)
    .$if(db.isTransaction, query => query.forNoKeyUpdate())
    .executeTakeFirst();
  const access = alert && (await findAccess(db, userId, alert.communityId));
  if (!access) return null;
  const { isReferent } = access;
  return maySee(alert, userId, isReferent) ? { alert, isReferent } : null;
}

export async function accessAlert(
  db: Db,
  userId: string,
  alertId: string,
): Promise<AlertAccess> {
  const access = await findAlertAccess(db, userId, alertId);
  if (!access) throw new Refusal('not_found');
  return access;
}

export function seenByMember(
  userId: string,
): (eb: ExpressionBuilder<Tables, 'alerts'>) => Expression<SqlBool> {
  return eb => eb.or([eb('audience', '=', 'all'), eb('authorId', '=', userId)]);
}

export async function readersOf(db: Db, alert: AlertRow): Promise<string[]> {
  const { communityId, authorId } = alert;
  if (alert.audience === 'all') return activeMemberIds(db, communityId);
  const author = await db
    .selectFrom('memberships')
    .select('userId')
    .where('communityId', '=', communityId)
    .where('userId', '=', authorId)
    .where('status', '=', 'active')
    .execute();
  return [
    ...new Set([
      ...(await referentIds(db, communityId)),
      ...author.map(row => row.userId),
    ]),
  ];
}
