import type { Alert, Person } from '@doorstep/contract';
import { iso } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Db, Tx } from '../../platform/database/database';
import { loadPerson } from '../accounts';
import { accessCodeMask, type CodeMask } from '../notifications';
import { type AlertRow, readersOf } from './access';

export function toWholeAlert(
  row: AlertRow,
  author: Person,
): Omit<Alert, 'excerpt' | 'noteExcerpt'> {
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

export function toAlert(row: AlertRow, author: Person, mask: CodeMask): Alert {
  return {
    ...toWholeAlert(row, author),
    excerpt: mask.preview(row.description),
    noteExcerpt: row.note && mask.preview(row.note),
  };
}

export async function presentAlert(
  ctx: Context,
  db: Db,
  row: AlertRow,
): Promise<Alert> {
  return toAlert(
    row,
    await loadPerson(db, row.authorId),
    await accessCodeMask(ctx, db, row.communityId),
  );
}

/** Once the transaction commits, sends the alert to everyone who may see it. */
export async function announceAlert(
  ctx: Context,
  tx: Tx,
  row: AlertRow,
): Promise<Alert> {
  const alert = await presentAlert(ctx, tx, row);
  const readers = await readersOf(tx, row);
  tx.afterCommit(() => ctx.bus.publish(readers, { type: 'alert', alert }));
  return alert;
}
