import { isMainThread } from 'node:worker_threads';
import {
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryExecutorProvider,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  type TransactionSettings,
} from 'kysely';
import { Semaphore } from '../semaphore';
import { Checkpoints } from './checkpoints';
import { SqliteCompiler } from './compilers';
import { Handle } from './sqlite-handle';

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
    if (reader.onlyReads(sql)) return reader.run(sql, parameters);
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
    if (this.#transaction === this.driver.writer) this.driver.endTurn();
    else this.#transaction?.native.close();
    this.#transaction = null;
  }
}

class SqliteDriver implements Driver {
  readonly writer: Handle;
  readonly reader: Handle;
  // Kysely's own mutex wakes every waiter at each release.
  readonly lock = new Semaphore(1);
  readonly checkpoints: Checkpoints;

  constructor(readonly file: string) {
    this.writer = new Handle(file);
    this.reader = new Handle(file);
    this.checkpoints = new Checkpoints(this.writer, this.lock);
  }

  endTurn(): void {
    // The lock of another thread's driver would not keep the main one's writes out.
    if (isMainThread) this.checkpoints.startIfDue();
    this.lock.release();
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
    await this.checkpoints.stop();
    await this.lock.run(() => {
      this.reader.native.close();
      this.writer.native.close();
    });
  }
}

class Adapter extends SqliteAdapter {
  constructor(readonly driver: SqliteDriver) {
    super();
  }
}

export function sqliteDialect(file: string): Dialect {
  const driver = new SqliteDriver(file);
  return {
    createDriver: () => driver,
    createQueryCompiler: () => new SqliteCompiler(),
    createAdapter: () => new Adapter(driver),
    createIntrospector: db => new SqliteIntrospector(db),
  };
}

/**
 * For `work` that writes on another thread. SQLite has one writer, and a write
 * here that met the other's lock would stop the event loop until it was free.
 */
export async function lendWriting<Result>(
  db: QueryExecutorProvider,
  work: () => Promise<Result>,
): Promise<Result> {
  const { adapter } = db.getExecutor();
  if (!(adapter instanceof Adapter)) return work();
  await adapter.driver.lock.acquire();
  try {
    return await work();
  } finally {
    adapter.driver.endTurn();
  }
}
