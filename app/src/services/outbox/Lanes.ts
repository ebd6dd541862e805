import { ApiError } from '../api/ApiError';
import type { Device } from '../device/types';
import { backoffMs } from '../util/backoff';
import type { Cancel } from '../util/Observable';
import type { Reason } from './types';

interface Lane {
  isBusy: boolean;
  failures: number;
  postponement: Reason | null;
  cancelRest: Cancel | null;
}

/** Lets each lane make one attempt at a time, and rests it after a failure. */
export class Lanes {
  private readonly lanes = new Map<string, Lane>();
  private wakeUps = 0;
  private isStopped = false;

  constructor(
    private readonly device: Device,
    private readonly onChange: () => void,
  ) {}

  isFree(name: string): boolean {
    const lane = this.lanes.get(name);
    return !lane?.isBusy && !lane?.cancelRest;
  }

  isBusy(name: string): boolean {
    return this.lanes.get(name)?.isBusy ?? false;
  }

  isStalled(name: string): boolean {
    return (this.lanes.get(name)?.failures ?? 0) > 0;
  }

  postponementOf(name: string): Reason | null {
    return this.lanes.get(name)?.postponement ?? null;
  }

  async run(name: string, attempt: () => Promise<void>): Promise<void> {
    const failures = this.lanes.get(name)?.failures ?? 0;
    const lane: Lane = {
      isBusy: true,
      failures,
      postponement: null,
      cancelRest: null,
    };
    const wakeUps = this.wakeUps;
    this.lanes.set(name, lane);
    try {
      await attempt();
      this.lanes.delete(name);
    } catch (error) {
      lane.isBusy = false;
      lane.failures++;
      this.rest(lane, error, wakeUps !== this.wakeUps);
    }
    this.onChange();
  }

  /** The connection is back: end every rest that the server did not ask for. */
  wake = (): void => {
    this.wakeUps++;
    for (const lane of this.lanes.values()) {
      if (!lane.postponement) this.endRest(lane);
    }
    this.onChange();
  };

  /** Forgets the failures of lanes that have emptied. */
  keepOnly(names: Set<string>): void {
    for (const [name, lane] of this.lanes) {
      if (names.has(name) || lane.isBusy) continue;
      this.endRest(lane);
      this.lanes.delete(name);
    }
  }

  stop(): void {
    this.isStopped = true;
    this.lanes.forEach(lane => this.endRest(lane));
  }

  private rest(lane: Lane, error: unknown, wasWoken: boolean): void {
    if (this.isStopped) return;
    let delay = wasWoken ? 0 : backoffMs(lane.failures, this.device.random);
    if (error instanceof ApiError && error.retryAfter !== undefined) {
      lane.postponement = { code: error.code, message: error.message };
      delay = Math.max(delay, error.retryAfter * 1000);
    }
    lane.cancelRest = this.device.timers.after(delay, () => {
      lane.cancelRest = null;
      this.onChange();
    });
  }

  private endRest(lane: Lane): void {
    lane.cancelRest?.();
    lane.cancelRest = null;
  }
}
