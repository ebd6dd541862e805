import type { FeedFilter } from '@doorstep/contract';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCatchUpInFront } from '~/common/useCatchUpInFront';
import { byCursor, useServices } from '~/services';
import { feedListKey, type FeedPages } from '../service/feedCache';

export function useFeed(
  communityId: string,
  filter: FeedFilter,
): UseInfiniteQueryResult<FeedPages> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...byCursor,
    ...useCatchUpInFront(),
    queryKey: feedListKey(communityId, filter),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.call('listFeed', {
        params: { communityId },
        query: { filter, cursor },
        signal,
      }),
  });
}
