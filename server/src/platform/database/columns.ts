// Columns have two types. `text` sorts in byte order. `integer` has 64 bits,
// and also holds times (milliseconds) and flags.
import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

export type Flag = 0 | 1;

export function flag(value: boolean): Flag {
  return value ? 1 : 0;
}

export type Migration = (db: Kysely<unknown>) => Promise<void>;

type Column = ColumnDefinitionBuilder;

export function primary(column: Column): Column {
  return column.primaryKey().notNull();
}

export function required(column: Column): Column {
  return column.notNull();
}

/** A required reference to another table's `id`. */
export function references(table: string): (column: Column) => Column {
  return column => column.notNull().references(`${table}.id`);
}
