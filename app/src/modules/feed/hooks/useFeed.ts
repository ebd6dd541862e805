import type { FeedFilter } from '@doorstep/contract';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useServices } from '~/services';
import { feedListKey, type FeedPages } from '../service/feedCache';

export function useFeed(
  communityId: string,
  filter: FeedFilter,
): UseInfiniteQueryResult<FeedPages> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: feedListKey(communityId, filter),
    initialPageParam: null as string | null,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.call('listFeed', {
        params: { communityId },
        query: { filter, cursor },
        signal,
      }),
    getNextPageParam: page => page.nextCursor,
  });
}
