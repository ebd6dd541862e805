import type { Device } from '../device/types';
import { Observable } from '../util/Observable';

const PREFERENCE = 'clockOffset';
const HEADER_PRECISION_MS = 1000;

/** The server's time, as learnt from the Date header of its answers. */
export class ServerClock {
  /** How far the server is ahead of this device, in milliseconds. */
  readonly offset: Observable<number>;

  constructor(private readonly device: Pick<Device, 'timers' | 'preferences'>) {
    this.offset = new Observable(Number(device.preferences.get(PREFERENCE)));
  }

  now = (): number => this.device.timers.now() + this.offset.get();

  /** Corrects the offset only where the header proves it wrong, so it stays steady. */
  learn(dateHeader: string, askedAt: number): void {
    const stamped = Date.parse(dateHeader);
    if (Number.isNaN(stamped)) return;
    const least = stamped - this.device.timers.now();
    const most = stamped + HEADER_PRECISION_MS - askedAt;
    if (this.offset.get() >= least && this.offset.get() <= most) return;
    this.offset.set(least);
    this.device.preferences.set(PREFERENCE, String(least));
  }
}
