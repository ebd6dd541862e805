// Tables are found by asking the database, so that no feature can be left out.
import { type Kysely, sql } from 'kysely';
import type { Db } from '../platform/database/database';

export type Row = Record<string, string | number | null>;

export interface Table {
  name: string;
  key: string[];
  references: string[];
}

/** They describe the installation, and are not its data. */
const NOT_DATA = ['migrations', 'jobs', 'eventChannel', 'relayedEvents'];

const PAGE_ROWS = 500;

type Listing = Record<keyof Table, string>;

const SQLITE_TABLES = sql<Listing>`
  select t.name,
    (select json_group_array(name order by pk) from pragma_table_info(t.name)
      where pk > 0) as "key",
    (select json_group_array("table") from pragma_foreign_key_list(t.name))
      as "references"
  from sqlite_schema t
  where t.type = 'table' and t.name not like 'sqlite%'
  order by t.name`;

const POSTGRES_TABLES = sql<Listing>`
  select t.relname as name,
    to_json(array(select a.attname from pg_constraint c
      join pg_attribute a on a.attrelid = t.oid and a.attnum = any(c.conkey)
      where c.conrelid = t.oid and c.contype = 'p'
      order by array_position(c.conkey, a.attnum)))::text as "key",
    to_json(array(select r.relname from pg_constraint c
      join pg_class r on r.oid = c.confrelid
      where c.conrelid = t.oid))::text as "references"
  from pg_class t join pg_namespace n on n.oid = t.relnamespace
  where t.relkind = 'r' and n.nspname = current_schema()
  order by t.relname`;

/** Each comes after those that it refers to. */
export async function listTables(
  db: Db,
  isPostgres: boolean,
): Promise<Table[]> {
  const listing = isPostgres ? POSTGRES_TABLES : SQLITE_TABLES;
  const unplaced = new Map<string, Table>();
  for (const { name, key, references } of (await listing.execute(db)).rows) {
    if (NOT_DATA.includes(name)) continue;
    unplaced.set(name, {
      name,
      key: JSON.parse(key),
      references: JSON.parse(references),
    });
  }
  const ordered: Table[] = [];
  function place(name: string): void {
    const table = unplaced.get(name);
    if (!table) return;
    unplaced.delete(name);
    table.references.forEach(place);
    ordered.push(table);
  }
  [...unplaced.keys()].forEach(place);
  return ordered;
}

export function untyped(db: Db): Kysely<Record<string, Row>> {
  return db as unknown as Kysely<Record<string, Row>>;
}

export async function* readTable(
  db: Db,
  { name, key }: Table,
): AsyncGenerator<Row[]> {
  if (key.length === 0) throw new Error(`${name} has no primary key`);
  const columns = sql.join(key.map(column => sql.ref(column)));
  const first = untyped(db)
    .selectFrom(name)
    .selectAll()
    .orderBy(columns)
    .limit(PAGE_ROWS);
  let rows = await first.execute();
  while (rows.length > 0) {
    yield rows;
    const last = sql.join(key.map(column => rows.at(-1)?.[column]));
    rows = await first.where(sql<boolean>`(${columns}) > (${last})`).execute();
  }
}
