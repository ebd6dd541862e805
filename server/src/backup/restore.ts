import { createWriteStream, existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { gunzipSync } from 'node:zlib';
import { sql } from 'kysely';
import type { Db } from '../platform/database/database';
import { lockFolder } from '../platform/database/folder-lock';
import {
  applyMigrations,
  lockSchema,
  refuseNewerData,
} from '../platform/database/migrate';
import { migrations } from '../platform/database/migrations';
import { codeOf, HostError } from '../platform/host-error';
import { openChecked, openStore, prepareFolder } from '../platform/open';
import { type Settings, SQLITE_FILE } from '../platform/settings';
import { scratchFolder } from '../platform/store/scratch';
import {
  DamagedArchive,
  type Entry,
  FORMAT,
  MANIFEST,
  type Manifest,
  readArchive,
  type Totals,
} from './archive';
import { listTables, type Row, untyped } from './tables';

export type RestoreProgress = (
  step: 'checking' | 'restoring',
  totals: Totals,
) => void;

const TABLE_ENTRY = /^tables\/(\w+)\/\d+\.json\.gz$/;
const FILE_ENTRY = /^files\/([\w-]+(\.thumbnail)?)$/;
const LARGEST_MANIFEST = 1 << 20;

function contentOf(entry: Entry): Promise<Buffer> {
  return buffer(Readable.from(entry.content));
}

/** Reads the whole archive, so that damage is found before anything changes. */
async function check(path: string, report: RestoreProgress): Promise<Manifest> {
  const totals = { records: 0, files: 0, bytes: 0 };
  let manifest: Manifest | undefined;
  try {
    for await (const entry of readArchive(path)) {
      const { name, size, content } = entry;
      if (!manifest && name === MANIFEST && size < LARGEST_MANIFEST) {
        manifest = JSON.parse(String(await contentOf(entry))) as Manifest;
        if (manifest.format > FORMAT) break;
      } else if (
        manifest &&
        (TABLE_ENTRY.test(name) || FILE_ENTRY.test(name))
      ) {
        for await (const chunk of content) totals.bytes += chunk.length;
        report('checking', totals);
      } else {
        throw new DamagedArchive(path, 'it holds something unexpected');
      }
    }
  } catch (error) {
    // An error with a code is the system's, such as a file that is not there.
    if (error instanceof HostError || /^E[A-Z]+$/.test(codeOf(error))) {
      throw error;
    }
    throw new DamagedArchive(path, 'it cannot be read to its end');
  }
  if (!manifest) throw new DamagedArchive(path, 'it is empty');
  if (manifest.format > FORMAT) {
    throw new HostError(`${path} is from a newer release: upgrade Doorstep.`);
  }
  refuseNewerData(manifest.migrations, migrations);
  return manifest;
}

async function refuseUsedTarget(db: Db, isPostgres: boolean): Promise<void> {
  for (const { name } of await listTables(db, isPostgres)) {
    const any = untyped(db)
      .selectFrom(name)
      .select(sql`1`.as('one'))
      .limit(1);
    if (await any.executeTakeFirst()) {
      throw new HostError(
        `The target already holds data (in "${name}"). Restore into an empty folder or database. Nothing was changed.`,
      );
    }
  }
}

async function load(
  trx: Db,
  settings: Settings,
  path: string,
  report: RestoreProgress,
): Promise<Totals> {
  const store = await openStore(settings);
  const totals = { records: 0, files: 0, bytes: 0 };
  for await (const entry of readArchive(path)) {
    const [, table] = TABLE_ENTRY.exec(entry.name) ?? [];
    const [, key, thumbnail] = FILE_ENTRY.exec(entry.name) ?? [];
    if (key) {
      const scratch = join(scratchFolder(settings), key);
      try {
        await pipeline(entry.content, createWriteStream(scratch));
        await store.put(key, scratch);
      } finally {
        await rm(scratch, { force: true });
      }
      if (!thumbnail) totals.files++;
    } else if (table) {
      const rows: Row[] = JSON.parse(
        String(gunzipSync(await contentOf(entry))),
      );
      await untyped(trx).insertInto(table).values(rows).execute();
      totals.records += rows.length;
    } else {
      await contentOf(entry);
    }
    totals.bytes += entry.size;
    report('restoring', totals);
  }
  return totals;
}

/** The records arrive in one transaction, which commits after the last file. */
export async function restoreBackup(
  settings: Settings,
  path: string,
  report: RestoreProgress = () => {},
): Promise<Totals> {
  const isPostgres = settings.databaseUrl !== null;
  if (isPostgres || existsSync(join(settings.dataDir, SQLITE_FILE))) {
    await (await openChecked({ settings }, refuseUsedTarget)).destroy();
  }
  const manifest = await check(path, report);
  const archived = Object.entries(migrations).filter(([name]) =>
    manifest.migrations.includes(name),
  );

  await prepareFolder(scratchFolder(settings));
  const unlock = isPostgres ? null : lockFolder(settings.dataDir);
  let db: Db | undefined;
  try {
    db = await openChecked({ settings }, listTables);
    const totals = await db.transaction().execute(async trx => {
      await lockSchema(trx, isPostgres);
      // Rows arrive in no order that suits their other indexes.
      if (!isPostgres) await sql`pragma cache_size = -65536`.execute(trx);
      await refuseUsedTarget(trx, isPostgres);
      // The rows go into the tables of their own release, then are upgraded.
      await applyMigrations(trx, Object.fromEntries(archived)).catch(error => {
        if (!(error instanceof HostError)) throw error;
        throw new HostError(
          'The target was set up by a later release than the archive. Restore into a new folder or database. Nothing was changed.',
        );
      });
      const loaded = await load(trx, settings, path, report);
      await applyMigrations(trx, migrations);
      return loaded;
    });
    if (isPostgres) {
      for (const { name } of await listTables(db, isPostgres)) {
        await sql`analyze ${sql.table(name)}`.execute(db);
      }
    }
    return totals;
  } finally {
    await db?.destroy();
    unlock?.();
  }
}
