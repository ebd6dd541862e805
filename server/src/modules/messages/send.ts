// The send rule, over a batch: each message is judged alone, in order, and all
// that pass are stored together.
import {
  limits,
  type Message,
  type MessageInput,
  type ServerFrame,
  shorten,
} from '@doorstep/contract';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/database/database';
import { newId } from '../../platform/ids';
import { Refusal } from '../../platform/refusal';
import { attachFile } from '../files';
import {
  accessCodeMask,
  buildNotification,
  type CodeMask,
} from '../notifications';
import { isShown, readOnlyReason } from './access';
import { findCited } from './open';
import { messageRateOf } from './rate';
import {
  type MessageRow,
  type Quote,
  toMessage,
  toUnreadCount,
} from './records';
import {
  findByClientIds,
  insertMessages,
  lockSides,
  saveSides,
  type Side,
} from './send-queries';
import { MAIL_DELAY_MS } from './unread-mail';

export interface Send {
  senderId: string;
  /** A refusal here keeps its place among the sender's answers. */
  input: MessageInput | Refusal;
}

export type Outcome =
  | { refusal: Refusal }
  | { resent: Message }
  | { deliveries: [userIds: string[], frame: ServerFrame][] };

/** Longer than an excerpt, so that a code across the cut is still masked. */
const QUOTE_LENGTH = 4 * limits.preview;

function deliveriesOf(
  row: MessageRow,
  sender: Side,
  recipient: Side,
  mask: CodeMask,
): Outcome {
  const to = [recipient.userId];
  const message = toMessage(row, mask);
  const lastText = mask.preview(row.text ?? '');
  const deliveries: [string[], ServerFrame][] = [
    [[sender.userId, ...to], { type: 'message', message, lastText }],
    [to, { type: 'unread', ...toUnreadCount(recipient) }],
  ];
  if (recipient.notifyMessages && !recipient.muted) {
    const notification = buildNotification(
      {
        kind: 'message',
        id: row.id,
        communityId: sender.communityId,
        targetId: sender.id,
        actorId: sender.userId,
        actorName: sender.displayName,
      },
      { language: recipient.language, mask },
    );
    deliveries.push([to, { type: 'push', notification }]);
  }
  return { deliveries };
}

class Batch {
  readonly #sides = new Map<string, Side[]>();
  readonly #masks = new Map<string, CodeMask>();
  /** By sender and clientId: those stored before, and those of this batch. */
  readonly #known = new Map<string, MessageRow>();
  readonly #sentBy = new Map<string, number>();
  readonly #accepted: MessageRow[] = [];
  readonly #touched = new Set<Side>();
  #now = 0;

  constructor(
    private readonly ctx: Context,
    private readonly tx: Tx,
  ) {}

  async load(inputs: MessageInput[]): Promise<void> {
    const { ctx, tx } = this;
    const clientIds = inputs.map(input => input.clientId);
    const conversationIds = inputs.map(input => input.conversationId);
    const sides = await lockSides(tx, conversationIds, clientIds);
    for (const side of sides) {
      const { id, communityId } = side;
      this.#sides.set(id, [...(this.#sides.get(id) ?? []), side]);
      if (this.#masks.has(communityId)) continue;
      this.#masks.set(communityId, await accessCodeMask(ctx, tx, communityId));
    }
    if (sides[0]?.resent) {
      for (const row of await findByClientIds(tx, clientIds)) {
        this.#known.set(row.senderId + row.clientId, row);
      }
    }
    this.#now = ctx.clock.now();
  }

  async judge({ senderId, input }: Send): Promise<Outcome> {
    if (input instanceof Refusal) return { refusal: input };
    const sides = this.#sides.get(input.conversationId);
    const sender = sides?.find(side => side.userId === senderId);
    const recipient = sides?.find(side => side !== sender);
    const mask = sender && this.#masks.get(sender.communityId);
    if (!sender || !recipient || !mask || !isShown(sender)) {
      return { refusal: new Refusal('not_found') };
    }

    // Before any other check: what was stored stays confirmed, whatever happened since.
    const stored = this.#known.get(senderId + input.clientId);
    if (stored) {
      return stored.conversationId === sender.id
        ? { resent: toMessage(stored, mask) }
        : { refusal: new Refusal('client_id_reused') };
    }
    const reason = readOnlyReason(sender, recipient);
    if (reason) return { refusal: new Refusal(reason) };
    const sent = this.#sentBy.get(senderId) ?? 0;
    const tooFast = messageRateOf(this.ctx).check(senderId, sent, this.#now);
    if (tooFast) return { refusal: tooFast };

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
    if (refusal) return { refusal };
    this.#sentBy.set(senderId, sent + 1);
    this.#accept(row, sender, recipient);
    return deliveriesOf(row, sender, recipient, mask);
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

  async #attachPhoto(row: MessageRow): Promise<Refusal | null> {
    const record = { type: 'message', id: row.id } as const;
    const rules = { ownerId: row.senderId };
    try {
      await attachFile(this.ctx, this.tx, record, row.imageUrl, rules);
      return null;
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
  }
}

/** One outcome for each send, to act on once the transaction has committed. */
export async function storeMessages(
  ctx: Context,
  tx: Tx,
  sends: Send[],
): Promise<Outcome[]> {
  const batch = new Batch(ctx, tx);
  await batch.load(
    sends.flatMap(({ input }) => (input instanceof Refusal ? [] : input)),
  );
  const outcomes: Outcome[] = [];
  for (const send of sends) outcomes.push(await batch.judge(send));
  await batch.save();
  return outcomes;
}
