import type { InviteCode, Page } from '@doorstep/contract';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { unsaved, useServices } from '~/services';
import { adminKeys } from '../service/adminKeys';

export function useInvites(
  communityId: string,
): UseInfiniteQueryResult<InfiniteData<Page<InviteCode>>> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...unsaved,
    queryKey: adminKeys.codes(communityId),
    queryFn: ({ pageParam, signal }) =>
      api.call('listInvites', {
        params: { communityId },
        query: { cursor: pageParam },
        signal,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    staleTime: 0,
  });
}
