// Calls that arrive in one turn of the event loop, or while the same read is
// under way, share the next. It starts only after all of them have arrived, so
// it is as fresh as one of their own: nothing is remembered, or has to be forgotten.
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Db } from './database';

/** A read that hangs holds up the next for no longer. */
const PATIENCE_MS = 50;

interface Read<Result> {
  result: Promise<Result>;
  hasStarted: boolean;
}

function endOf(result: Promise<unknown>): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, PATIENCE_MS);
    const end = (): void => resolve(clearTimeout(timer));
    result.then(end, end);
  });
}

/** For an answer that is the same for all who ask with one key. They check their own access. */
export function sharedRead<Result>(): (
  db: Db,
  key: string,
  read: () => Promise<Result>,
) => Promise<Result> {
  const latestOn = new WeakMap<Db, Map<string, Read<Result>>>();
  return (db, key, read) => {
    const latest = latestOn.get(db) ?? new Map<string, Read<Result>>();
    latestOn.set(db, latest);
    const last = latest.get(key);
    if (last && !last.hasStarted) return last.result;

    async function run(): Promise<Result> {
      if (last) await endOf(last.result);
      await nextTurn();
      next.hasStarted = true;
      try {
        return await read();
      } finally {
        if (latest.get(key) === next) latest.delete(key);
      }
    }
    const next: Read<Result> = { result: run(), hasStarted: false };
    latest.set(key, next);
    return next.result;
  };
}

/** Turns a read of many keys into a read of one. A transaction reads alone. */
export function mergedRead<Row>(
  read: (db: Db, keys: string[]) => Promise<Row[]>,
  keyOf: (row: Row) => string,
): (db: Db, key: string) => Promise<Row[]> {
  const share = sharedRead<void>();
  const wantedOn = new WeakMap<Db, Map<string, Row[]>>();
  return async (db, key) => {
    if (db.isTransaction) return read(db, [key]);
    const wanted = wantedOn.get(db) ?? new Map<string, Row[]>();
    wantedOn.set(db, wanted.set(key, []));
    await share(db, '', async () => {
      wantedOn.delete(db);
      for (const row of await read(db, [...wanted.keys()])) {
        wanted.get(keyOf(row))?.push(row);
      }
    });
    return wanted.get(key) ?? [];
  };
}
