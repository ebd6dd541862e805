import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { modules } from './module-list';
import { relayFromCommands } from './platform/bus/sqlite-relay';
import { SECOND } from './platform/clock';
import type { Context } from './platform/context';
import { lockFolder } from './platform/database/folder-lock';
import { codeOf, HostError, reasonOf } from './platform/host-error';
import { createApp } from './platform/http/app';
import { startJobs } from './platform/jobs';
import {
  closeContext,
  type ContextOptions,
  openContext,
  prepareFolder,
} from './platform/open';

export interface ServerOptions extends ContextOptions {
  host: string;
  /** 0 takes a free one. */
  port: number;
  /** The folder of the web build. */
  webDir: string | null;
  /** False runs nothing by itself: timed jobs are left to the caller. */
  timers?: boolean;
}

export interface RunningServer {
  ctx: Context;
  /** Where it listens. */
  url: string;
  /** Lets the calls in hand finish, then closes everything. */
  stop(): Promise<void>;
}

const DRAIN_MS = 10 * SECOND;

async function listen(
  app: FastifyInstance,
  { host, port }: ServerOptions,
): Promise<string> {
  try {
    await app.listen({ host, port, backlog: 4096 });
  } catch (error) {
    throw new HostError(
      codeOf(error) === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what uses it, or choose another with --port.`
        : `Cannot listen on ${host}, port ${port}: ${reasonOf(error)}.`,
    );
  }
  const bound = (app.server.address() as AddressInfo).port;
  if (host === '0.0.0.0' || host === '::') return `http://localhost:${bound}`;
  return `http://${host.includes(':') ? `[${host}]` : host}:${bound}`;
}

async function drain(app: FastifyInstance): Promise<void> {
  // A connection that was busy would otherwise be kept alive after its answer.
  const idle = setInterval(() => app.server.closeIdleConnections(), 50);
  const late = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
  await app.close();
  clearInterval(idle);
  clearTimeout(late);
}

export async function startServer(
  options: ServerOptions,
): Promise<RunningServer> {
  const { dataDir, databaseUrl } = options.settings;
  await prepareFolder(dataDir);
  // Two servers on one SQLite folder would miss each other's events.
  const unlock = databaseUrl ? null : lockFolder(dataDir);
  const ctx = await openContext(modules, options).catch((error: unknown) => {
    unlock?.();
    throw error;
  });
  let app: FastifyInstance | undefined;
  let stopJobs: (() => Promise<void>) | undefined;

  async function stop(): Promise<void> {
    await Promise.all([app && drain(app), stopJobs?.()]);
    await closeContext(ctx);
    unlock?.();
  }

  try {
    app = await createApp(ctx, options.webDir);
    const url = await listen(app, options);
    ctx.publicUrl ||= url;
    if (options.timers !== false) {
      stopJobs = startJobs(ctx);
      ctx.bus.relay ??= relayFromCommands(ctx);
    }
    return { ctx, url, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
