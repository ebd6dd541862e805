import { EventEmitter } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { afterEach, expect, it, vi } from 'vitest';
import { afterArrivals } from './arrivals';

afterEach(() => void vi.useRealTimers());

/** How many arrive, one in each turn and 100 ms apart, before the wait ends. */
async function admittedOf(crowd: number) {
  vi.useFakeTimers({ toFake: ['performance'] });
  const server = new EventEmitter();
  let isOver = false;
  const waiting = afterArrivals(server as never)().then(() => (isOver = true));
  let admitted = 0;
  for (await nextTurn(); admitted < crowd && !isOver; await nextTurn()) {
    server.emit('connection');
    vi.advanceTimersByTime(100);
    admitted++;
  }
  await waiting;
  return admitted;
}

it('waits while connections keep coming, for up to a second', async () => {
  expect(await admittedOf(0)).toBe(0);
  expect(await admittedOf(6)).toBe(6);
  expect(await admittedOf(1000)).toBe(10);
});
