import type { AccountStorage, LocalFile } from '../device/types';
import { Turns } from '../util/Turns';

const PREFIX = 'draftFile/';

/** Null where the author removed the file that the form began with. */
export type DraftFile = LocalFile | null | undefined;

type Stored = (Omit<LocalFile, 'uri' | 'blob'> & { key: string }) | null;

/** Keeps a copy of each draft's photo or document, as a picker's own may be purged. */
export class DraftFiles {
  private readonly turns = new Turns();

  constructor(
    private readonly storage: AccountStorage,
    private readonly uuid: () => string,
  ) {}

  async load(): Promise<[hash: string, file: DraftFile][]> {
    const entries = await this.storage.kept.entries(PREFIX);
    return Promise.all(
      entries.map(async ([name, text]) => [
        name.slice(PREFIX.length),
        await this.open(JSON.parse(text)),
      ]),
    );
  }

  write(hash: string, file: DraftFile): Promise<void> {
    const { kept, attachments } = this.storage;
    const name = PREFIX + hash;
    return this.turns.take(name, async () => {
      const text = await kept.get(name);
      // First, so that a full device never brings back a file that was replaced.
      if (text !== null) await kept.remove(name);
      const former: Stored = JSON.parse(text ?? 'null');
      if (former) await attachments.remove(former.key);
      if (file === undefined) return;
      await kept.set(name, JSON.stringify(file && (await this.copy(file))));
    });
  }

  private async copy(file: LocalFile): Promise<Stored> {
    const { name, mimeType, size } = file;
    const key = this.uuid();
    await this.storage.attachments.put(key, file);
    return { key, name, mimeType, size };
  }

  private async open(stored: Stored): Promise<DraftFile> {
    if (!stored) return null;
    const { key, ...details } = stored;
    const content = await this.storage.attachments.get(key);
    return content ? { ...content, ...details } : undefined;
  }
}
