import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../testing';
import { compiledOnce } from './compiled';
import { insertRows } from './rows';

let server: TestServer;
const rows = [
  { key: 'a', times: `"quoted" \\u00001 '😀'` },
  { key: 'b', times: '["\\u00000"]' },
  { key: 'c', times: '007' },
];

beforeAll(async () => {
  server = await startTestServer();
  const dated = rows.map((row, at) => ({ ...row, expiresAt: 2 ** 52 + at }));
  await server.ctx.transaction(tx =>
    insertRows(tx, 'attempts', dated).execute(),
  );
});
afterAll(() => server.close());

const read = compiledOnce(
  (db, keys: string[], times: string | null, most: number) =>
    db
      .selectFrom('attempts')
      .selectAll()
      .where('key', 'in', keys)
      .where('key', '!=', 'fixed')
      .$if(times !== null, query => query.where('times', '=', times))
      .orderBy('key')
      .limit(most),
);

it('stores rows exactly as they were given', async () => {
  const stored = await read(server.ctx.db, ['a', 'b', 'c'], null, 10);
  expect(stored.map(row => row.times)).toEqual(rows.map(row => row.times));
  expect(stored[2]?.expiresAt).toBe(2 ** 52 + 2);
});

it('binds new arguments at each call, whatever they hold', async () => {
  const keys = async (...args: [string[], string | null, number]) =>
    (await read(server.ctx.db, ...args)).map(row => row.key);
  expect(await keys(['c', 'b'], null, 1)).toEqual(['b']);
  expect(await keys([], null, 5)).toEqual([]);
  for (const { key, times } of rows) {
    expect(await keys(['a', 'b', 'c'], times, 5)).toEqual([key]);
  }
});
