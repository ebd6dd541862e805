import type { InfoEntry, Page } from '@doorstep/contract';
import { iso } from '../../platform/clock';
import type { Db } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { mapPage, type PageQuery, readPage } from '../../platform/paging';

export type EntryRow = Tables['infoEntries'];

export function toEntry(row: EntryRow): InfoEntry {
  const { createdBy, sortKey, deleted, updatedAt, ...fields } = row;
  return { ...fields, updatedAt: iso(updatedAt) };
}

export async function listEntries(
  db: Db,
  communityId: string,
  paging: PageQuery,
): Promise<Page<InfoEntry>> {
  const query = db
    .selectFrom('infoEntries')
    .selectAll()
    .where('communityId', '=', communityId)
    .where('deleted', '=', 0);
  return mapPage(
    await readPage(query, paging, 'asc', { sortKey: 'string' }),
    toEntry,
  );
}

export function findByClientId(
  db: Db,
  userId: string,
  clientId: string,
): Promise<EntryRow | undefined> {
  return db
    .selectFrom('infoEntries')
    .selectAll()
    .where('createdBy', '=', userId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
}

export async function accessCodes(
  db: Db,
  communityId: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom('infoEntries')
    .select('body')
    .where('communityId', '=', communityId)
    .where('deleted', '=', 0)
    .where('section', '=', 'codes')
    .execute();
  return rows.flatMap(row => row.body ?? []);
}

/** Not those that another has edited since: a former referent must not learn a new code. */
export async function lastWrittenBy(
  db: Db,
  userId: string,
): Promise<InfoEntry[]> {
  const rows = await db
    .selectFrom('infoEntries')
    .selectAll()
    .where('updatedBy', '=', userId)
    .where('deleted', '=', 0)
    .orderBy('id')
    .execute();
  return rows.map(toEntry);
}
