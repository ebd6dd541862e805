import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, statfs, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const OWN_MOUNTS = ['--map-root-user', '--mount'];

export const canMountDisk =
  spawnSync('unshare', [...OWN_MOUNTS, 'mount', '-t', 'tmpfs', 'x', tmpdir()])
    .status === 0;

/** A file system that really fills up, seen only by the processes that enter it. */
export interface SmallDisk {
  /** Where it is mounted, for a command that starts with `enter`. */
  folder: string;
  enter: string[];
  /** The same folder, for the test's own process. */
  fromOutside: string;
  /** Takes all the room but this many bytes. */
  fill(leaving?: number): Promise<void>;
  makeRoom(): Promise<void>;
  close(): Promise<void>;
}

export async function mountSmallDisk(megabytes: number): Promise<SmallDisk> {
  const folder = await mkdtemp(join(tmpdir(), 'doorstep-disk-'));
  // The mount lasts while `cat` waits, which is never longer than this process.
  const script = `mount -t tmpfs -o size=${megabytes}m x "$0" && echo && exec cat`;
  const holder = spawn('unshare', [...OWN_MOUNTS, 'sh', '-c', script, folder]);
  await once(holder.stdout, 'data');
  const fromOutside = `/proc/${holder.pid}/root${folder}`;
  const ballast = join(fromOutside, 'ballast');
  const makeRoom = (): Promise<void> => rm(ballast, { force: true });
  return {
    folder,
    enter: [
      ...['nsenter', `--target=${holder.pid}`, '--user', '--mount'],
      ...['--preserve-credentials', '--'],
    ],
    fromOutside,
    async fill(leaving = 0) {
      await makeRoom();
      const { bavail, bsize } = await statfs(fromOutside);
      // Something else may take the last of the room first.
      await writeFile(ballast, Buffer.alloc(bavail * bsize - leaving)).catch(
        () => {},
      );
    },
    makeRoom,
    async close() {
      holder.stdin.end();
      await once(holder, 'exit');
      await rm(folder, { recursive: true });
    },
  };
}
