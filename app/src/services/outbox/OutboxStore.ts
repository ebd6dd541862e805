import type { AccountStorage, Device, LocalFile } from '../device/types';
import { Turns } from '../util/Turns';
import type { StoredItem } from './types';

const PREFIX = 'outbox/';

const keyOf = (item: StoredItem): string =>
  PREFIX + (item.firstId ?? item.clientId);

interface Entry {
  item: StoredItem;
  text: string;
  file: LocalFile | null;
}

/** The outbox's items on the device, a key each, with a copy in memory. */
export class OutboxStore {
  private entries = new Map<string, Entry>();
  private readonly turns = new Turns();
  private lastOrder = 0;

  constructor(
    private readonly storage: AccountStorage,
    private readonly device: Device,
    private readonly onChange: () => void,
  ) {}

  /** Oldest first. */
  all(): StoredItem[] {
    return [...this.entries.values()]
      .map(({ item }) => item)
      .sort((a, b) => a.order - b.order || (a.clientId < b.clientId ? -1 : 1));
  }

  get(clientId: string): StoredItem | undefined {
    return this.entries.get(clientId)?.item;
  }

  fileOf(clientId: string): LocalFile | null {
    return this.entries.get(clientId)?.file ?? null;
  }

  /** After every known item, even where the clock was set back. */
  nextOrder(): number {
    return (this.lastOrder = Math.max(
      this.lastOrder + 1,
      this.device.timers.now(),
    ));
  }

  /** Reads what an earlier run or another tab has stored. */
  reload(): Promise<void> {
    return this.inTurn(async () => {
      const entries = new Map<string, Entry>();
      for (const [key, text] of await this.storage.kept.entries(PREFIX)) {
        const known = this.entries.get(key.slice(PREFIX.length));
        const entry = known?.text === text ? known : await this.toEntry(text);
        entries.set(entry.item.clientId, entry);
      }
      this.entries = entries;
    });
  }

  /** Stores a new or changed item, with its file where that is new too. */
  put(item: StoredItem, file?: LocalFile | null): Promise<void> {
    return this.inTurn(() => this.write(item, file));
  }

  /** Does nothing where the item has gone meanwhile. */
  update(clientId: string, change: Partial<StoredItem>): Promise<void> {
    return this.inTurn(async () => {
      const item = this.get(clientId);
      if (item) await this.write({ ...item, ...change });
    });
  }

  remove(clientId: string): Promise<void> {
    return this.inTurn(async () => {
      const item = this.get(clientId);
      if (!item) return;
      await this.storage.kept.remove(keyOf(item));
      this.entries.delete(clientId);
      this.device.tabs.announce('outbox');
      await this.dropAttachment(item);
    });
  }

  private async inTurn(task: () => Promise<void>): Promise<void> {
    await this.turns.take(PREFIX, task);
    this.onChange();
  }

  private async write(
    item: StoredItem,
    file?: LocalFile | null,
  ): Promise<void> {
    const { attachments, kept } = this.storage;
    const text = JSON.stringify(item);
    const former = item.firstId
      ? this.all().find(other => keyOf(other) === keyOf(item))
      : this.get(item.clientId);
    await this.makingRoom(async () => {
      try {
        if (file && item.attachment) {
          await attachments.put(item.attachment.key, file);
        }
        await kept.set(keyOf(item), text);
      } catch (error) {
        if (file) await this.dropAttachment(item);
        throw error;
      }
    });
    const entry = await this.toEntry(text);
    if (former) this.entries.delete(former.clientId);
    this.entries.set(item.clientId, entry);
    this.device.tabs.announce('outbox');
    if (former?.attachment?.key !== item.attachment?.key) {
      await this.dropAttachment(former);
    }
  }

  /** What can be fetched again gives way to what cannot. */
  private async makingRoom(write: () => Promise<void>): Promise<void> {
    try {
      await write();
    } catch {
      await this.storage.cache.clear('');
      await this.device.forgetDownloads();
      await write();
    }
  }

  private async dropAttachment(item?: StoredItem): Promise<void> {
    if (!item?.attachment) return;
    await this.storage.attachments.remove(item.attachment.key);
  }

  private async toEntry(text: string): Promise<Entry> {
    const item: StoredItem = JSON.parse(text);
    this.lastOrder = Math.max(this.lastOrder, item.order);
    if (!item.attachment) return { item, text, file: null };

    const { key, name, mimeType } = item.attachment;
    const known = this.entries.get(item.clientId);
    if (known?.item.attachment?.key === key) return { ...known, item, text };
    const content = await this.storage.attachments.get(key);
    return { item, text, file: content && { ...content, name, mimeType } };
  }
}
