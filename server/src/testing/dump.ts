import { listTables, type Row, untyped } from '../backup/tables';
import type { Context } from '../platform/context';

/** Every record, by table, in an order that is the same on both databases. */
export async function dumpDatabase({
  db,
  settings,
}: Context): Promise<Record<string, Row[]>> {
  const dump: Record<string, Row[]> = {};
  for (const { name, key } of await listTables(db, !!settings.databaseUrl)) {
    let query = untyped(db).selectFrom(name).selectAll();
    for (const column of key) query = query.orderBy(column);
    dump[name] = await query.execute();
  }
  return dump;
}
