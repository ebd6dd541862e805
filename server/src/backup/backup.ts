import { existsSync } from 'node:fs';
import { appendFile, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { gzipSync } from 'node:zlib';
import { thumbnailKey } from '../modules/files';
import type { Db } from '../platform/database/database';
import { refuseNewerData } from '../platform/database/migrate';
import { migrations } from '../platform/database/migrations';
import type { Tables } from '../platform/database/tables';
import { HostError } from '../platform/host-error';
import { openChecked, openStore } from '../platform/open';
import type { Settings } from '../platform/settings';
import { flushToDisk } from '../platform/store/folder';
import type { FileStore } from '../platform/store/store';
import { version } from '../platform/version';
import {
  type Entry,
  entryOf,
  FORMAT,
  MANIFEST,
  type Manifest,
  type Totals,
  writeArchive,
} from './archive';
import { listTables, readTable } from './tables';

export interface BackupTotals extends Totals {
  /** Files that a record holds, but that the store does not have. */
  missing: number;
}

interface Source {
  db: Db;
  isPostgres: boolean;
  store: FileStore;
  /** The snapshot's files wait here, so that it can end before they are copied. */
  listPath: string;
  totals: BackupTotals;
}

async function appliedMigrations(db: Db): Promise<string[]> {
  const rows = await db.selectFrom('migrations').select('name').execute();
  const names = rows.map(row => row.name);
  refuseNewerData(names, migrations);
  return names;
}

function listLines(files: Tables['files'][]): string {
  return files
    .map(({ id, bytes, thumbnailBytes }) =>
      thumbnailBytes === null
        ? `${id} ${id} ${bytes}\n`
        : `${id} ${id} ${bytes}\n${id} ${thumbnailKey(id)} ${thumbnailBytes}\n`,
    )
    .join('');
}

async function* databaseEntries(source: Source): AsyncGenerator<Entry> {
  const snapshot = await source.db
    .startTransaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute();
  try {
    const manifest: Manifest = {
      format: FORMAT,
      release: version,
      createdAt: new Date().toISOString(),
      migrations: await appliedMigrations(snapshot),
    };
    yield entryOf(MANIFEST, Buffer.from(JSON.stringify(manifest)));
    for (const table of await listTables(snapshot, source.isPostgres)) {
      let page = 0;
      for await (const rows of readTable(snapshot, table)) {
        if (table.name === 'files') {
          await appendFile(source.listPath, listLines(rows as never));
        }
        source.totals.records += rows.length;
        yield entryOf(
          `tables/${table.name}/${page++}.json.gz`,
          gzipSync(JSON.stringify(rows), { level: 3 }),
        );
      }
    }
  } finally {
    await snapshot.rollback().execute();
  }
}

/** One still being uploaded, or erased since the snapshot, is rightly absent. */
async function isHeld(db: Db, fileId: string): Promise<boolean> {
  const holder = await db
    .selectFrom('attachments')
    .select('fileId')
    .where('fileId', '=', fileId)
    .executeTakeFirst();
  return holder !== undefined;
}

async function* fileEntries(source: Source): AsyncGenerator<Entry> {
  const { db, store, totals } = source;
  for await (const line of (await open(source.listPath)).readLines()) {
    const [id = '', key = '', size] = line.split(' ');
    const content = await store.open(key);
    if (content) yield { name: `files/${key}`, size: Number(size), content };
    if (key !== id) continue;
    if (content) totals.files++;
    else if (await isHeld(db, id)) totals.missing++;
  }
}

/** The data as it was at one instant. It changes nothing, and migrates nothing. */
export async function backUp(
  settings: Settings,
  path: string,
  onProgress: (totals: Totals) => void = () => {},
): Promise<BackupTotals> {
  if (existsSync(path)) throw new HostError(`${path} already exists.`);
  const partial = `${path}.partial`;
  const source: Source = {
    isPostgres: settings.databaseUrl !== null,
    store: await openStore(settings),
    db: await openChecked({ settings }, appliedMigrations),
    listPath: `${partial}-files`,
    totals: { records: 0, files: 0, bytes: 0, missing: 0 },
  };

  async function* entries(): AsyncGenerator<Entry> {
    for (const part of [databaseEntries, fileEntries]) {
      for await (const entry of part(source)) {
        yield entry;
        source.totals.bytes += entry.size;
        onProgress(source.totals);
      }
    }
  }

  try {
    await writeFile(source.listPath, '');
    await writeArchive(partial, entries());
    await rename(partial, path);
    await flushToDisk(dirname(path));
    return source.totals;
  } finally {
    await source.db.destroy();
    await rm(partial, { force: true });
    await rm(source.listPath, { force: true });
  }
}
