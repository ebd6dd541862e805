import type { InviteCode, Page } from '@doorstep/contract';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { byCursor, unsaved, useServices } from '~/services';
import { adminKeys } from '../service/adminKeys';

export function useInvites(
  communityId: string,
): UseInfiniteQueryResult<InfiniteData<Page<InviteCode>>> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...byCursor,
    ...unsaved,
    queryKey: adminKeys.codes(communityId),
    queryFn: ({ pageParam, signal }) =>
      api.call('listInvites', {
        params: { communityId },
        query: { cursor: pageParam },
        signal,
      }),
    staleTime: 0,
  });
}
