import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, it, onTestFinished, vi } from 'vitest';
import { mergedRead, sharedRead } from './together';

const db = { isTransaction: false } as never;

it('shares a read among the calls of one turn that have the same key', async () => {
  const share = sharedRead<number>();
  let reads = 0;
  const read = async () => ++reads;
  const otherDb = { isTransaction: false } as never;
  expect(
    await Promise.all([
      share(db, 'a', read),
      share(db, 'a', read),
      share(db, 'b', read),
      share(otherDb, 'a', read),
    ]),
  ).toEqual([1, 1, 2, 3]);
});

it('never gives a call a read that started before it came', async () => {
  const share = sharedRead<string>();
  let finish;
  const early = share(db, 'a', () => new Promise(done => (finish = done)));
  await nextTurn();
  const late = share(db, 'a', async () => 'after the write');
  finish('before the write');
  expect([await early, await late]).toEqual([
    'before the write',
    'after the write',
  ]);
});

it('gathers the calls of many turns while a read is under way', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const share = sharedRead<string>();
  let finish;
  void share(db, 'a', () => new Promise(done => (finish = done)));
  const read = vi.fn(async () => 'second');
  const later: Promise<string>[] = [];
  for (let turn = 0; turn < 3; turn++) {
    await nextTurn();
    later.push(share(db, 'a', read));
  }
  finish('first');
  expect(await Promise.all(later)).toEqual(['second', 'second', 'second']);
  expect(read).toHaveBeenCalledTimes(1);
});

it('does not wait for ever behind a read that hangs', async () => {
  const share = sharedRead<string>();
  void share(db, 'a', () => new Promise(() => {}));
  await nextTurn();
  expect(await share(db, 'a', async () => 'answered')).toBe('answered');
});

it('reads many keys at once, and gives each caller only their own rows', async () => {
  const rows = ['a1', 'b1', 'a2', 'z1'];
  const read = vi.fn(async (_, keys) => rows.filter(r => keys.includes(r[0])));
  const find = mergedRead<string>(read, row => row[0]);
  expect(await Promise.all([...'abca'].map(key => find(db, key)))).toEqual([
    ['a1', 'a2'],
    ['b1'],
    [],
    ['a1', 'a2'],
  ]);
  expect(await find(db, 'b')).toEqual(['b1']);
  const tx = { isTransaction: true } as never;
  await Promise.all([find(tx, 'a'), find(tx, 'b')]);
  expect(read.mock.calls.map(([, keys]) => keys.join(''))).toEqual([
    'abc',
    'b',
    'a',
    'b',
  ]);
});

it('fails every caller of a failed read, and no later one', async () => {
  const read = vi.fn(async () => ['a']).mockRejectedValueOnce(Error('down'));
  const find = mergedRead<string>(read, row => row);
  const outcomes = await Promise.allSettled([find(db, 'a'), find(db, 'b')]);
  expect(outcomes.map(each => each.status)).toEqual(['rejected', 'rejected']);
  expect(await find(db, 'a')).toEqual(['a']);
});
