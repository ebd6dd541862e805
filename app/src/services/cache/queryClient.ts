import { QueryClient, type Query, type QueryKey } from '@tanstack/react-query';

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
  client.getQueryCache().subscribe(event => {
    if (
      event.type === 'updated' &&
      event.action.type === 'success' &&
      event.action.manual &&
      event.query.state.fetchStatus === 'fetching'
    ) {
      refetchAfterCurrentFetch(client, event.query);
    }
  });
  return client;
}

/** Marks the queries under a key as outdated, and refetches those on screen. */
export async function refreshQueries(
  client: QueryClient,
  queryKey: QueryKey = [],
): Promise<void> {
  client
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching' })
    .forEach(query => refetchAfterCurrentFetch(client, query));
  await client.invalidateQueries({ queryKey }, { cancelRefetch: false });
}
