import { mkdtempSync, renameSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { Semaphore } from '../semaphore';
import { Checkpoints } from './checkpoints';
import { Handle } from './sqlite-handle';

const MB = 1 << 20;
let folder, file, writer, checkpoints;

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'doorstep-'));
  file = join(folder, 'data.sqlite');
  writer = new Handle(file);
  writer.run('create table blobs (content)');
  checkpoints = new Checkpoints(writer, new Semaphore(1));
});
afterEach(async () => {
  await checkpoints.stop();
  writer.native.close();
  rmSync(folder, { recursive: true });
});

function commit(bytes) {
  writer.run('insert into blobs values (zeroblob(?))', [bytes]);
  checkpoints.startIfDue();
}
const pagesInLog = () => writer.run('pragma wal_checkpoint(NOOP)').rows[0].log;
const stored = () =>
  writer.run('select sum(length(content)) as bytes from blobs').rows[0].bytes;

it('leaves a short log alone', async () => {
  commit(MB);
  await checkpoints.stop();
  expect(statSync(file).size).toBeLessThan(MB);
});

it('copies a long log on another thread while commits go on, and starts it again', async () => {
  commit(30 * MB);
  expect(statSync(file).size).toBeLessThan(MB);
  let commits = 0;
  await vi.waitFor(
    () => {
      commit(1);
      commits++;
      expect(pagesInLog()).toBeLessThan(100);
    },
    { timeout: 30_000 },
  );
  expect(statSync(file).size).toBeGreaterThan(30 * MB);
  expect(stored()).toBe(30 * MB + commits);
});

it('loses nothing where the other thread fails, and tries again', async () => {
  renameSync(file, `${file}.away`);
  commit(30 * MB);
  await checkpoints.stop();
  renameSync(`${file}.away`, file);
  expect(statSync(file).size).toBeLessThan(MB);

  commit(1);
  await checkpoints.stop();
  expect(statSync(file).size).toBeGreaterThan(30 * MB);
  expect(stored()).toBe(30 * MB + 1);
});
