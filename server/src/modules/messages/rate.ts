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
    ctx.bus.on('frame', ({ frame }) => {
      if (frame.type === 'message' && frame.lastText !== undefined) {
        this.#windowOf(frame.message.senderId, ctx.clock.now()).sent++;
      }
    });
  }

  /** `uncounted` of their messages are accepted but not yet committed. */
  check(senderId: string, uncounted: number, now: number): Refusal | null {
    const max = this.ctx.settings.messagesPerMinute;
    const window = this.#windowOf(senderId, now);
    if (!window.refusing && window.sent + uncounted < max) return null;
    const retryAfter = secondsUntil(window.endsAt, now);
    // Frames sent behind a refused one must not overtake it as the minute ends.
    if (!window.refusing) window.endsAt = now + retryAfter * SECOND;
    window.refusing = true;
    return new Refusal('message_rate', { values: { max }, retryAfter });
  }

  #windowOf(senderId: string, now: number): Window {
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
