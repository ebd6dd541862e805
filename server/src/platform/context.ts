import type { Bus } from './bus/bus';
import type { Clock } from './clock';
import type { Db, Transact } from './database/database';
import type { Log } from './log';
import type { MailQueue } from './mail/queue';
import type { Settings } from './settings';
import type { FileStore } from './store/store';

/** All that one running server has. The modules' functions take it first. */
export interface Context {
  settings: Settings;
  isDemo: boolean;
  clock: Clock;
  log: Log;
  db: Db;
  /** `work` runs again after a deadlock: keep its effects in `afterCommit`. */
  transaction: Transact;
  bus: Bus;
  mail: MailQueue;
  store: FileStore;
  /** Where people reach this server, for links in mail. No final slash. */
  publicUrl: string;
  /** The folder of the built `*.worker.js`. Without it, their work stays on the event loop. */
  workersDir: string | null;
}

/** State of a module's own, such as a cache, made once for each server. */
export function perServer<State extends object>(
  create: (ctx: Context) => State,
): (ctx: Context) => State {
  const states = new WeakMap<Context, State>();
  return ctx => {
    let state = states.get(ctx);
    if (!state) states.set(ctx, (state = create(ctx)));
    return state;
  };
}
