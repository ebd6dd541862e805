import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR } from '../clock';
import type { Settings } from '../settings';

/** Where files wait on their way into the store. */
export function scratchFolder({ dataDir }: Settings): string {
  return join(dataDir, 'incoming');
}

/** Removes what a crash left. Anything recent may be another server's. */
export async function clearScratch(settings: Settings): Promise<void> {
  const folder = scratchFolder(settings);
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    const found = await stat(path).catch(() => null);
    if (found && found.mtimeMs < Date.now() - HOUR) {
      await rm(path, { force: true, recursive: true });
    }
  }
}
