import type { Db, Tx } from '../../platform/database/database';
import { Refusal } from '../../platform/refusal';
import { accessAsReferent, findAccess } from '../communities';
import type { EntryRow } from './queries';

export async function canReadEntry(
  db: Db,
  readerId: string,
  id: string,
): Promise<boolean> {
  const entry = await db
    .selectFrom('infoEntries')
    .select('communityId')
    .where('id', '=', id)
    .executeTakeFirst();
  return !!entry && !!(await findAccess(db, readerId, entry.communityId));
}

/** Locks an entry, deleted or not, for one of its community's referents. */
export async function accessEntryToChange(
  tx: Tx,
  userId: string,
  id: string,
): Promise<EntryRow> {
  const entry = await tx
    .selectFrom('infoEntries')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
  if (!entry) throw new Refusal('not_found');
  await accessAsReferent(tx, userId, entry.communityId);
  return entry;
}
