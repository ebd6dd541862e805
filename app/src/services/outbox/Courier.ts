import { ApiError } from '../api/ApiError';
import type { OutboxStore } from './OutboxStore';
import type { Kind, OutboxHost, Outcome, StoredItem } from './types';

/** Makes one attempt at one item. A passing failure is thrown; all else is settled here. */
export class Courier<Services extends OutboxHost> {
  readonly progress = new Map<string, number>();
  private readonly uploads = new Map<string, AbortController>();

  constructor(
    private readonly store: OutboxStore,
    private readonly services: () => Services,
    private readonly onProgress: () => void,
    private readonly onOutcome: (clientId: string, outcome: Outcome) => void,
  ) {}

  async attempt(item: StoredItem, kind: Kind<Services>): Promise<void> {
    let result: unknown;
    try {
      result = await this.send(item, kind);
    } catch (error) {
      if (error instanceof ApiError && error.passing) throw error;
      return this.refuse(item, kind, error);
    }
    this.onOutcome(item.clientId, { state: 'sent', result });

    const followUp = item.attachment && kind.attachmentFollowsAs;
    if (!followUp) return this.store.remove(item.clientId);
    await this.store.update(item.clientId, {
      kind: followUp.name,
      payload: result,
      lane: followUp.lane?.(result) ?? item.clientId,
      mayHaveArrived: false,
    });
  }

  /**
   * Withdraws an item whose answer never came, so that a copy still in the
   * network is refused. Removes the item if it had arrived already.
   */
  async settleIfArrived(item: StoredItem): Promise<boolean> {
    if (!item.mayHaveArrived) return false;
    const { clientId } = item;
    const { api, resync } = this.services();
    const receipt = await api.call('withdraw', { body: { clientId } });
    if (receipt.id === null) return false;
    this.onOutcome(clientId, { state: 'sent' });
    await this.store.remove(clientId);
    resync();
    return true;
  }

  abortUpload(clientId: string): void {
    this.uploads.get(clientId)?.abort();
  }

  private async send(item: StoredItem, kind: Kind<Services>): Promise<unknown> {
    const { clientId, payload, createdAt } = item;
    const services = this.services();
    await kind.prepare?.(payload, services);
    const uploaded = kind.attachmentFollowsAs ? null : await this.upload(item);
    if (!kind.repeatable && !item.mayHaveArrived) {
      await this.store.update(clientId, { mayHaveArrived: true });
    }
    return kind.send({ clientId, payload, createdAt, uploaded }, services);
  }

  private async upload(item: StoredItem): Promise<StoredItem['uploaded']> {
    if (!item.attachment || item.uploaded) return item.uploaded;
    const { clientId } = item;
    const { api } = this.services();
    const file = this.store.fileOf(clientId);
    if (!file) throw api.failure('attachment_lost');

    const controller = new AbortController();
    const onProgress = (fraction: number): void => {
      this.progress.set(clientId, fraction);
      this.onProgress();
    };
    this.uploads.set(clientId, controller);
    onProgress(0);
    try {
      const { signal } = controller;
      const uploaded = await api.upload(file, { onProgress, signal });
      await this.store.update(clientId, { uploaded });
      return uploaded;
    } finally {
      this.uploads.delete(clientId);
      this.progress.delete(clientId);
    }
  }

  private async refuse(
    item: StoredItem,
    kind: Kind<Services>,
    error: unknown,
  ): Promise<void> {
    const { api, device } = this.services();
    const isRefusal = error instanceof ApiError;
    if (!isRefusal) device.reportError(error);
    // A refusal speaks for this attempt alone: an earlier one may have got through.
    const inDoubt = isRefusal ? item : (this.store.get(item.clientId) ?? item);
    if (await this.settleIfArrived(inDoubt)) return;

    const failure = isRefusal ? error : api.failure('internal');
    // An edit or another tab withdrew it, and did not get to store that.
    const wasWithdrawn = failure.code === 'client_id_reused';
    const { code, message, fields } = wasWithdrawn
      ? api.failure('withdrawn')
      : failure;
    const refusal = {
      code,
      message: Object.values(fields ?? {})[0] ?? message,
    };
    this.onOutcome(item.clientId, { state: 'refused', refusal });
    if (kind.quiet) return this.store.remove(item.clientId);
    // The server sweeps uploads that no record took, so Retry uploads anew.
    await this.store.update(item.clientId, {
      refusal,
      mayHaveArrived: false,
      isWithdrawn: wasWithdrawn || inDoubt.mayHaveArrived,
      uploaded: null,
    });
  }
}
