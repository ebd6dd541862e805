import { execFile } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './process';
import type { SmallDisk } from './small-disk';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export const canStartPostgres = existsSync(DEBIAN_VERSIONS);

export interface Cluster {
  url: string;
  start(): Promise<void>;
  /** Stops it with no checkpoint, as a power cut would. */
  crash(): Promise<void>;
  close(): Promise<void>;
}

/** A PostgreSQL of the test's own, which it may stop. */
export async function startPostgres(disk?: SmallDisk): Promise<Cluster> {
  const version = String(Math.max(...readdirSync(DEBIAN_VERSIONS).map(Number)));
  const folder = await mkdtemp(join(tmpdir(), 'doorstep-postgres-'));
  await chmod(folder, 0o777);
  const port = await freePort();

  const data = join(disk?.folder ?? folder, 'postgres');

  // PostgreSQL refuses to run as root.
  function asOwner(): string[] {
    if (disk)
      return [...disk.enter, 'unshare', '--map-user=1', '--map-group=1'];
    return process.getuid?.() ? [] : ['runuser', '-u', 'postgres', '--'];
  }

  async function run(tool: string, ...args: string[]): Promise<void> {
    const command = [join(DEBIAN_VERSIONS, version, 'bin', tool), '-D', data];
    await promisify(execFile)('env', [...asOwner(), ...command, ...args], {
      cwd: folder,
    });
  }

  const options = `-h 127.0.0.1 -p ${port} -k ${folder}`;
  const start = (): Promise<void> =>
    run('pg_ctl', 'start', '-l', join(folder, 'log'), '-o', options);
  const crash = (): Promise<void> => run('pg_ctl', 'stop', '-m', 'immediate');
  await run(
    'initdb',
    '--auth=trust',
    '-U',
    'postgres',
    '-E',
    'UTF8',
    '--no-sync',
  );
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    async close() {
      await crash().catch(() => {});
      await rm(folder, { recursive: true });
    },
  };
}
