import type { ServerFrame } from '@doorstep/contract';
import { QueryArchive } from './cache/QueryArchive';
import { catchUpQueries, retryFailedQueries } from './cache/queryClient';
import type { AccountStorage } from './device/types';
import { Drafts } from './drafts/Drafts';
import { Outbox } from './outbox/Outbox';
import { LocalPushGateway } from './push/LocalPushGateway';
import type { StoredSession } from './session/TokenVault';
import { LiveSocket } from './socket/LiveSocket';
import type { Services, SharedServices, SyncModule } from './types';
import { ApiError } from './api/ApiError';
import { Chore } from './util/Chore';
import { whenTrue, type Cancel } from './util/Observable';

type FrameHandler = (frame: ServerFrame, services: Services) => unknown;

/** Puts one sign-in's services together, and runs them. */
export class Account {
  readonly services: Services;

  private readonly archive: QueryArchive;
  private readonly profileRefresh: Chore;
  private readonly queryRetry: Chore;
  /** Separate, so that one that keeps failing holds up no other. */
  private readonly catchUps: Chore[];
  private stopWatching: Cancel[] = [];

  constructor(
    shared: SharedServices,
    private readonly modules: SyncModule[],
    { token, userId }: StoredSession,
    storage: AccountStorage,
  ) {
    const { device, api, session, queryClient } = shared;
    const kinds = modules.flatMap(module => module.outbox ?? []);
    const services: Services = {
      ...shared,
      userId,
      storage,
      socket: new LiveSocket({
        device,
        api,
        token,
        onFrame: frame => this.onFrame(frame),
        onTokenRejected: () => session.expire(token),
      }),
      outbox: new Outbox(device, storage, kinds, () => services),
      drafts: new Drafts(storage, () => device.uuid()),
      push: new LocalPushGateway(device, storage.kept, async token => {
        if (session.state.get().user?.pushTokens.includes(token)) return;
        await api.call('setPushToken', { body: { token } });
      }),
      resync: () => this.resync(),
      summarise: ({ kind, payload, clientId }) =>
        kinds.find(({ name }) => name === kind)?.summary?.(payload, clientId) ??
        {},
    };
    this.services = services;
    this.archive = new QueryArchive(queryClient, storage.cache, device.timers);
    this.profileRefresh = new Chore(device, async () => {
      await session.refresh();
      await services.push.resync();
    });
    // Without a socket, its return brings the next attempt.
    this.queryRetry = new Chore(device, async () => {
      if (services.socket.isReady.get()) await retryFailedQueries(queryClient);
    });
    this.catchUps = modules.map(
      module => new Chore(device, async () => module.resync?.(services)),
    );
  }

  async load(): Promise<void> {
    const { outbox, drafts, push } = this.services;
    await Promise.all([
      this.archive.load(),
      outbox.load(),
      drafts.load(),
      push.readPermission(),
      ...this.modules.map(module => module.load?.(this.services)),
    ]);
  }

  start(): void {
    const { device, socket, outbox } = this.services;
    this.archive.start();
    this.stopWatching = [
      device.isInForeground.subscribe(() =>
        device.isInForeground.get() ? this.resync() : this.flush(),
      ),
      // No `ready` is coming: HTTP may still work, and if not the screens learn why.
      whenTrue(socket.isOffline, () =>
        this.catchUps.forEach(chore => chore.request()),
      ),
    ];
    socket.start();
    outbox.start();
  }

  keepOnly(communityIds: string[]): void {
    const { device, drafts } = this.services;
    this.archive.keepOnly(communityIds);
    drafts.keepOnly(communityIds);
    device.forgetDownloads().catch(device.reportError);
  }

  stop(): void {
    const { device, socket, outbox, queryClient } = this.services;
    this.stopWatching.forEach(stop => stop());
    [this.profileRefresh, this.queryRetry, ...this.catchUps].forEach(chore =>
      chore.stop(),
    );
    outbox.stop();
    socket.stop();
    this.modules.forEach(module => module.stop?.(this.services));
    this.archive.stop();
    queryClient.clear();
    device.notifications.dismissAll();
  }

  private flush(): void {
    this.archive.flush();
    this.modules.forEach(module => module.flush?.(this.services));
  }

  private resync(): void {
    const { api, queryClient } = this.services;
    api.together(() => {
      [...this.catchUps, this.profileRefresh].forEach(chore => chore.request());
      void catchUpQueries(queryClient).then(this.queryRetry.request);
    });
  }

  private onFrame(frame: ServerFrame): void {
    if (frame.type === 'ready') this.resync();
    if (frame.type === 'push') this.services.push.receive(frame.notification);
    if (
      frame.type === 'changed' &&
      ['me', 'communities'].includes(frame.topic)
    ) {
      this.profileRefresh.request();
    }
    for (const { frames } of this.modules) {
      const handle = frames?.[frame.type] as FrameHandler | undefined;
      if (handle) void this.guarded(() => handle(frame, this.services));
    }
  }

  private async guarded(handle: () => unknown): Promise<void> {
    try {
      await handle();
    } catch (error) {
      if (!(error instanceof ApiError)) this.services.device.reportError(error);
      else if (error.passing) this.resync();
    }
  }
}
