import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import { dumpDatabase, startTestServer } from '../../testing';
import type { Migration } from './columns';
import { openDatabase } from './database';
import { migrate } from './migrate';
import { migrations } from './migrations';

const server = await startTestServer();
afterAll(() => server.close());

const { db, transaction, settings } = server.ctx;
const isPostgres = settings.databaseUrl !== null;
const jobNames = async (names: string[]) =>
  (
    await db
      .selectFrom('jobs')
      .select('name')
      .where('name', 'in', names)
      .orderBy('name')
      .execute()
  ).map(row => row.name);

describe('both databases behave alike', () => {
  test('text sorts in byte order, and integers are whole numbers of 53 bits', async () => {
    const names = ['é', 'a', '_', 'Z', '😀'];
    const dueAt = Number.MAX_SAFE_INTEGER;
    await db
      .insertInto('jobs')
      .values(names.map(name => ({ name, dueAt })))
      .execute();
    expect(await jobNames(names)).toEqual(['Z', '_', 'a', 'é', '😀']);
    const totals = db
      .selectFrom('jobs')
      .select(({ fn }) => [
        fn.countAll().as('count'),
        fn.max('dueAt').as('most'),
      ]);
    expect(await totals.executeTakeFirst()).toEqual({ count: 5, most: dueAt });
  });

  test('a list may have any length, and any text', async () => {
    const odd = '{"a\\", NULL}\'';
    await db.insertInto('jobs').values({ name: odd, dueAt: 0 }).execute();
    expect(await jobNames([])).toEqual([]);
    expect(
      await jobNames([
        ...Array.from({ length: 70_000 }, (_, at) => `n${at}`),
        odd,
      ]),
    ).toEqual([odd]);
    const others = db
      .selectFrom('jobs')
      .select('name')
      .where('name', '=', odd)
      .where('name', 'not in', []);
    expect(await others.execute()).toHaveLength(1);
  });

  test('a row lock loses none of 50 racing increments', async () => {
    await db.insertInto('jobs').values({ name: 'counter', dueAt: 0 }).execute();
    const counts = await Promise.all(
      Array.from({ length: 50 }, () =>
        transaction(async tx => {
          const { dueAt } = await tx
            .selectFrom('jobs')
            .select('dueAt')
            .where('name', '=', 'counter')
            .forUpdate()
            .executeTakeFirstOrThrow();
          await tx
            .updateTable('jobs')
            .set({ dueAt: dueAt + 1 })
            .where('name', '=', 'counter')
            .execute();
          return dueAt + 1;
        }),
      ),
    );
    expect(new Set(counts).size).toBe(50);
  });

  test('a transaction is unseen until it commits, and its callbacks wait for that', async () => {
    const seen: string[][] = [];
    const write = (name: string, fails: boolean) =>
      transaction(async tx => {
        await tx.insertInto('jobs').values({ name, dueAt: 0 }).execute();
        tx.afterCommit(async () => seen.push(await jobNames([name])));
        expect(await jobNames([name])).toEqual([]);
        if (fails) throw new Error('Changed my mind');
      });
    await expect(write('undone', true)).rejects.toThrow('Changed my mind');
    await write('done', false);
    expect(seen).toEqual([['done']]);
    expect(await jobNames(['undone', 'done'])).toEqual(['done']);
  });

  test.runIf(isPostgres)('the loser of a deadlock runs again', async () => {
    await db
      .insertInto('jobs')
      .values([
        { name: 'left', dueAt: 0 },
        { name: 'right', dueAt: 0 },
      ])
      .execute();
    let holders = 0;
    let bothHold = () => {};
    const barrier = new Promise<void>(resolve => (bothHold = resolve));
    const lockBoth = (names: string[]) =>
      transaction(async tx => {
        for (const name of names) {
          await tx
            .selectFrom('jobs')
            .select('name')
            .where('name', '=', name)
            .forUpdate()
            .execute();
          if (++holders === 2) bothHold();
          await barrier;
        }
      });
    await Promise.all([
      lockBoth(['left', 'right']),
      lockBoth(['right', 'left']),
    ]);
    expect(holders).toBe(5);
  });

  test.runIf(!isPostgres)('SQLite flushes each commit to disk', async () => {
    expect((await sql`pragma synchronous`.execute(db)).rows).toEqual([
      { synchronous: 2 },
    ]);
  });
});

describe('migrations', () => {
  const createNotes: Migration = async ({ schema }) => {
    await schema
      .createTable('notes')
      .addColumn('id', 'text', column => column.primaryKey())
      .execute();
  };

  test('one that fails undoes all that were pending', async () => {
    const before = await dumpDatabase(server.ctx);
    const failing = {
      ...migrations,
      notes: createNotes,
      broken: () => Promise.reject(new Error('Broken')),
    };
    await expect(migrate(db, isPostgres, failing)).rejects.toThrow('Broken');
    expect(await dumpDatabase(server.ctx)).toEqual(before);
    await migrate(db, isPostgres);
  });

  test('data from a newer release is refused, untouched', async () => {
    const newer = await startTestServer();
    const outside = { ...newer.ctx, db: openDatabase(newer.ctx.settings) };
    try {
      await newer.createCommunity();
      await migrate(outside.db, isPostgres, {
        ...migrations,
        notes: createNotes,
      });
      const before = await dumpDatabase(outside);
      await expect(newer.restart()).rejects.toThrow(
        /newer release of Doorstep \(it has "notes"\)/,
      );
      expect(await dumpDatabase(outside)).toEqual(before);
    } finally {
      await outside.db.destroy();
      await newer.close();
    }
  });
});
