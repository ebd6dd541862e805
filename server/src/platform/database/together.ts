// Calls that arrive in one turn of the event loop can share a read. It starts
// only after all of them have arrived, so it is as fresh as one of their own:
// nothing is remembered, and nothing has to be forgotten.
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Db } from './database';

/** For an answer that is the same for all who ask with one key. They check their own access. */
export function sharedRead<Result>(): (
  db: Db,
  key: string,
  read: () => Promise<Result>,
) => Promise<Result> {
  const waitingOn = new WeakMap<Db, Map<string, Promise<Result>>>();
  return (db, key, read) => {
    const waiting = waitingOn.get(db) ?? new Map<string, Promise<Result>>();
    waitingOn.set(db, waiting);
    let result = waiting.get(key);
    if (!result) {
      result = nextTurn().then(() => {
        waiting.delete(key);
        return read();
      });
      waiting.set(key, result);
    }
    return result;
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
