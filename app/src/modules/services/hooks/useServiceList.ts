import type { ListedService, Page } from '@doorstep/contract';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { byCursor, communityKey, unsaved, useServices } from '~/services';

export function useServiceList(
  communityId: string,
  only: 'deals' | undefined,
  words: string | undefined,
): UseInfiniteQueryResult<InfiniteData<Page<ListedService>>> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...byCursor,
    queryKey: communityKey(communityId, 'services', { only, words }),
    queryFn: ({ pageParam, signal }) =>
      api.call('listServices', {
        params: { communityId },
        query: { only, q: words, cursor: pageParam },
        signal,
      }),
    ...(words ? unsaved : {}),
  });
}
