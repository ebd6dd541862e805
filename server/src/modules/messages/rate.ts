import { MINUTE, SECOND, secondsUntil } from '../../platform/clock';
import { type Context, perServer } from '../../platform/context';
import { Refusal } from '../../platform/refusal';

interface Window {
  endsAt: number;
  sent: number;
  refusing: boolean;
}

/** Counts each sender's messages, in minutes that start at their first. */
class MessageRate {
  /** Oldest first. */
  readonly #windows = new Map<string, Window>();

  constructor(private readonly ctx: Context) {
    // Every server hears of every new message, so they all keep the same count.
    ctx.bus.on('frame', ({ frame }, isOwn) => {
      if (!isOwn && frame.type === 'message' && frame.lastText !== undefined) {
        this.count(frame.message.senderId);
      }
    });
  }

  count(senderId: string): void {
    this.#windowOf(senderId).sent++;
  }

  /** How many more they may send now. */
  allowanceOf(senderId: string): number {
    const { refusing, sent } = this.#windowOf(senderId);
    return refusing ? 0 : this.ctx.settings.messagesPerMinute - sent;
  }

  /** For a message that went past their allowance. */
  refuse(senderId: string): Refusal {
    const now = this.ctx.clock.now();
    const max = this.ctx.settings.messagesPerMinute;
    const window = this.#windowOf(senderId, now);
    // The minute may have ended while the message was being judged.
    const isFull = window.refusing || window.sent >= max;
    const retryAfter = isFull ? secondsUntil(window.endsAt, now) : 1;
    // Frames sent behind a refused one must not overtake it as the minute ends.
    if (!window.refusing) window.endsAt = now + retryAfter * SECOND;
    window.refusing = true;
    return new Refusal('message_rate', { values: { max }, retryAfter });
  }

  #windowOf(senderId: string, now = this.ctx.clock.now()): Window {
    const known = this.#windows.get(senderId);
    if (known && now < known.endsAt) return known;
    this.#windows.delete(senderId);
    for (const [userId, { endsAt }] of this.#windows) {
      if (now < endsAt) break;
      this.#windows.delete(userId);
    }
    const window = { endsAt: now + MINUTE, sent: 0, refusing: false };
    this.#windows.set(senderId, window);
    return window;
  }
}

export const messageRateOf = perServer(ctx => new MessageRate(ctx));
