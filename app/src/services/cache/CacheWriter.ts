import type { Shelf, Timers } from '../device/types';
import type { Cancel } from '../util/Observable';

const DELAY_MS = 250;

/** Gathers a burst of changes into one write per key. A write that fails joins the next burst. */
export class CacheWriter {
  private readonly waiting = new Map<string, () => unknown>();
  private readonly underWay = new Set<() => unknown>();
  private cancelTimer: Cancel | null = null;
  private isStopped = false;

  constructor(
    private readonly shelf: Shelf,
    private readonly timers: Timers,
  ) {}

  saveSoon(key: string, read: () => unknown): void {
    if (this.isStopped) return;
    this.waiting.set(key, read);
    this.cancelTimer ??= this.timers.after(DELAY_MS, this.flush);
  }

  remove(key: string): void {
    this.waiting.delete(key);
    this.shelf.remove(key).catch(() => {});
  }

  flush = (): void => {
    this.cancelTimer?.();
    this.cancelTimer = null;
    for (const [key, read] of this.waiting) {
      if (this.underWay.has(read)) continue;
      this.underWay.add(read);
      this.shelf
        .set(key, JSON.stringify(read()))
        .then(() => this.waiting.get(key) === read && this.waiting.delete(key))
        .catch(() => {})
        .finally(() => this.underWay.delete(read));
    }
  };

  stop(): void {
    this.isStopped = true;
    this.cancelTimer?.();
    this.waiting.clear();
  }
}
