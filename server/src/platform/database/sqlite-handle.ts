import Sqlite from 'better-sqlite3';
import type { QueryResult } from 'kysely';
import { LRUCache } from 'lru-cache';
import { EachRow } from './compilers';

const BUSY_TIMEOUT_MS = 10_000;

/** Building a row here takes half the time that the library's native code does. */
function toRows<Row>(columns: string[], lists: unknown[][]): Row[] {
  return lists.map(values => {
    const row: Record<string, unknown> = {};
    columns.forEach((column, at) => (row[column] = values[at]));
    return row as Row;
  });
}

interface Prepared {
  statement: Sqlite.Statement;
  /** Known once it has given a row. */
  columns?: string[];
}

/** One open handle on the file, which prepares each statement once. */
export class Handle {
  readonly native: Sqlite.Database;
  readonly #statements = new LRUCache<string, Prepared>({ max: 1000 });

  constructor(file: string) {
    this.native = new Sqlite(file, { timeout: BUSY_TIMEOUT_MS });
    this.native.pragma('journal_mode = WAL');
    this.native.pragma('synchronous = FULL');
    this.native.pragma('foreign_keys = ON');
    // What is erased is overwritten, wherever that costs no further write.
    this.native.pragma('secure_delete = FAST');
    // Else each insert of many rows copies the pages that it changes to a file.
    this.native.pragma('temp_store = MEMORY');
    // Only where `Checkpoints` has not kept up.
    this.native.pragma('wal_autocheckpoint = 16000');
    this.native.pragma('journal_size_limit = 67108864');
  }

  onlyReads(sql: string): boolean {
    return this.#prepare(sql).statement.readonly;
  }

  run<Row>(sql: string, parameters: readonly unknown[] = []): QueryResult<Row> {
    const prepared = this.#prepare(sql);
    const { statement } = prepared;
    if (parameters[0] instanceof EachRow) {
      const { columns, rows } = parameters[0];
      for (const row of rows) statement.run(...columns.map(name => row[name]));
      return { rows: [] };
    }
    if (!statement.reader) {
      const { changes } = statement.run(parameters);
      return { rows: [], numAffectedRows: BigInt(changes) };
    }
    const lists = statement.all(parameters) as unknown[][];
    // A migration may have added a column to `select *` since.
    if (lists[0] && lists[0].length !== prepared.columns?.length) {
      prepared.columns = statement.columns().map(column => column.name);
    }
    return { rows: toRows(prepared.columns ?? [], lists) };
  }

  #prepare(sql: string): Prepared {
    let prepared = this.#statements.get(sql);
    if (!prepared) {
      const statement = this.native.prepare(sql);
      if (statement.reader) statement.raw();
      this.#statements.set(sql, (prepared = { statement }));
    }
    return prepared;
  }
}
