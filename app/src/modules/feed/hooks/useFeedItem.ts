import type { FeedDetail } from '@doorstep/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '~/services';
import { feedItemKey } from '../service/feedCache';

export function useFeedItem(
  communityId: string,
  itemId: string,
): UseQueryResult<FeedDetail> {
  const { api } = useServices();
  return useQuery({
    queryKey: feedItemKey(communityId, itemId),
    queryFn: ({ signal }) =>
      api.call('getFeedItem', { params: { itemId }, signal }),
  });
}
