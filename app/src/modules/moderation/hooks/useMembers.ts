import type { Member, Page } from '@doorstep/contract';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { byCursor, unsaved, useServices } from '~/services';
import { adminKeys } from '../service/adminKeys';

export function useMembers(
  communityId: string,
  status: Member['status'],
  q: string,
): UseInfiniteQueryResult<InfiniteData<Page<Member>>> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...byCursor,
    ...unsaved,
    queryKey: [...adminKeys.members(communityId), status, q],
    queryFn: ({ pageParam, signal }) =>
      api.call('listMembers', {
        params: { communityId },
        query: { status, q, cursor: pageParam },
        signal,
      }),
    staleTime: 0,
    // The last answer stays in view while someone types, but not across the two lists.
    placeholderData: (previous, query) =>
      query?.queryKey.at(-2) === status ? previous : undefined,
  });
}
