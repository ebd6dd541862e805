import {
  type AnyColumn,
  type InsertQueryBuilder,
  type InsertResult,
  PostgresAdapter,
  sql,
} from 'kysely';
import type { Db } from './database';
import type { Tables } from './tables';

export function isPostgres(db: Db): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}

/**
 * An insert of one or more rows that all have the same keys. They are bound as
 * one JSON value, so any number of them shares one short prepared statement.
 */
export function insertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: Partial<Tables[Table]>[],
): InsertQueryBuilder<Tables, Table, InsertResult> {
  const columns = Object.keys(rows[0] ?? {});
  const json = JSON.stringify(rows);
  const list = (each: (column: string) => string) =>
    sql.raw(columns.map(each).join());
  const source = isPostgres(db)
    ? sql`select ${list(column => `"${column}"`)} from json_populate_recordset(null::${sql.table(table)}, ${json})`
    : // Without a `where`, SQLite would read an `on conflict` as a join.
      sql`select ${list(column => `value->>'${column}'`)} from jsonb_each(${json}) where true`;
  return db
    .insertInto(table)
    .columns(columns as AnyColumn<Tables, Table>[])
    .expression(source);
}
