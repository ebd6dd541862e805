import { join } from 'node:path';
import { Kysely, type Transaction } from 'kysely';
import { codeOf } from '../host-error';
import type { Log } from '../log';
import { type Settings, SQLITE_FILE } from '../settings';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Tables } from './tables';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

/**
 * A transaction. Write through it alone: on SQLite, a write through `ctx.db`
 * would wait for it for ever. Guard a read-then-write with `.forUpdate()`.
 */
export type Tx = Transaction<Tables> & {
  /** Runs once all is on disk, and never after a rollback. */
  afterCommit(callback: () => unknown): void;
};

export type Transact = <Result>(
  work: (tx: Tx) => Promise<Result>,
) => Promise<Result>;

const DEADLOCK = '40P01';
const MOST_ATTEMPTS = 3;

export function openDatabase(
  settings: Settings,
  onQuery?: (sql: string) => void,
): Db {
  return new Kysely<Tables>({
    dialect: settings.databaseUrl
      ? postgresDialect(settings.databaseUrl, settings.databaseConnections)
      : sqliteDialect(join(settings.dataDir, SQLITE_FILE)),
    log: onQuery && (event => onQuery(event.query.sql)),
  });
}

export function createTransact(db: Db, log: Log): Transact {
  async function attempt<Result>(
    work: (tx: Tx) => Promise<Result>,
  ): Promise<Result> {
    const callbacks: (() => unknown)[] = [];
    const afterCommit: Tx['afterCommit'] = callback => callbacks.push(callback);
    const result = await db
      .transaction()
      .execute(trx => work(Object.assign(trx, { afterCommit })));
    for (const callback of callbacks) {
      try {
        await callback();
      } catch (err) {
        log.error({ err }, 'A step after a commit failed');
      }
    }
    return result;
  }

  return async work => {
    for (let attempts = 1; ; attempts++) {
      try {
        return await attempt(work);
      } catch (error) {
        if (codeOf(error) !== DEADLOCK || attempts === MOST_ATTEMPTS) {
          throw error;
        }
      }
    }
  };
}
