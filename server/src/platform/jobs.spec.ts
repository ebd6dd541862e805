import { afterAll, expect, test, vi } from 'vitest';
import { HOUR, MINUTE, startTestServer } from '../testing';
import { type Job, runDueJobs } from './jobs';

const server = await startTestServer();
afterAll(() => server.close());

const withJobs = (...jobs: Job[]) => ({ ...server.ctx, modules: [{ jobs }] });

test('a job runs once when it is due, however many servers try', async () => {
  const run = vi.fn(async () => {});
  const ctx = withJobs({ name: 'hourly', everyMs: HOUR, run });
  const race = () => Promise.all([1, 2, 3, 4].map(() => runDueJobs(ctx)));
  await race();
  server.clock.advance(59 * MINUTE);
  await race();
  expect(run).toHaveBeenCalledTimes(1);
  server.clock.advance(MINUTE);
  await race();
  expect(run).toHaveBeenCalledTimes(2);
});

test('a job that fails holds up no other, and is tried again', async () => {
  const failing = vi.fn(async () => {}).mockRejectedValueOnce(new Error());
  const next = vi.fn(async () => {});
  const ctx = withJobs(
    { name: 'failing', everyMs: HOUR, run: failing },
    { name: 'next', everyMs: HOUR, run: next },
  );
  await runDueJobs(ctx);
  server.clock.advance(5 * MINUTE);
  await runDueJobs(ctx);
  expect([failing.mock.calls.length, next.mock.calls.length]).toEqual([2, 1]);
});
