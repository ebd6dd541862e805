// A busy server stores its batches on a second thread, by the same rule, which
// leaves the event loop to the sockets. A quiet one spares the thread's memory.
import { join } from 'node:path';
import { MINUTE, SECOND } from '../../platform/clock';
import { type Context, perServer } from '../../platform/context';
import { lendWriting } from '../../platform/database/sqlite';
import { Thread } from '../../platform/thread';
import { type Outcome, type Send, storeMessages } from './send';

export interface Job {
  sends: Send[];
  now: number;
}

/** A tenth of what the event loop can store alone. */
export const BUSY_SENDS_A_SECOND = 400;
const IDLE_MS = MINUTE;

class SendThread {
  #thread: Thread<Job, Outcome[]> | null = null;
  #second = { endsAt: 0, sends: 0 };
  #idle?: NodeJS.Timeout;
  readonly #inHand = new Set<Promise<unknown>>();

  constructor(private readonly ctx: Context) {}

  async store(sends: Send[]): Promise<Outcome[]> {
    const { ctx } = this;
    const now = ctx.clock.now();
    this.#startIfBusy(sends.length, now);
    const thread = this.#thread;
    if (!thread?.isReady) {
      return ctx.transaction(tx => storeMessages(ctx, tx, sends));
    }
    const storing = lendWriting(ctx.db, () => thread.call({ sends, now }));
    this.#inHand.add(storing);
    try {
      return await storing;
    } catch (error) {
      // It may have died after its commit, of which nobody has been told.
      if (!thread.isReady) ctx.bus.emit('gap', null);
      throw error;
    } finally {
      this.#inHand.delete(storing);
    }
  }

  /** Whether batches go to the thread. */
  get isReady(): boolean {
    return this.#thread?.isReady ?? false;
  }

  /** Or keeps it for another while. */
  start(): void {
    const { workersDir, settings, log } = this.ctx;
    if (!workersDir) return;
    // One that has died is not replaced during this rush, lest it die again and again.
    if (this.#thread) return void this.#idle?.refresh();
    this.#thread = new Thread(
      join(workersDir, 'send.worker.js'),
      settings,
      log,
    );
    this.#idle = setTimeout(() => void this.stop(), IDLE_MS);
  }

  async stop(): Promise<void> {
    clearTimeout(this.#idle);
    const thread = this.#thread;
    this.#thread = null;
    await Promise.allSettled(this.#inHand);
    await thread?.stop();
  }

  #startIfBusy(sends: number, now: number): void {
    if (now >= this.#second.endsAt) {
      this.#second = { endsAt: now + SECOND, sends: 0 };
    }
    this.#second.sends += sends;
    if (this.#second.sends >= BUSY_SENDS_A_SECOND) this.start();
  }
}

export const sendThreadOf = perServer(ctx => new SendThread(ctx));
