import {
  type AnyColumn,
  CompiledQuery,
  type InsertQueryBuilder,
  type InsertResult,
  PostgresAdapter,
  sql,
} from 'kysely';
import { EachRow } from './compilers';
import type { Db, Tx } from './database';
import { UNAWAITED } from './postgres';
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

/** Sets the other columns of the rows that `keys` name, by one prepared statement. */
export function updateRows<Table extends keyof Tables>(
  tx: Tx,
  table: Table,
  keys: AnyColumn<Tables, Table>[],
  values: AnyColumn<Tables, Table>[],
  rows: Tables[Table][],
): CompiledQuery {
  const columns = [...values, ...keys];
  const onPostgres = isPostgres(tx);
  const given = (column: string) => (onPostgres ? `given."${column}"` : '?');
  const set = values.map(column => `"${column}" = ${given(column)}`);
  const match = keys.map(key => `"${table}"."${key}" = ${given(key)}`);
  const from = onPostgres
    ? `from json_populate_recordset(null::"${table}", $1) as given`
    : '';
  return CompiledQuery.raw(
    `update "${table}" set ${set.join()} ${from} where ${match.join(' and ')}`,
    [onPostgres ? JSON.stringify(rows, columns) : new EachRow(columns, rows)],
  );
}

/** Saves a trip to PostgreSQL. If it fails, so does the next statement or the commit. */
export async function writeAhead(tx: Tx, query: CompiledQuery): Promise<void> {
  await tx.executeQuery({ ...query, sql: UNAWAITED + query.sql });
}
