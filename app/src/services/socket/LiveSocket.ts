import {
  closeCodes,
  limits,
  socketPath,
  type ClientFrame,
  type ServerFrame,
} from '@doorstep/contract';
import type { Api } from '../api/Api';
import type { Device, SocketLink } from '../device/types';
import { backoffMs } from '../util/backoff';
import { Observable, whenTrue, type Cancel } from '../util/Observable';

const SILENCE_BEFORE_PING_MS = 20_000;
const PONG_DEADLINE_MS = 10_000;
const QUICK_PONG_DEADLINE_MS = 1500;

export interface SocketOptions {
  device: Device;
  api: Api;
  token: string;
  onFrame(frame: ServerFrame): void;
  onTokenRejected(): void;
}

/** Keeps one socket open to the server, and replaces it at any doubt. */
export class LiveSocket {
  readonly isReady = new Observable(false);
  /** Unlike "not ready", false while a connection is merely being set up. */
  readonly isOffline = new Observable(false);

  private link: SocketLink | null = null;
  /** Tells the current attempt's events from those of an abandoned one. */
  private attempt = 0;
  private failures = 0;
  private cancelTimer?: Cancel;
  private stopWatching: Cancel[] = [];

  constructor(private readonly options: SocketOptions) {}

  start(): void {
    const { hasNetwork, isInForeground } = this.options.device;
    this.stopWatching = [
      hasNetwork.subscribe(() => this.connect()),
      whenTrue(isInForeground, () => this.probe()),
    ];
    this.connect();
  }

  stop(): void {
    this.stopWatching.forEach(stop => stop());
    this.hangUp();
  }

  /** Returns false where the frame could not be handed to the network. */
  send(frame: ClientFrame): boolean {
    return this.isReady.get() && this.write(frame);
  }

  /** Finds out quickly whether a socket that looks open still is. */
  probe(): void {
    if (this.isReady.get()) this.ping(QUICK_PONG_DEADLINE_MS);
    else if (!this.link) this.connect();
  }

  private connect(): void {
    const { device, api } = this.options;
    this.hangUp();
    const attempt = this.attempt;
    const ifCurrent =
      <Args extends unknown[]>(handle: (...args: Args) => void) =>
      (...args: Args): void => {
        if (attempt === this.attempt) handle(...args);
      };
    const fail = ifCurrent(() => this.retryLater());
    const open = ifCurrent(() => {
      this.after(limits.callTimeoutMs, fail);
      const url = api.urlOf(socketPath).replace(/^http/, 'ws');
      this.link = device.openSocket(url, {
        onOpen: ifCurrent(() => this.sayHello()),
        onText: ifCurrent(text => this.receive(JSON.parse(text))),
        onClose: ifCurrent(code => this.onClose(code)),
      });
    });

    if (device.hasNetwork.get()) return open();
    // A device can be wrong about having no network, as with some VPNs.
    this.isOffline.set(true);
    api.call('getHealth').then(open, fail);
  }

  private sayHello(): void {
    const { token, api } = this.options;
    this.write({ type: 'hello', token, language: api.language() });
  }

  private receive(frame: ServerFrame): void {
    this.after(SILENCE_BEFORE_PING_MS, () => this.ping(PONG_DEADLINE_MS));
    if (frame.type === 'ready') {
      this.failures = 0;
      this.isOffline.set(false);
      this.isReady.set(true);
    }
    this.options.onFrame(frame);
  }

  private onClose(code: number): void {
    if (code !== closeCodes.unauthenticated) return this.retryLater();
    this.hangUp();
    this.options.onTokenRejected();
  }

  private ping(deadlineMs: number): void {
    this.after(deadlineMs, () => this.connect());
    this.write({ type: 'ping' });
  }

  private write(frame: ClientFrame): boolean {
    this.link?.send(JSON.stringify(frame));
    return this.link !== null;
  }

  private retryLater(): void {
    // A socket that drops is not yet an outage; one that cannot be opened is.
    if (!this.isReady.get()) this.isOffline.set(true);
    this.hangUp();
    const delay = backoffMs(++this.failures, this.options.device.random);
    this.after(delay, () => this.connect());
  }

  private hangUp(): void {
    this.attempt++;
    this.cancelTimer?.();
    this.link?.close();
    this.link = null;
    this.isReady.set(false);
  }

  /** The socket only ever waits for one thing, so each timer replaces the last. */
  private after(ms: number, run: () => void): void {
    this.cancelTimer?.();
    this.cancelTimer = this.options.device.timers.after(ms, run);
  }
}
