import type { Member, Page } from '@doorstep/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { byCursor, communityKey, unsaved, useServices } from '~/services';

/** The active members who could take over as referent. */
export function useSuccessors(
  communityId: string,
  q: string,
): UseInfiniteQueryResult<InfiniteData<Page<Member>>> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...byCursor,
    ...unsaved,
    queryKey: communityKey(communityId, 'successors', q),
    queryFn: async ({ pageParam: cursor, signal }) => {
      const page = await api.call('listMembers', {
        params: { communityId },
        query: { q, cursor },
        signal,
      });
      return {
        ...page,
        items: page.items.filter(member => member.role !== 'referent'),
      };
    },
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}
