import type { Selectable } from 'kysely';
import { type Clock, DAY, MINUTE, SECOND } from '../clock';
import type { Db, Tx } from '../database/database';
import { insertRows } from '../database/rows';
import type { Tables } from '../database/tables';
import { newId } from '../ids';
import type { Log } from '../log';
import { Semaphore } from '../semaphore';
import {
  isRejectedRecipient,
  isServerDown,
  type Mail,
  type MailTransport,
  SMTP_CONNECTIONS,
} from './transport';

// Anyone may ask for sign-in links, so a flood of them must not delay an alert.
const LANES = ['alert', 'link', 'ordinary'] as const;
type Lane = (typeof LANES)[number];

export interface QueuedMail extends Mail {
  /** A lane waits until those before it are empty. */
  lane?: Lane;
  /** Dropped if still unsent by then. Three days by default. */
  expiresAt?: number;
}

type Row = Selectable<Tables['mailQueue']>;

/** How long a mail stays with a server that may have died sending it. */
const LEASE_MS = 2 * MINUTE;
const FIRST_RETRY_MS = 10 * SECOND;
const LONGEST_RETRY_MS = 10 * MINUTE;

export class MailQueue {
  readonly #turns = new Semaphore(1);
  #wokenAgain = false;
  #stopped = false;

  constructor(
    private readonly db: Db,
    private readonly clock: Clock,
    private readonly log: Log,
    private readonly transport: MailTransport | null,
  ) {}

  /** False where the host has set no mail server. */
  get enabled(): boolean {
    return this.transport !== null;
  }

  /** Stored with the caller's transaction, and sent once that commits. */
  async enqueue(tx: Tx, mails: QueuedMail[]): Promise<void> {
    if (!this.enabled || mails.length === 0) return;
    const now = this.clock.now();
    const rows = mails.map(({ to, lane, expiresAt, ...content }) => ({
      id: newId(),
      recipient: to,
      content: JSON.stringify(content),
      lane: lane ?? 'ordinary',
      attempts: 0,
      dueAt: now,
      expiresAt: expiresAt ?? now + 3 * DAY,
    }));
    await insertRows(tx, 'mailQueue', rows).execute();
    tx.afterCommit(() => this.wake());
  }

  async discardFor(tx: Tx, address: string): Promise<void> {
    await tx.deleteFrom('mailQueue').where('recipient', '=', address).execute();
  }

  /** Starts sending what is due, without waiting for it. */
  wake(): void {
    void this.flush();
  }

  /** Resolves once all that is due has been tried. */
  flush(): Promise<void> {
    this.#wokenAgain = true;
    return this.#turns.run(() =>
      this.#sendAllDue().catch(err =>
        this.log.warn({ err }, 'The mail queue cannot be read'),
      ),
    );
  }

  async stop(): Promise<void> {
    this.#stopped = true;
    await this.flush();
    this.transport?.close();
  }

  async #sendAllDue(): Promise<void> {
    const { transport } = this;
    while (transport && this.#wokenAgain && !this.#stopped) {
      this.#wokenAgain = false;
      let rows: Row[] = [];
      for (const lane of LANES) {
        if (rows.length === 0) rows = await this.#claim(lane);
      }
      const answered = await Promise.all(
        rows.map(row => this.#send(transport, row)),
      );
      // A dead mail server gets one small batch at each wake, not the whole queue.
      if (answered.includes(true)) this.#wokenAgain = true;
    }
  }

  async #claim(lane: Lane): Promise<Row[]> {
    const now = this.clock.now();
    const due = this.db
      .selectFrom('mailQueue')
      .select('id')
      .where('lane', '=', lane)
      .where('dueAt', '<=', now)
      .orderBy('dueAt')
      .limit(SMTP_CONNECTIONS)
      .forUpdate()
      .skipLocked();
    return this.db
      .updateTable('mailQueue')
      .set({ dueAt: now + LEASE_MS })
      .where('id', 'in', due)
      .returningAll()
      .execute();
  }

  /** False if the mail server is down. */
  async #send(transport: MailTransport, row: Row): Promise<boolean> {
    try {
      if (row.expiresAt > this.clock.now()) {
        const content = JSON.parse(row.content) as Omit<Mail, 'to'>;
        await transport.send({ ...content, to: row.recipient }, row.id);
      }
    } catch (err) {
      this.log.warn({ err }, 'A mail was not sent: try "doorstep test-mail"');
      if (!isRejectedRecipient(err)) {
        await this.#postpone(row);
        return !isServerDown(err);
      }
    }
    await this.db.deleteFrom('mailQueue').where('id', '=', row.id).execute();
    return true;
  }

  async #postpone({ id, attempts }: Row): Promise<void> {
    const wait = Math.min(FIRST_RETRY_MS * 2 ** attempts, LONGEST_RETRY_MS);
    await this.db
      .updateTable('mailQueue')
      .set({ attempts: attempts + 1, dueAt: this.clock.now() + wait })
      .where('id', '=', id)
      .execute();
  }
}
