import { clientIdAt } from '@doorstep/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import { ApiError } from '../api/ApiError';
import type { AccountStorage, Device, LocalFile } from '../device/types';
import {
  Observable,
  whenTrue,
  type Cancel,
  type Watchable,
} from '../util/Observable';
import { derive, sameOrNext } from '../util/derive';
import { Turns } from '../util/Turns';
import { Courier } from './Courier';
import { Lanes } from './Lanes';
import { OutboxStore } from './OutboxStore';
import { Outcomes } from './Outcomes';
import type {
  OutboxItem,
  Kind,
  OutboxHost,
  Outcome,
  StoredItem,
} from './types';

interface Attaching {
  attachment?: LocalFile | null;
}

/** Every write that can wait for a connection. `docs/sync.md` has its rules. */
export class Outbox<Services extends OutboxHost> {
  /** Oldest first. An item keeps its identity until it changes. */
  readonly items = new Observable<OutboxItem[]>([]);

  private readonly kinds: Map<string, Kind<Services>>;
  private readonly store: OutboxStore;
  private readonly lanes: Lanes;
  private readonly courier: Courier<Services>;
  private readonly outcomes = new Outcomes();
  private readonly itemTurns = new Turns();
  /** Items whose author is waiting to edit or discard them. */
  private readonly recalled = new Map<string, 'edit' | 'discard'>();
  private stopWatching: Cancel[] = [];
  private isRunning = false;

  constructor(
    private readonly device: Device,
    storage: AccountStorage,
    kinds: Kind<Services>[],
    private readonly services: () => Services,
  ) {
    const withFollowUps = kinds.flatMap(kind =>
      kind.attachmentFollowsAs ? [kind, kind.attachmentFollowsAs] : [kind],
    );
    this.kinds = new Map(withFollowUps.map(kind => [kind.name, kind]));
    this.store = new OutboxStore(storage, device, this.advance);
    this.lanes = new Lanes(device, this.advance);
    this.courier = new Courier(
      this.store,
      services,
      this.advance,
      this.outcomes.record,
    );
  }

  load(): Promise<void> {
    return this.store.reload();
  }

  start(): void {
    const { hasNetwork, isInForeground, tabs, reportError } = this.device;
    const { socket } = this.services();
    this.stopWatching = [
      hasNetwork.subscribe(this.lanes.wake),
      whenTrue(isInForeground, this.lanes.wake),
      whenTrue(socket.isReady, this.lanes.wake),
      socket.isOffline.subscribe(this.advance),
      tabs.listen('outbox', () => void this.load().catch(reportError)),
    ];
    this.isRunning = true;
    this.advance();
  }

  stop(): void {
    this.isRunning = false;
    this.stopWatching.forEach(stop => stop());
    this.lanes.stop();
    this.store.all().forEach(item => this.courier.abortUpload(item.clientId));
  }

  itemsOf<Payload>({
    name,
  }: Kind<Services, Payload>): Watchable<OutboxItem<Payload>[]> {
    return derive<OutboxItem[]>([this.items], (previous = []) =>
      sameOrNext(
        previous,
        this.items.get().filter(item => item.kind === name),
      ),
    ) as Watchable<OutboxItem<Payload>[]>;
  }

  /** Resolves with the item's `clientId` once the device has stored it. */
  async add<Payload>(
    kind: Kind<Services, Payload>,
    payload: Payload,
    { attachment }: Attaching = {},
  ): Promise<string> {
    if (!this.kinds.has(kind.name)) {
      throw new Error(`No module lists the outbox kind ${kind.name}`);
    }
    const { api, clock, userId } = this.services();
    if (!userId) throw api.failure('unauthenticated');
    const clientId = this.newClientId();
    const item: StoredItem = {
      clientId,
      kind: kind.name,
      lane: kind.lane?.(payload) ?? clientId,
      order: this.store.nextOrder(),
      payload,
      createdAt: new Date(clock.now()).toISOString(),
      ...this.attaching(attachment),
      mayHaveArrived: false,
      isCancelling: false,
      refusal: null,
    };
    await this.save(item, attachment);
    if (kind.latestOnly) await this.dropReplacedBy(item);
    return clientId;
  }

  /** How the first attempt went, or at once `waiting` where none can be made. */
  outcome<Result = unknown>(clientId: string): Promise<Outcome<Result>> {
    const outcome = this.outcomes.next(clientId);
    this.publish();
    return outcome as Promise<Outcome<Result>>;
  }

  /** Puts a refused item back, at the end of its lane. */
  retry = async (clientId: string): Promise<void> => {
    const item = this.store.get(clientId);
    if (item?.refusal) await this.store.update(clientId, this.afresh(item));
    this.lanes.wake();
  };

  /**
   * `asking` means that it may have arrived and the server cannot be reached.
   * It is never sent again, and goes once the server has answered.
   */
  discard = (clientId: string): Promise<'discarded' | 'delivered' | 'asking'> =>
    this.recall(clientId, 'discard', async item => {
      if (item.mayHaveArrived) {
        await this.store.update(clientId, { isCancelling: true });
      }
      try {
        if (await this.courier.settleIfArrived(item)) return 'delivered';
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        return 'asking';
      }
      await this.store.remove(clientId);
      return 'discarded';
    });

  /** Leave `attachment` out to keep it. Throws where the server must be asked and cannot be. */
  edit<Payload>(
    _kind: Kind<Services, Payload>,
    clientId: string,
    payload: Payload,
    { attachment }: Attaching = {},
  ): Promise<'edited' | 'delivered'> {
    return this.recall(clientId, 'edit', async item => {
      if (await this.courier.settleIfArrived(item)) return 'delivered';
      const isSameFile =
        attachment === undefined ||
        attachment?.uri === this.store.fileOf(clientId)?.uri;
      const edited: StoredItem = {
        ...item,
        payload,
        ...(!isSameFile && this.attaching(attachment)),
        ...this.afresh(item),
      };
      await this.save(edited, isSameFile ? null : attachment);
      return 'edited';
    });
  }

  /** For a record seen on the server while its item still waits for an answer. */
  confirm(clientId: string): void {
    if (!this.store.get(clientId)) return;
    this.outcomes.record(clientId, { state: 'sent' });
    this.store.remove(clientId).catch(this.device.reportError);
  }

  isQuiet(item: OutboxItem): boolean {
    return this.kinds.get(item.kind)?.quiet ?? false;
  }

  private newClientId(): string {
    return clientIdAt(this.services().clock.now(), this.device.uuid());
  }

  /** What changes in an item that is known not to have arrived, to send it again. */
  private afresh(item: StoredItem): Partial<StoredItem> {
    return {
      ...((item.isWithdrawn || item.mayHaveArrived) && {
        clientId: this.newClientId(),
        firstId: item.firstId ?? item.clientId,
      }),
      order: item.refusal ? this.store.nextOrder() : item.order,
      mayHaveArrived: false,
      isWithdrawn: false,
      isCancelling: false,
      refusal: null,
    };
  }

  private attaching(
    file?: LocalFile | null,
  ): Pick<StoredItem, 'attachment' | 'uploaded'> {
    if (!file) return { attachment: null, uploaded: null };
    this.services().api.checkSize(file);
    const { name, mimeType } = file;
    const key = this.device.uuid();
    return { attachment: { key, name, mimeType }, uploaded: null };
  }

  private async save(item: StoredItem, file?: LocalFile | null): Promise<void> {
    await this.store.put(item, file).catch(() => {
      throw this.services().api.failure('storage_full');
    });
  }

  private async dropReplacedBy(latest: StoredItem): Promise<void> {
    const lane = this.store.all().filter(item => item.lane === latest.lane);
    // The head of a busy lane stays, or the next could overtake it.
    const head = lane.find(item => !item.refusal);
    for (const item of lane) {
      if (item.kind !== latest.kind || item.order >= latest.order) continue;
      if (item === head && this.lanes.isBusy(item.lane)) continue;
      await this.store.remove(item.clientId);
    }
  }

  private async recall<Result>(
    clientId: string,
    purpose: 'edit' | 'discard',
    change: (item: StoredItem) => Promise<Result>,
  ): Promise<Result | 'delivered'> {
    const kind = this.store.get(clientId)?.kind;
    this.recalled.set(clientId, purpose);
    this.courier.abortUpload(clientId);
    this.publish();
    try {
      // An item that changed kind was delivered: only its attachment is left.
      return await this.holding(clientId, async item =>
        item && item.kind === kind ? change(item) : 'delivered',
      );
    } finally {
      this.recalled.delete(clientId);
      this.lanes.wake();
    }
  }

  /** Gives a task the item as stored now, with no attempt under way in any tab. */
  private holding<T>(
    clientId: string,
    task: (item: StoredItem | undefined) => Promise<T>,
  ): Promise<T> {
    return this.itemTurns.take(clientId, () =>
      this.device.tabs.withLock(`outbox/${clientId}`, async () => {
        await this.store.reload();
        return task(this.store.get(clientId));
      }),
    );
  }

  private heads(): StoredItem[] {
    const byLane = new Map<string, StoredItem>();
    for (const item of this.store.all()) {
      if (!item.refusal && !byLane.has(item.lane)) byLane.set(item.lane, item);
    }
    return [...byLane.values()];
  }

  /** While the network is known to be down nothing is tried, so items stay editable. */
  private canAttempt(item: StoredItem): boolean {
    const kind = this.kinds.get(item.kind);
    if (!kind || !this.isRunning) return false;
    const isReady = this.services().socket.isReady.get();
    return isReady || (this.device.hasNetwork.get() && !kind.needsSocket);
  }

  private advance = (): void => {
    const heads = this.heads();
    this.lanes.keepOnly(new Set(heads.map(item => item.lane)));
    const urgent = heads.filter(item => this.kinds.get(item.kind)?.urgent);
    // On a weak signal an upload would take the bandwidth that an alert needs.
    const holdsUploads = urgent.some(item => !this.lanes.isStalled(item.lane));
    const others = heads.filter(
      item => !urgent.includes(item) && !(holdsUploads && item.attachment),
    );
    for (const item of [...urgent, ...others]) {
      if (!this.lanes.isFree(item.lane) || !this.canAttempt(item)) continue;
      if (this.recalled.has(item.clientId)) continue;
      void this.lanes.run(item.lane, () => this.attempt(item.clientId));
    }
    this.publish();
  };

  private attempt(clientId: string): Promise<void> {
    return this.holding(clientId, async item => {
      const kind = item && this.kinds.get(item.kind);
      if (!kind || !this.heads().includes(item)) return;
      if (!this.canAttempt(item) || this.recalled.has(clientId)) return;
      if (!item.isCancelling) return this.courier.attempt(item, kind);
      await this.courier.settleIfArrived(item);
      await this.store.remove(clientId);
    });
  }

  private stateOf(item: StoredItem): OutboxItem['state'] {
    if (item.isCancelling || this.recalled.get(item.clientId) === 'discard') {
      return 'cancelling';
    }
    if (item.refusal) return 'refused';
    const isCutOff =
      !this.canAttempt(item) && this.services().socket.isOffline.get();
    return isCutOff || this.lanes.isStalled(item.lane) ? 'waiting' : 'sending';
  }

  private publish(): void {
    const before = this.items.get();
    const shown = new Map(before.map(item => [item.clientId, item]));
    const items = this.store.all().map(item =>
      replaceEqualDeep<OutboxItem>(shown.get(item.clientId), {
        clientId: item.clientId,
        kind: item.kind,
        payload: item.payload,
        createdAt: item.createdAt,
        state: this.stateOf(item),
        refusal: item.refusal,
        postponement: this.lanes.postponementOf(item.lane),
        mayHaveArrived: item.mayHaveArrived,
        attachment: this.store.fileOf(item.clientId),
        progress: this.courier.progress.get(item.clientId) ?? null,
      }),
    );
    this.items.set(sameOrNext(before, items));

    for (const clientId of this.outcomes.awaited()) {
      const item = items.find(item => item.clientId === clientId);
      const outcome = this.outcomeNow(clientId, item);
      if (outcome) this.outcomes.tell(clientId, outcome);
    }
  }

  private outcomeNow(clientId: string, item?: OutboxItem): Outcome | null {
    const last = this.outcomes.of(clientId);
    if (!item || last?.state === 'sent') return last ?? { state: 'sent' };
    if (item.refusal) return { state: 'refused', refusal: item.refusal };
    return item.state === 'sending' ? null : { state: 'waiting' };
  }
}
