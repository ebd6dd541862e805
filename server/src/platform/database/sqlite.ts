import Sqlite from 'better-sqlite3';
import {
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { Semaphore } from '../semaphore';
import { EachRow, SqliteCompiler } from './compilers';

const BUSY_TIMEOUT_MS = 10_000;

/** One open handle on the file, which prepares each statement once. */
class Handle {
  readonly native: Sqlite.Database;
  readonly #statements = new LRUCache<string, Sqlite.Statement>({ max: 1000 });

  constructor(file: string) {
    this.native = new Sqlite(file, { timeout: BUSY_TIMEOUT_MS });
    this.native.pragma('journal_mode = WAL');
    this.native.pragma('synchronous = FULL');
    this.native.pragma('foreign_keys = ON');
    // What is erased is overwritten, wherever that costs no further write.
    this.native.pragma('secure_delete = FAST');
    // Else each insert of many rows copies the pages that it changes to a file.
    this.native.pragma('temp_store = MEMORY');
    // A page that many commits change is then copied back less often.
    this.native.pragma('wal_autocheckpoint = 4000');
    this.native.pragma('journal_size_limit = 67108864');
  }

  prepare(sql: string): Sqlite.Statement {
    let statement = this.#statements.get(sql);
    if (!statement) {
      statement = this.native.prepare(sql);
      this.#statements.set(sql, statement);
    }
    return statement;
  }

  run<Row>(sql: string, parameters: readonly unknown[] = []): QueryResult<Row> {
    const statement = this.prepare(sql);
    if (parameters[0] instanceof EachRow) {
      for (const row of parameters[0].rows) statement.run(row);
      return { rows: [] };
    }
    if (statement.reader) return { rows: statement.all(parameters) as Row[] };
    const { changes } = statement.run(parameters);
    return { rows: [], numAffectedRows: BigInt(changes) };
  }
}

/** What Kysely holds for one statement or one transaction. */
class Lease implements DatabaseConnection {
  #transaction: Handle | null = null;

  constructor(private readonly driver: SqliteDriver) {}

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    const { sql, parameters } = query;
    const { writer, reader, lock } = this.driver;
    if (this.#transaction) return this.#transaction.run(sql, parameters);
    if (!lock.full) return writer.run(sql, parameters);
    // Reads neither wait for an open transaction nor see its writes.
    if (reader.prepare(sql).readonly) return reader.run(sql, parameters);
    return lock.run(() => writer.run<Row>(sql, parameters));
  }

  streamQuery(): never {
    throw new Error('Read large tables in pages.');
  }

  async begin({ accessMode }: TransactionSettings): Promise<void> {
    if (accessMode === 'read only') {
      this.#transaction = new Handle(this.driver.file);
      this.#transaction.run('begin');
      return;
    }
    await this.driver.lock.acquire();
    this.#transaction = this.driver.writer;
    // A plain `begin` fails at its first write if another process wrote since.
    this.#transaction.run('begin immediate');
  }

  commit(): void {
    this.#transaction?.run('commit');
  }

  rollback(): void {
    // A full disk has already rolled back by itself.
    if (this.#transaction?.native.inTransaction) {
      this.#transaction.run('rollback');
    }
  }

  release(): void {
    if (this.#transaction === this.driver.writer) this.driver.lock.release();
    else this.#transaction?.native.close();
    this.#transaction = null;
  }
}

class SqliteDriver implements Driver {
  readonly writer: Handle;
  readonly reader: Handle;
  // Kysely's own mutex wakes every waiter at each release.
  readonly lock = new Semaphore(1);

  constructor(readonly file: string) {
    this.writer = new Handle(file);
    this.reader = new Handle(file);
  }

  async init(): Promise<void> {}

  async acquireConnection(): Promise<Lease> {
    return new Lease(this);
  }

  beginTransaction(lease: Lease, settings: TransactionSettings): Promise<void> {
    return lease.begin(settings);
  }

  async commitTransaction(lease: Lease): Promise<void> {
    lease.commit();
  }

  async rollbackTransaction(lease: Lease): Promise<void> {
    lease.rollback();
  }

  async releaseConnection(lease: Lease): Promise<void> {
    lease.release();
  }

  async destroy(): Promise<void> {
    await this.lock.run(() => {
      this.reader.native.close();
      this.writer.native.close();
    });
  }
}

export function sqliteDialect(file: string): Dialect {
  return {
    createDriver: () => new SqliteDriver(file),
    createQueryCompiler: () => new SqliteCompiler(),
    createAdapter: () => new SqliteAdapter(),
    createIntrospector: db => new SqliteIntrospector(db),
  };
}
