import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { codeOf, HostError, reasonOf } from '../host-error';

/**
 * Takes an exclusive lock on a SQLite folder, and returns its release. It is
 * the system's own lock, so it ends with the process, however that ends.
 */
export function lockFolder(dataDir: string): () => void {
  let file: Sqlite.Database | undefined;
  try {
    file = new Sqlite(join(dataDir, 'server.lock'), { timeout: 0 });
    file.pragma('journal_mode = MEMORY');
    file.exec('begin exclusive');
    return () => file?.close();
  } catch (error) {
    file?.close();
    throw new HostError(
      codeOf(error) === 'SQLITE_BUSY'
        ? `Another Doorstep server is using ${dataDir}. Stop it first: only PostgreSQL can have several.`
        : `Cannot lock ${dataDir}: ${reasonOf(error)}.`,
    );
  }
}
