import {
  type AnyColumn,
  type InsertQueryBuilder,
  type InsertResult,
  PostgresAdapter,
  sql,
} from 'kysely';
import { EachRow } from './compilers';
import type { Db, Tx } from './database';
import type { Tables } from './tables';

export function isPostgres(db: Db): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}

/** An insert of one or more rows with the same keys, as one short prepared statement. */
export function insertRows<Table extends keyof Tables>(
  tx: Tx,
  table: Table,
  rows: Partial<Tables[Table]>[],
): InsertQueryBuilder<Tables, Table, InsertResult> {
  const columns = Object.keys(rows[0] ?? {});
  const source = isPostgres(tx)
    ? sql`select ${sql.raw(`"${columns.join('", "')}"`)} from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})`
    : sql`values (${new EachRow(columns, rows)})`;
  return tx
    .insertInto(table)
    .columns(columns as AnyColumn<Tables, Table>[])
    .expression(source);
}
