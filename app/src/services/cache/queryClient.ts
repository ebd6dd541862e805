import { QueryClient, type Query, type QueryKey } from '@tanstack/react-query';
import { ApiError } from '../api/ApiError';

const refetchesAhead = new WeakSet<Query>();

/** An answer already on its way may predate a change, so ask again once it is in. */
function refetchAfterCurrentFetch(client: QueryClient, query: Query): void {
  if (refetchesAhead.has(query)) return;
  refetchesAhead.add(query);
  const stop = client.getQueryCache().subscribe(event => {
    if (event.query !== query) return;
    if (event.type !== 'removed' && query.state.fetchStatus !== 'idle') return;
    stop();
    // After the fetch has wound up, or the new one would merely join it.
    void Promise.resolve().then(() => {
      refetchesAhead.delete(query);
      return client.invalidateQueries({
        queryKey: query.queryKey,
        exact: true,
      });
    });
  });
}

/**
 * To TanStack Query, `setQueryData` is as good as a fetch. But one frame does
 * not make an outdated list current, and a fetch in flight would undo it.
 */
function keepChangesHonest(client: QueryClient): void {
  const outdated = new WeakSet<Query>();
  client.getQueryCache().subscribe(event => {
    if (event.type !== 'updated') return;
    const query: Query = event.query;
    if (event.action.type === 'invalidate') outdated.add(query);
    if (event.action.type !== 'success') return;
    if (!event.action.manual) return void outdated.delete(query);
    if (outdated.has(query)) query.invalidate();
    if (query.state.fetchStatus === 'fetching')
      refetchAfterCurrentFetch(client, query);
  });
}

export function createQueryClient(): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      // Frames and resyncs keep data fresh, and the outbox does the retrying.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: 30_000,
        gcTime: Infinity,
        refetchOnWindowFocus: false,
        refetchOnReconnect: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  keepChangesHonest(client);
  return client;
}

function markOutdated(client: QueryClient, queryKey: QueryKey): void {
  client
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching' })
    .forEach(query => refetchAfterCurrentFetch(client, query));
  void client.invalidateQueries({ queryKey, refetchType: 'none' });
}

/** Marks the queries under a key as outdated, and refetches those on screen. */
export function refreshQueries(
  client: QueryClient,
  queryKey: QueryKey,
): Promise<void> {
  markOutdated(client, queryKey);
  return client.refetchQueries(
    { queryKey, type: 'active' },
    { cancelRefetch: false },
  );
}

/** The `meta` of a query that need not catch up at once. */
export type Deferrable = { canWait?: () => boolean };

export function refetchOutdated(client: QueryClient): Promise<void> {
  return client.refetchQueries(
    {
      type: 'active',
      predicate: ({ state, meta = {} }) =>
        state.isInvalidated && !(meta as Deferrable).canWait?.(),
    },
    { cancelRefetch: false },
  );
}

/** After events may have been missed. */
export function catchUpQueries(client: QueryClient): Promise<void> {
  markOutdated(client, []);
  return refetchOutdated(client);
}

/** Refetches what is on screen and failed for a passing reason. Throws if any fails again. */
export function retryFailedQueries(client: QueryClient): Promise<void> {
  return client.refetchQueries(
    {
      type: 'active',
      predicate: ({ state }) =>
        state.error instanceof ApiError && state.error.passing,
    },
    { cancelRefetch: false, throwOnError: true },
  );
}
