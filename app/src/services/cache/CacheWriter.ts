import type { Shelf, Timers } from '../device/types';
import type { Cancel } from '../util/Observable';

const DELAY_MS = 250;

/**
 * Gathers a burst of changes into one write per key. A write that fails is
 * dropped: the server still has the data.
 */
export class CacheWriter {
  private readonly waiting = new Map<string, () => unknown>();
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
      this.shelf.set(key, JSON.stringify(read())).catch(() => {});
    }
    this.waiting.clear();
  };

  stop(): void {
    this.isStopped = true;
    this.cancelTimer?.();
    this.waiting.clear();
  }
}
