// Group commit: all that arrives while one batch is being stored forms the
// next, so that the cost of a transaction and its fsync is shared.
import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  type Language,
  messageInput,
  parseInput,
  type ServerFrame,
} from '@doorstep/contract';
import { type Context, perServer } from '../../platform/context';
import { isOutage } from '../../platform/database/outage';
import { Refusal, toRefusal } from '../../platform/refusal';
import { type Outcome, type Send, storeMessages } from './send';

/** The socket that a send came by. */
export interface Origin {
  readonly language: Language;
  send(frame: ServerFrame): void;
  close(reason: 'restart'): void;
}

interface Waiting extends Send {
  origin: Origin;
  clientId: string;
  done(): void;
}

const MOST_IN_BATCH = 200;
/** PostgreSQL works on one batch while this server prepares another. */
const POSTGRES_LANES = 2;

class Lane {
  readonly #waiting: Waiting[] = [];
  readonly #cutOff = new WeakSet<Origin>();
  #running = false;

  constructor(private readonly ctx: Context) {}

  add(send: Waiting): void {
    this.#waiting.push(send);
    if (!this.#running) void this.#run();
  }

  async #run(): Promise<void> {
    this.#running = true;
    while (this.#waiting.length > 0) {
      await this.#gather();
      const batch = this.#waiting.splice(0, MOST_IN_BATCH);
      await this.#store(batch);
      for (const send of batch) send.done();
    }
    this.#running = false;
  }

  /** Waits only while each turn of the event loop brings more, never for a timer. */
  async #gather(): Promise<void> {
    const waiting = this.#waiting;
    let before;
    do {
      before = waiting.length;
      await nextTurn();
    } while (waiting.length > before && waiting.length < MOST_IN_BATCH);
  }

  async #store(all: Waiting[], isSecondTry = false): Promise<void> {
    const { ctx } = this;
    const batch = all.filter(send => !this.#cutOff.has(send.origin));
    if (batch.length === 0) return;
    let outcomes: Outcome[];
    try {
      outcomes = await ctx.transaction(tx => storeMessages(ctx, tx, batch));
    } catch (error) {
      if (isOutage(error) || isSecondTry) return this.#fail(batch, error);
      // One at a time, a fault hurts only its cause, and a resend that raced
      // its original through another server finds it stored.
      for (const send of batch) await this.#store([send], true);
      return;
    }
    batch.forEach((send, at) => this.#answer(send, outcomes[at] as Outcome));
  }

  /** Later frames of these sockets would overtake the failed, so they are cut off. */
  #fail(batch: Waiting[], error: unknown): void {
    const refusal = toRefusal(error, this.ctx.log);
    for (const send of batch) this.#answer(send, { refusal });
    for (const { origin } of batch) {
      this.#cutOff.add(origin);
      origin.close('restart');
    }
  }

  #answer({ origin, clientId }: Waiting, outcome: Outcome): void {
    if ('deliveries' in outcome) {
      for (const [userIds, frame] of outcome.deliveries) {
        this.ctx.bus.publish(userIds, frame);
      }
    } else if ('resent' in outcome) {
      origin.send({ type: 'message', message: outcome.resent });
    } else {
      const body = outcome.refusal.toBody(origin.language);
      origin.send({ type: 'refused', clientId, ...body });
    }
  }
}

const lanesOf = perServer(ctx =>
  Array.from(
    { length: ctx.settings.databaseUrl ? POSTGRES_LANES : 1 },
    () => new Lane(ctx),
  ),
);

/** Resolves once the frame is answered. One sender's are answered in order. */
export function queueSend(
  ctx: Context,
  senderId: string,
  origin: Origin,
  frame: Record<string, unknown>,
): Promise<void> {
  const parsed = parseInput(messageInput, frame);
  const input = parsed.ok
    ? parsed.value
    : new Refusal('invalid', { fields: parsed.problems });
  const clientId =
    typeof frame.clientId === 'string' ? frame.clientId.slice(0, 64) : '';
  const lanes = lanesOf(ctx);
  const lane = lanes[senderId.charCodeAt(senderId.length - 1) % lanes.length];
  return new Promise(done =>
    lane?.add({ senderId, input, origin, clientId, done }),
  );
}
