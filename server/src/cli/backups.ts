import type { Totals } from '../backup/archive';
import { backUp } from '../backup/backup';
import { restoreBackup } from '../backup/restore';
import { cannot, HostError } from '../platform/host-error';
import { type DataOptions, requireData, settingsFor } from './options';

function megabytes(bytes: number): string {
  return `${(bytes / 2 ** 20).toFixed(1)} MB`;
}

function describe({ records, files, bytes }: Totals): string {
  return `${records} records and ${files} files, ${megabytes(bytes)}`;
}

/** One line that is rewritten on a terminal; a line now and then in a log. */
async function withProgress<Result>(
  task: string,
  work: (show: (line: string) => void) => Promise<Result>,
): Promise<Result> {
  const { isTTY } = process.stderr;
  const clearLine = '\r\x1b[K';
  let shownAt = 0;
  try {
    return await work(line => {
      if (Date.now() - shownAt < (isTTY ? 200 : 5000)) return;
      shownAt = Date.now();
      process.stderr.write(isTTY ? clearLine + line : `${line}\n`);
    });
  } catch (error) {
    if (error instanceof HostError) throw error;
    throw cannot(task, error);
  } finally {
    if (isTTY) process.stderr.write(clearLine);
  }
}

export async function backup(
  file: string,
  options: DataOptions,
): Promise<void> {
  const settings = settingsFor(options);
  requireData(settings);
  const totals = await withProgress(`back up to ${file}`, show =>
    backUp(settings, file, sofar => show(`Backing up: ${describe(sofar)}`)),
  );
  console.log(`Wrote ${describe(totals)}, to ${file}`);
  if (totals.missing > 0) {
    throw new HostError(
      `The archive lacks ${totals.missing} files that are not in the store. Check --data, FILES_DIR and S3_URL.`,
    );
  }
}

export async function restore(
  file: string,
  options: DataOptions,
): Promise<void> {
  const settings = settingsFor(options);
  const totals = await withProgress(`restore ${file}`, show =>
    restoreBackup(settings, file, (step, sofar) =>
      show(
        step === 'checking'
          ? `Checking: ${megabytes(sofar.bytes)}`
          : `Restoring: ${describe(sofar)}`,
      ),
    ),
  );
  console.log(`Restored ${describe(totals)}`);
}
