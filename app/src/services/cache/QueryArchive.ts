import type {
  InfiniteData,
  Query,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';
import type { Shelf, Timers } from '../device/types';
import type { Cancel } from '../util/Observable';
import { CacheWriter } from './CacheWriter';
import { communityOfKey } from './queryKeys';

const PREFIX = 'query/';
const MOST_QUERIES = 300;
const MOST_PAGES = 5;

interface SavedQuery {
  key: QueryKey;
  data: unknown;
  updatedAt: number;
}

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

function toSaved({ queryKey, state, meta }: Query): SavedQuery {
  const { data, dataUpdatedAt: updatedAt } = state;
  if (!isPaged(data) || meta?.savesEveryPage) {
    return { key: queryKey, data, updatedAt };
  }
  const pages = data.pages.slice(0, MOST_PAGES);
  const pageParams = data.pageParams.slice(0, MOST_PAGES);
  return { key: queryKey, data: { pages, pageParams }, updatedAt };
}

/** Keeps one account's queries on the device, each under a key of its own. */
export class QueryArchive {
  private readonly writer: CacheWriter;
  private loaded: SavedQuery[] = [];
  private stopWatching?: Cancel;

  constructor(
    private readonly client: QueryClient,
    private readonly shelf: Shelf,
    timers: Timers,
  ) {
    this.writer = new CacheWriter(shelf, timers);
  }

  async load(): Promise<void> {
    const newestFirst = (await this.shelf.entries(PREFIX))
      .map(([name, text]) => ({ name, ...(JSON.parse(text) as SavedQuery) }))
      .sort((a, b) => b.updatedAt - a.updatedAt);
    for (const { name } of newestFirst.slice(MOST_QUERIES)) {
      this.writer.remove(name);
    }
    this.loaded = newestFirst.slice(0, MOST_QUERIES);
  }

  start(): void {
    for (const { key, data, updatedAt } of this.loaded.splice(0)) {
      this.client.setQueryData(key, data, { updatedAt });
    }
    void this.client.invalidateQueries({ refetchType: 'none' });

    this.stopWatching = this.client.getQueryCache().subscribe(event => {
      if (event.type !== 'updated' && event.type !== 'removed') return;
      const query: Query = event.query;
      if (query.meta?.isUnsaved) return;
      const name = PREFIX + query.queryHash;
      const action = event.type === 'removed' ? null : event.action.type;
      const wasReset = action === 'setState' && query.state.data === undefined;
      if (action === null || wasReset) this.writer.remove(name);
      if (action === 'success')
        this.writer.saveSoon(name, () => toSaved(query));
    });
  }

  /** Account-wide queries go too, as they may hold records of a former community. */
  keepOnly(communityIds: string[]): void {
    const predicate = ({ queryKey }: Query): boolean =>
      !communityIds.includes(communityOfKey(queryKey) ?? '');
    this.client.removeQueries({ predicate, type: 'inactive' });
    void this.client.resetQueries({ predicate });
  }

  flush = (): void => this.writer.flush();

  stop(): void {
    this.stopWatching?.();
    this.writer.stop();
  }
}
