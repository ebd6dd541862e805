import { setImmediate } from 'node:timers/promises';
import type { TestServer } from '../../server/src/testing';

interface Event {
  at: number;
  run: () => unknown;
}

/**
 * Virtual time, which the server's clock follows. One event runs at a time, to
 * its end, so minutes pass in milliseconds and a seed always plays the same.
 */
export class Timeline {
  /** Soonest last. Events of one instant run in the order they were made. */
  private readonly events: Event[] = [];

  constructor(private readonly clock: TestServer['clock']) {
    clock.freeze();
  }

  now = (): number => this.clock.now();

  after(ms: number, run: () => unknown): () => void {
    const event = { at: this.now() + Math.ceil(ms), run };
    const index = this.events.findLastIndex(other => other.at > event.at);
    this.events.splice(index + 1, 0, event);
    return () => {
      const position = this.events.lastIndexOf(event);
      if (position >= 0) this.events.splice(position, 1);
    };
  }

  async pass(ms: number): Promise<void> {
    await this.passUntil(() => false, ms);
  }

  /** Resolves with whether the condition came true within the time. */
  async passUntil(condition: () => boolean, mostMs: number): Promise<boolean> {
    const end = this.now() + mostMs;
    await setImmediate();
    while (!condition()) {
      const event = this.events.at(-1);
      if (!event || event.at > end) {
        this.clock.advance(end - this.now());
        return false;
      }
      this.events.pop();
      this.clock.advance(event.at - this.now());
      await event.run();
      // Lets every promise that the event resolved run its course.
      await setImmediate();
    }
    return true;
  }

  /** Lets time pass until the app has finished a task. */
  async finish<T>(task: Promise<T>): Promise<T> {
    let isSettled = false;
    const settle = (): boolean => (isSettled = true);
    task.then(settle, settle);
    if (await this.passUntil(() => isSettled, 120_000)) return task;
    throw new Error('The task never finished');
  }
}

/** Delivers in the order given, however the delays fall, as TCP and disks do. */
export class InOrder {
  private lastAt = 0;

  constructor(private readonly timeline: Timeline) {}

  after(ms: number, run: () => unknown): void {
    const now = this.timeline.now();
    this.lastAt = Math.max(this.lastAt, now + ms);
    this.timeline.after(this.lastAt - now, run);
  }
}
