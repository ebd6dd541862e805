import {
  requestAsFeedItem,
  type FeedFilter,
  type FeedItem,
  type HelpRequest,
  type Page,
} from '@doorstep/contract';
import type {
  InfiniteData,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';
import { communityKey, placeInPages, refreshQueries } from '~/services';

export type FeedPages = InfiniteData<Page<FeedItem>>;

const feedKey = (communityId: string, ...parts: string[]): QueryKey =>
  communityKey(communityId, 'feed', ...parts);

export function feedListKey(communityId: string, filter: FeedFilter): QueryKey {
  return feedKey(communityId, 'list', filter);
}

export function feedItemKey(communityId: string, itemId: string): QueryKey {
  return feedKey(communityId, 'item', itemId);
}

export async function refreshFeed(
  queryClient: QueryClient,
  communityId: string,
): Promise<void> {
  await refreshQueries(queryClient, feedKey(communityId));
}

/** The item as some list last had it: an excerpt, but there at once, and offline. */
export function findListed(
  queryClient: QueryClient,
  communityId: string,
  itemId: string,
): FeedItem | undefined {
  return queryClient
    .getQueriesData<FeedPages>({ queryKey: feedKey(communityId, 'list') })
    .flatMap(([, data]) => data?.pages.flatMap(page => page.items) ?? [])
    .find(item => item.id === itemId);
}

function withRequest(data: FeedPages, request: HelpRequest): FeedPages {
  const item = requestAsFeedItem(request);
  const isOpen = request.status === 'open';
  return { ...data, pages: placeInPages(data.pages, item, isOpen) };
}

/** Every reply changes a request for the whole building, so this fetches only when it must. */
export function applyRequest(
  queryClient: QueryClient,
  request: HelpRequest,
): void {
  for (const filter of ['all', 'help'] as const) {
    const queryKey = feedListKey(request.communityId, filter);
    const state = queryClient.getQueryState<FeedPages>(queryKey);
    if (!state) continue;
    const held = state.data?.pages
      .flatMap(page => page.items)
      .find(item => item.id === request.id)?.request;
    if (!state.data || state.fetchStatus !== 'idle' || state.isInvalidated) {
      void refreshQueries(queryClient, queryKey);
    } else if (!held || held.changedAt <= request.changedAt) {
      queryClient.setQueryData(queryKey, withRequest(state.data, request));
    }
  }
}
