import type { Device } from '../device/types';
import { backoffMs } from './backoff';
import type { Cancel } from './Observable';

/**
 * Work that must succeed once after each request. Requests made during a run
 * share one further run, and a failure is retried until the chore is stopped.
 */
export class Chore {
  private isRunning = false;
  private isWanted = false;
  private isStopped = false;
  private failures = 0;
  private cancelRetry?: Cancel;

  constructor(
    private readonly device: Pick<Device, 'timers' | 'random'>,
    private readonly work: () => Promise<unknown>,
  ) {}

  request = (): void => {
    this.isWanted = true;
    this.cancelRetry?.();
    if (!this.isRunning) void this.run();
  };

  stop = (): void => {
    this.isStopped = true;
    this.cancelRetry?.();
  };

  private async run(): Promise<void> {
    this.isRunning = true;
    while (this.isWanted && !this.isStopped) {
      this.isWanted = false;
      try {
        await this.work();
        this.failures = 0;
      } catch {
        if (this.isWanted || this.isStopped) continue;
        this.cancelRetry = this.device.timers.after(
          backoffMs(++this.failures, this.device.random),
          this.request,
        );
      }
    }
    this.isRunning = false;
  }
}
