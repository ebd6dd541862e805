import {
  messagingOf,
  type Messaging,
  type Peer,
  type ThreadView,
} from '~/modules/messages/service';
import {
  createServices,
  Observable,
  type AppServices,
  type Device,
  type Services,
  type SyncModule,
  type Watchable,
} from '~/services/core';
import type { AccountStorage, TabTopic } from '~/services/device/types';
import type { Phone } from './Phone';
import { InOrder } from './Timeline';

const never = new Promise<never>(() => {});

/** One run of the app on a phone, or one of a browser's tabs. Once killed it does nothing more. */
export class Tab {
  isAlive = true;
  readonly app: AppServices;
  readonly isInForeground = new Observable(true);
  /** The thread on screen. */
  shown: { peer: Peer; view: Watchable<ThreadView>; close(): void } | null =
    null;

  private readonly hasNetwork: Observable<boolean>;
  private readonly listeners: [TabTopic, () => void][] = [];
  /** Sockets and locks, which the system frees when the app dies. */
  private readonly held = new Set<() => void>();

  constructor(
    readonly phone: Phone,
    modules: SyncModule[],
  ) {
    this.hasNetwork = new Observable(phone.signal.reception !== 'airplane');
    const device = this.device();
    this.app = createServices({ device, modules, language: () => 'en' });
    this.app.session.start();
  }

  get services(): Services {
    return this.app.current.get();
  }

  get messaging(): Messaging {
    return messagingOf(this.services);
  }

  get isSignedIn(): boolean {
    return this.isAlive && this.app.session.state.get().status === 'signedIn';
  }

  show(peer: Peer): Watchable<ThreadView> {
    this.shown?.close();
    const view = this.messaging.watchThread(peer);
    this.shown = { peer, view, close: view.subscribe(view.get) };
    return view;
  }

  kill(): void {
    this.isAlive = false;
    this.held.forEach(release => release());
  }

  noticeNetwork(hasNetwork: boolean): void {
    if (this.isAlive) this.hasNetwork.set(hasNetwork);
  }

  hear(topic: TabTopic): void {
    if (!this.isAlive) return;
    for (const [heard, listener] of this.listeners)
      if (heard === topic) listener();
  }

  private device(): Device {
    const { phone } = this;
    const { timeline, dice, errors } = phone.world;
    const whileAlive =
      <Args extends unknown[]>(run: (...args: Args) => void) =>
      (...args: Args): void => {
        if (this.isAlive) run(...args);
      };
    const unlessKilled = <T>(task: Promise<T>): Promise<T> =>
      task.finally(() => (this.isAlive ? undefined : never));

    return {
      ...phone.hardware,
      hasNetwork: this.hasNetwork,
      isInForeground: this.isInForeground,
      random: dice.fraction,
      reportError: error => errors.push(error),
      timers: {
        now: () => timeline.now() + phone.clockError,
        after: (ms, run) => timeline.after(ms, whileAlive(run)),
      },
      httpAdapter: config => unlessKilled(phone.signal.adapter(config)),
      openSocket: (_url, listener) => {
        const link = phone.signal.openSocket({
          onOpen: whileAlive(listener.onOpen),
          onText: whileAlive(listener.onText),
          onClose: whileAlive(listener.onClose),
        });
        this.held.add(link.close);
        return link;
      },
      openStorage: async userId =>
        this.slowed(await phone.hardware.openStorage(userId)),
      tabs: {
        withLock: (name, task) =>
          phone
            .withLock(name, () => this.untilKilled(task))
            .then(result => (this.isAlive ? (result as never) : never)),
        announce: topic => phone.announce(this, topic),
        listen: (topic, listener) => {
          const entry: [TabTopic, () => void] = [topic, listener];
          this.listeners.push(entry);
          return () =>
            void this.listeners.splice(this.listeners.indexOf(entry), 1);
        },
      },
    };
  }

  private untilKilled(task: () => Promise<unknown>): Promise<unknown> {
    if (!this.isAlive) return Promise.resolve();
    return new Promise((resolve, reject) => {
      this.held.add(() => resolve(undefined));
      task().then(resolve, reject);
    });
  }

  /** Each operation takes a moment, so a kill can fall between any two. */
  private slowed(storage: AccountStorage): AccountStorage {
    const { timeline, dice } = this.phone.world;
    const disk = new InOrder(timeline);
    const slow = <Part extends object>(part: Part): Part =>
      Object.fromEntries(
        Object.entries(part).map(([name, operation]) => [
          name,
          (...args: unknown[]) =>
            new Promise(resolve =>
              disk.after(dice.between(0, 8), () => {
                if (this.isAlive) resolve(operation(...args));
              }),
            ),
        ]),
      ) as Part;
    const { kept, cache, attachments, wipe } = storage;
    return {
      kept: slow(kept),
      cache: slow(cache),
      attachments: slow(attachments),
      wipe,
    };
  }
}
