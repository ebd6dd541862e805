import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { type Command, InvalidArgumentError } from 'commander';
import { relayToServer } from '../platform/bus/sqlite-relay';
import type { Context } from '../platform/context';
import { HostError } from '../platform/host-error';
import { readSettings, type Settings, SQLITE_FILE } from '../platform/settings';

export interface DataOptions {
  data: string;
}

export interface ListenOptions extends DataOptions {
  port: number;
  host: string;
}

export const DEFAULT_PORT = 8080;

export function addDataOption(command: Command, folder = 'data'): Command {
  return command.option('--data <dir>', 'the data folder', folder);
}

function parsePort(text: string): number {
  if (!/^\d{1,5}$/.test(text) || Number(text) > 65_535) {
    throw new InvalidArgumentError('Give a number from 0 to 65535.');
  }
  return Number(text);
}

export function addListenOptions(command: Command): Command {
  return command
    .option(
      '--port <n>',
      'the port; 0 takes a free one',
      parsePort,
      DEFAULT_PORT,
    )
    .option('--host <host>', 'the address to listen on', '127.0.0.1');
}

export function settingsFor({ data }: DataOptions): Settings {
  return readSettings(process.env, data);
}

/** Opens the data for one command. A server may be running on it meanwhile. */
export async function withContext<Result>(
  options: DataOptions,
  work: (ctx: Context) => Promise<Result>,
): Promise<Result> {
  // Loaded here, so that --help and mistakes in options answer at once.
  const { modules } = await import('../module-list');
  const { closeContext, openContext } = await import('../platform/open');
  const ctx = await openContext(modules, { settings: settingsFor(options) });
  ctx.bus.relay ??= relayToServer(ctx.db);
  try {
    return await work(ctx);
  } finally {
    await closeContext(ctx);
  }
}

function hasData({ databaseUrl, dataDir }: Settings): boolean {
  return Boolean(databaseUrl) || existsSync(join(dataDir, SQLITE_FILE));
}

/** A mistyped --data must not be taken for a new, empty server. */
export function requireData(settings: Settings): void {
  if (hasData(settings)) return;
  throw new HostError(
    `There is no Doorstep data in ${settings.dataDir}. Name the folder with --data, or set DATABASE_URL.`,
  );
}

/** For the commands that may come before the first `serve`. */
export function mentionNewData(options: DataOptions): void {
  const settings = settingsFor(options);
  if (hasData(settings)) return;
  console.error(
    `Starting new data in ${settings.dataDir}. If your server uses another folder, run this again with its --data.`,
  );
}

export function withExistingData<Result>(
  options: DataOptions,
  work: (ctx: Context) => Promise<Result>,
): Promise<Result> {
  requireData(settingsFor(options));
  return withContext(options, work);
}
