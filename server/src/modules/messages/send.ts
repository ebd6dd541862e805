// The send rule, over a batch: each message is judged alone, in order, and all
// that pass are stored together.
import {
  type ErrorCode,
  limits,
  type MessageInput,
  shorten,
} from '@doorstep/contract';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/database/database';
import { newId } from '../../platform/ids';
import { Refusal } from '../../platform/refusal';
import { attachFile } from '../files';
import { isShown, readOnlyReason } from './access';
import { findCited } from './open';
import { type MessageRow, periodOf, type Quote } from './records';
import {
  findByClientIds,
  insertMessages,
  lockSides,
  saveSides,
  type Side,
} from './send-queries';
import { MAIL_DELAY_MS } from './unread-mail';

/** All that the rule needs of a server, which another thread can have too. */
export type Surroundings = Pick<Context, 'clock' | 'modules'>;

export interface Send {
  senderId: string;
  input: MessageInput;
  /** How many of their messages this batch may store. */
  allowance: number;
}

export interface Stored {
  row: MessageRow;
  communityId: string;
  /** Null for a resend. */
  news: {
    senderName: string;
    recipient: Pick<Side, 'userId' | 'language' | 'unread' | 'revision'>;
    wantsPush: boolean;
  } | null;
}

/** Plain data, as it may cross between threads. */
export type Outcome = Stored | ErrorCode;

/** Longer than an excerpt, so that a code across the cut is still masked. */
const QUOTE_LENGTH = 4 * limits.preview;

function newsFor(recipient: Side, sender: Side): Stored['news'] {
  const { userId, language, unread, revision } = recipient;
  return {
    senderName: sender.displayName,
    recipient: { userId, language, unread, revision },
    wantsPush: Boolean(recipient.notifyMessages && !recipient.muted),
  };
}

class Batch {
  readonly #sides = new Map<string, Side[]>();
  /** By sender and clientId: those stored before, and those of this batch. */
  readonly #known = new Map<string, MessageRow>();
  readonly #sentBy = new Map<string, number>();
  readonly #accepted: MessageRow[] = [];
  readonly #touched = new Set<Side>();
  #now = 0;

  constructor(
    private readonly ctx: Surroundings,
    private readonly tx: Tx,
  ) {}

  async load(inputs: MessageInput[]): Promise<void> {
    const { ctx, tx } = this;
    const clientIds = inputs.map(input => input.clientId);
    const conversationIds = inputs.map(input => input.conversationId);
    const sides = await lockSides(tx, conversationIds, clientIds);
    for (const side of sides) {
      this.#sides.set(side.id, [...(this.#sides.get(side.id) ?? []), side]);
    }
    if (sides[0]?.resent) {
      for (const row of await findByClientIds(tx, clientIds)) {
        this.#known.set(row.senderId + row.clientId, row);
      }
    }
    this.#now = ctx.clock.now();
  }

  async judge({ senderId, input, allowance }: Send): Promise<Outcome> {
    const sides = this.#sides.get(input.conversationId);
    const sender = sides?.find(side => side.userId === senderId);
    const recipient = sides?.find(side => side !== sender);
    if (!sender || !recipient || !isShown(sender)) return 'not_found';
    const { communityId } = sender;

    // Before any other check: what was stored stays confirmed, whatever happened since.
    const stored = this.#known.get(senderId + input.clientId);
    if (stored) {
      return stored.conversationId === sender.id
        ? { row: stored, communityId, news: null }
        : 'client_id_reused';
    }
    const reason = readOnlyReason(sender, recipient);
    if (reason) return reason;
    const sent = this.#sentBy.get(senderId) ?? 0;
    if (sent >= allowance) return 'message_rate';

    const row: MessageRow = {
      id: newId(),
      conversationId: sender.id,
      senderId,
      clientId: input.clientId,
      text: input.text ?? null,
      imageUrl: input.imageUrl ?? null,
      about: input.about ? await this.#quote(sender, input) : null,
      removed: null,
      sentAt: Math.max(this.#now, sender.stamp + 1),
      changedAt: null,
    };
    const refusal = row.imageUrl && (await this.#attachPhoto(row));
    if (refusal) return refusal;
    this.#sentBy.set(senderId, sent + 1);
    this.#accept(row, sender, recipient);
    return { row, communityId, news: newsFor(recipient, sender) };
  }

  async save(): Promise<void> {
    if (this.#accepted.length === 0) return;
    await insertMessages(this.tx, this.#accepted);
    await saveSides(this.tx, [...this.#touched]);
  }

  #accept(row: MessageRow, sender: Side, recipient: Side): void {
    this.#accepted.push(row);
    this.#known.set(row.senderId + row.clientId, row);
    if (recipient.unread++ === 0) recipient.mailAt = row.sentAt + MAIL_DELAY_MS;
    for (const side of [sender, recipient]) {
      side.stamp = side.lastMessageAt = row.sentAt;
      side.period = periodOf(row.sentAt);
      side.revision++;
      this.#touched.add(side);
    }
  }

  /** A post deleted while the message waited offline costs it only the quote. */
  async #quote(sender: Side, { about }: MessageInput): Promise<string | null> {
    const post = await findCited(this.ctx, this.tx, sender, about);
    if (!post || !about) return null;
    const text = shorten(post.title ?? post.text, QUOTE_LENGTH);
    return JSON.stringify({ ...about, text } satisfies Quote);
  }

  async #attachPhoto(row: MessageRow): Promise<ErrorCode | null> {
    const record = { type: 'message', id: row.id } as const;
    const rules = { ownerId: row.senderId };
    try {
      await attachFile(this.ctx, this.tx, record, row.imageUrl, rules);
      return null;
    } catch (error) {
      if (error instanceof Refusal) return error.code;
      throw error;
    }
  }
}

/** One outcome for each send, to act on once the transaction has committed. */
export async function storeMessages(
  ctx: Surroundings,
  tx: Tx,
  sends: Send[],
): Promise<Outcome[]> {
  const batch = new Batch(ctx, tx);
  await batch.load(sends.map(send => send.input));
  const outcomes: Outcome[] = [];
  for (const send of sends) outcomes.push(await batch.judge(send));
  await batch.save();
  return outcomes;
}
