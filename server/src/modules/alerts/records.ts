import type { Alert, Person } from '@doorstep/contract';
import { iso } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Db, Tx } from '../../platform/database/database';
import { loadPerson } from '../accounts';
import { type AlertRow, readersOf } from './access';

export function toAlert(row: AlertRow, author: Person): Alert {
  return {
    id: row.id,
    clientId: row.clientId,
    communityId: row.communityId,
    authorId: row.authorId,
    author,
    category: row.category,
    description: row.description,
    photoUrl: row.photoUrl,
    audience: row.audience,
    status: row.status,
    note: row.note,
    raisedAt: iso(row.raisedAt),
    createdAt: iso(row.createdAt),
    updatedAt: iso(row.updatedAt),
  };
}

export async function presentAlert(db: Db, row: AlertRow): Promise<Alert> {
  return toAlert(row, await loadPerson(db, row.authorId));
}

/** Once the transaction commits, sends the alert to everyone who may see it. */
export async function announceAlert(
  ctx: Context,
  tx: Tx,
  row: AlertRow,
): Promise<Alert> {
  const alert = await presentAlert(tx, row);
  const readers = await readersOf(tx, row);
  tx.afterCommit(() => ctx.bus.publish(readers, { type: 'alert', alert }));
  return alert;
}
