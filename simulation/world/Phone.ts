import { Turns } from '~/services/core';
import type { TabTopic } from '~/services/device/types';
import { TokenVault } from '~/services/session/TokenVault';
import { createFakeDevice, type FakeDevice } from '~/testing/fakeDevice';
import type { TestPerson } from '../../server/src/testing';
import { Signal, type Reception } from './Signal';
import { Tab } from './Tab';
import type { World } from './World';

/** One person's device: a disk and a connection, which outlive each run of the app. */
export class Phone {
  readonly signal: Signal;
  readonly hardware: FakeDevice;
  /** How far its clock is from the server's, in milliseconds. */
  clockError = 0;
  /** A page served over plain HTTP has none. */
  hasLocks = true;

  private runs: Tab[] = [];
  private readonly locks = new Turns();

  constructor(
    readonly world: World,
    readonly owner: TestPerson,
  ) {
    const { timeline, wire, dice, server } = world;
    this.signal = new Signal(timeline, wire, dice);
    this.hardware = createFakeDevice({
      serverUrl: server.url,
      openSocket: (_url, listener) => this.signal.openSocket(listener),
    });
  }

  get tabs(): Tab[] {
    return (this.runs = this.runs.filter(tab => tab.isAlive));
  }

  get tab(): Tab {
    const [tab] = this.tabs;
    if (!tab) throw new Error('The app is not running');
    return tab;
  }

  async signIn(): Promise<void> {
    const { token, id: userId } = this.owner;
    await new TokenVault(this.hardware.secrets).store({ token, userId });
  }

  launch(): Tab {
    const tab = new Tab(this, this.world.modules);
    this.runs.push(tab);
    this.world.onLaunch(tab);
    return tab;
  }

  kill(): void {
    this.tabs.forEach(tab => tab.kill());
  }

  setReception(reception: Reception): void {
    this.signal.reception = reception;
    if (reception === 'airplane') this.signal.silenceSockets();
    this.tabs.forEach(tab => tab.noticeNetwork(reception !== 'airplane'));
  }

  withLock<T>(name: string, task: () => Promise<T>): Promise<T> {
    return this.hasLocks ? this.locks.take(name, task) : task();
  }

  announce(from: Tab, topic: TabTopic): void {
    for (const tab of this.tabs) {
      if (tab !== from) this.world.timeline.after(2, () => tab.hear(topic));
    }
  }
}
