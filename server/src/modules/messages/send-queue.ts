// Group commit: all that arrives while one batch is being stored forms the
// next, so that the cost of a transaction and its fsync is shared.
import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  messageInput,
  type MessageInput,
  parseInput,
} from '@doorstep/contract';
import { type Context, perServer } from '../../platform/context';
import { isOutage } from '../../platform/database/outage';
import { Refusal, toRefusal } from '../../platform/refusal';
import { type Answer, answerAll, type Asker, type Origin } from './answers';
import { messageRateOf } from './rate';
import type { Outcome, Stored } from './send';
import { sendThreadOf } from './send-thread';

interface Waiting extends Asker {
  senderId: string;
  /** A refusal here keeps its place among the sender's answers. */
  input: MessageInput | Refusal;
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
    let storing: Promise<Answer<Waiting>[]> | undefined;
    while (storing || this.#waiting.length > 0) {
      if (!storing) await this.#gather();
      const answers = await (storing ?? this.#storeNext());
      storing = undefined;
      if (this.#waiting.length > 0 && sendThreadOf(this.ctx).isReady) {
        // The next sets off first, and is stored while this one is answered.
        storing = this.#storeNext();
        await new Promise(resolve => process.nextTick(resolve));
      }
      await answerAll(this.ctx, answers);
      for (const [send, answer] of answers) {
        if (answer instanceof Refusal && this.#cutOff.has(send.origin)) {
          send.origin.close('restart');
        }
        send.done();
      }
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

  #storeNext(): Promise<Answer<Waiting>[]> {
    return this.#store(this.#waiting.splice(0, MOST_IN_BATCH));
  }

  async #store(
    all: Waiting[],
    isSecondTry = false,
  ): Promise<Answer<Waiting>[]> {
    const batch = all.filter(send => {
      const isDropped = this.#cutOff.has(send.origin);
      if (isDropped) send.done();
      return !isDropped;
    });
    try {
      return await this.#judge(batch);
    } catch (error) {
      if (isOutage(error) || isSecondTry) return this.#fail(batch, error);
    }
    // One at a time, a fault hurts only its cause, and a resend that raced
    // its original through another server finds it stored.
    const answers: Answer<Waiting>[] = [];
    for (const send of batch)
      answers.push(...(await this.#store([send], true)));
    return answers;
  }

  async #judge(batch: Waiting[]): Promise<Answer<Waiting>[]> {
    const { ctx } = this;
    const rate = messageRateOf(ctx);
    const sends = batch.flatMap(({ senderId, input }) =>
      input instanceof Refusal
        ? []
        : { senderId, input, allowance: rate.allowanceOf(senderId) },
    );
    const outcomes =
      sends.length > 0 ? await sendThreadOf(ctx).store(sends) : [];

    function settle({ senderId, input }: Waiting): Stored | Refusal {
      if (input instanceof Refusal) return input;
      const outcome = outcomes.shift() as Outcome;
      if (outcome === 'message_rate') return rate.refuse(senderId);
      if (typeof outcome === 'string') return new Refusal(outcome);
      if (outcome.news) rate.count(senderId);
      return outcome;
    }
    return batch.map(send => [send, settle(send)]);
  }

  /** Later frames of these sockets would overtake the failed, so they are cut off. */
  #fail(batch: Waiting[], error: unknown): Answer<Waiting>[] {
    const refusal = toRefusal(error, this.ctx.log);
    for (const { origin } of batch) this.#cutOff.add(origin);
    return batch.map(send => [send, refusal]);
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
