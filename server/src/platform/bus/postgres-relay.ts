import { setImmediate as nextTurn } from 'node:timers/promises';
import pg from 'pg';
import { connectionOptions } from '../database/postgres';
import { newId } from '../ids';
import type { Log } from '../log';
import { Semaphore } from '../semaphore';
import type { Bus, BusEvent, Relay } from './bus';
import { packetReader, senderOf, toPackets } from './packets';
import { Receipts } from './receipts';

const BEAT_MS = 1000;
const LULL_MS = 20;
const MOST_SILENT_BEATS = 5;
const QUERY_TIMEOUT_MS = 5000;

const GAP: BusEvent = ['gap', null];
const isFrame = ([topic]: BusEvent): boolean => topic === 'frame';

/**
 * Any role that can connect to the database may listen and notify on any
 * channel. So its name is random, and known only to whoever reads our tables.
 */
const CHANNEL = `(select name from "eventChannel")`;

/**
 * Events cross by LISTEN/NOTIFY, which keeps nothing for later. So wherever one
 * may have been lost, the servers concerned hear `gap` instead:
 * - this one, when it listens again after losing its connection;
 * - the others, when this one can send again after a failure;
 * - all, when one falls silent, as it may have died between commit and NOTIFY.
 */
export class PostgresRelay implements Relay {
  readonly #id = newId();
  readonly #options: pg.ClientConfig;
  readonly #sender: pg.Pool;
  readonly #receipts = new Receipts();
  readonly #turns = new Semaphore(1);
  /** Beats since each server was last heard, this one included. */
  readonly #silence = new Map<string, number>();
  #listener: pg.Client | null = null;
  #connecting: Promise<void> | null = null;
  #pending: BusEvent[] = [];
  #nextBatch: Promise<void> | null = null;
  #lostEvents = false;
  #timer?: NodeJS.Timeout;
  #lull?: NodeJS.Timeout;

  constructor(
    url: string,
    private readonly bus: Bus,
    private readonly log: Log,
  ) {
    this.#options = {
      ...connectionOptions(url),
      query_timeout: QUERY_TIMEOUT_MS,
    };
    // A connection of its own, so that events never queue behind queries.
    this.#sender = new pg.Pool({ ...this.#options, max: 1 });
    this.#sender.on('error', () => {});
  }

  get listening(): boolean {
    return this.#listener !== null;
  }

  async start(): Promise<void> {
    await this.#listen();
    await this.#sendSoon();
    this.#timer = setInterval(() => this.#beat(), BEAT_MS);
  }

  send(event: BusEvent): void {
    this.#pending.push(event);
    if (!isFrame(event) || this.#silence.size > 1) return void this.#sendSoon();
    // Probably nobody needs it, and a newcomer's greeting sends it at once.
    this.#lull ??= setTimeout(() => void this.#sendSoon(), LULL_MS);
  }

  async flush(): Promise<void> {
    const others = new Set(this.#silence.keys());
    others.delete(this.#id);
    const heard = others.size > 0 && this.#receipts.askOf(others);
    await Promise.all([this.#sendSoon(), heard]);
  }

  async close(): Promise<void> {
    clearInterval(this.#timer);
    await this.#connecting;
    await this.#sendSoon();
    await this.#turns.run(() => this.#sendPending(true));
    const listener = this.#listener;
    this.#listener = null;
    await Promise.all([listener?.end(), this.#sender.end()]);
  }

  /** All that is emitted until the batch leaves goes with it. */
  #sendSoon(): Promise<void> {
    return (this.#nextBatch ??= this.#turns.run(async () => {
      await nextTurn();
      this.#nextBatch = null;
      await this.#sendPending(false);
    }));
  }

  async #sendPending(last: boolean): Promise<void> {
    let events = this.#lostEvents ? [GAP, ...this.#pending] : this.#pending;
    this.#pending = [];
    const receipts = this.#receipts.takeNews();
    clearTimeout(this.#lull);
    this.#lull = undefined;
    if (events.some(isFrame) && (await this.#isAlone())) {
      events = events.filter(event => !isFrame(event));
      const isBeatDue = this.#silence.get(this.#id) !== 0;
      if (events.length === 0 && !isBeatDue && !last) return;
    }
    try {
      await this.#sender.query({
        name: 'notify',
        text: `select count(pg_notify(${CHANNEL}, packet)) from unnest($1::text[]) packet`,
        values: [toPackets(this.#id, { events, last, ...receipts })],
      });
      this.#lostEvents = false;
    } catch {
      this.#lostEvents = events.length > 0;
    }
  }

  /**
   * Every listener shares one lock, from before it serves any socket. So whoever
   * gets it alone knows that no other server needs what is committed so far.
   */
  async #isAlone(): Promise<boolean> {
    if (this.#silence.size > 1) return false;
    const answer = await this.#listener
      ?.query({
        name: 'alone',
        text: `select pg_try_advisory_xact_lock(hashtext(${CHANNEL})) as alone`,
      })
      .catch(() => null);
    return answer?.rows[0].alone === true;
  }

  async #listen(): Promise<void> {
    const client = new pg.Client({
      ...this.#options,
      application_name: 'doorstep listener',
    });
    client.on('error', () => this.#drop(client));
    const read = packetReader();
    client.on('notification', ({ payload = '' }) => this.#hear(payload, read));
    try {
      await client.connect();
      const { rows } = await client.query(
        `select ${CHANNEL} as channel, pg_advisory_lock_shared(hashtext(${CHANNEL}))`,
      );
      await client.query(`listen ${rows[0].channel}`);
    } catch (error) {
      void client.end();
      throw error;
    }
    this.#listener = client;
    this.#silence.clear();
    this.#silence.set(this.#id, 0);
  }

  #drop(client: pg.Client): void {
    if (this.#listener !== client) return;
    this.#listener = null;
    client.connection.stream.destroy();
    this.log.warn('Events from other servers are cut off; reconnecting');
  }

  #hear(packet: string, read: ReturnType<typeof packetReader>): void {
    const sender = senderOf(packet);
    // A newcomer has to know of this server too, to notice if it dies.
    if (!this.#silence.has(sender) && this.listening) void this.#sendSoon();
    this.#silence.set(sender, 0);
    if (sender === this.#id) return;
    const batch = read(packet);
    if (!batch) return;
    if (batch.last) this.#silence.delete(sender);
    for (const event of batch.events) this.bus.deliver(event);
    this.#receipts.hear(sender, batch);
    if (this.#receipts.hasNews) void this.#sendSoon();
  }

  #beat(): void {
    void this.#sendSoon();
    if (!this.#listener) return this.#listenAgain();
    for (const [server, beats] of this.#silence) {
      this.#silence.set(server, beats + 1);
      if (beats < MOST_SILENT_BEATS) continue;
      if (server === this.#id) return this.#drop(this.#listener);
      this.#silence.delete(server);
      this.log.warn('Another server fell silent; apps will catch up');
      this.bus.deliver(GAP);
    }
  }

  #listenAgain(): void {
    this.#connecting ??= this.#listen()
      .then(
        () => {
          this.log.info('Events from other servers arrive again');
          this.bus.deliver(GAP);
        },
        // The next beat tries again.
        () => {},
      )
      .finally(() => (this.#connecting = null));
  }
}
