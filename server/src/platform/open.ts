import { access, constants, mkdir } from 'node:fs/promises';
import { Bus } from './bus/bus';
import { PostgresRelay } from './bus/postgres-relay';
import { type Clock, systemClock } from './clock';
import type { Context } from './context';
import { createTransact, type Db, openDatabase } from './database/database';
import { migrate } from './database/migrate';
import { cannot, HostError, reasonOf } from './host-error';
import { createLog, type Log } from './log';
import { MailQueue } from './mail/queue';
import { type MailTransport, smtpTransport } from './mail/transport';
import type { Module } from './module';
import type { Settings } from './settings';
import { folderStore } from './store/folder';
import { s3Store } from './store/s3';
import { clearScratch, scratchFolder } from './store/scratch';
import type { FileStore } from './store/store';

export interface ContextOptions {
  settings: Settings;
  isDemo?: boolean;
  clock?: Clock;
  log?: Log;
  /** Used where the settings name no mail server. */
  mailTransport?: MailTransport;
  workersDir?: string;
  onQuery?: (sql: string) => void;
}

export async function prepareFolder(path: string): Promise<void> {
  try {
    await mkdir(path, { recursive: true, mode: 0o700 });
    await access(path, constants.W_OK);
  } catch (error) {
    throw cannot(`write to the folder ${path}`, error);
  }
}

export async function openStore(settings: Settings): Promise<FileStore> {
  if (settings.s3) return s3Store(settings.s3);
  await prepareFolder(settings.filesDir);
  return folderStore(settings.filesDir);
}

/** Opens the database and runs `first` on it, with errors that a host can read. */
export async function openChecked(
  { settings, onQuery }: ContextOptions,
  first: (db: Db, isPostgres: boolean) => Promise<unknown>,
): Promise<Db> {
  let db: Db | undefined;
  try {
    db = openDatabase(settings, onQuery);
    await first(db, settings.databaseUrl !== null);
    return db;
  } catch (error) {
    await db?.destroy();
    if (error instanceof HostError) throw error;
    const place = settings.databaseUrl ? 'DATABASE_URL' : settings.dataDir;
    throw new HostError(
      `Cannot open the database at ${place}: ${reasonOf(error)}.`,
    );
  }
}

/** Opens the data, migrating it first. */
export async function openContext(
  modules: readonly Module[],
  options: ContextOptions,
): Promise<Context> {
  const { settings, clock = systemClock, isDemo = false } = options;
  const log = options.log ?? createLog(settings.logLevel);
  await prepareFolder(settings.dataDir);
  await prepareFolder(scratchFolder(settings));
  await clearScratch(settings);
  const store = await openStore(settings);
  const db = await openChecked(options, migrate);
  const transport = settings.smtpUrl
    ? smtpTransport(settings.smtpUrl, settings.mailFrom)
    : options.mailTransport;
  const bus = new Bus(log);
  const ctx: Context = {
    settings,
    isDemo,
    clock,
    log,
    db,
    transaction: createTransact(db, log),
    bus,
    mail: new MailQueue(db, clock, log, transport ?? null),
    store,
    publicUrl: settings.publicUrl ?? '',
    workersDir: options.workersDir ?? null,
    modules,
  };
  if (settings.databaseUrl) {
    const relay = new PostgresRelay(settings.databaseUrl, bus, log);
    bus.relay = relay;
    await relay.start().catch(async (error: unknown) => {
      await closeContext(ctx);
      throw error;
    });
  }
  return ctx;
}

export async function closeContext(ctx: Context): Promise<void> {
  await ctx.mail.stop();
  try {
    await ctx.bus.relay?.close();
  } finally {
    await ctx.db.destroy();
  }
}
