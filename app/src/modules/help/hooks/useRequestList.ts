import type { HelpRequest, Page } from '@doorstep/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCatchUpInFront } from '~/common/useCatchUpInFront';
import { byCursor, unsaved, useMe, useServices } from '~/services';
import { helpKeys } from '../service/keys';
import type { HelpFilter } from '../types';
import { filterQuery } from '../utils/filters';

export function useRequestList(
  communityId: string,
  filter: HelpFilter,
  words: string,
): UseInfiniteQueryResult<InfiniteData<Page<HelpRequest>>> {
  const { api } = useServices();
  const me = useMe();
  return useInfiniteQuery({
    ...byCursor,
    ...useCatchUpInFront(),
    queryKey: words
      ? [...helpKeys.searches(communityId), filter, words]
      : helpKeys.list(communityId, { ...filter, userId: me.id }),
    queryFn: ({ pageParam, signal }) =>
      api.call('listHelp', {
        params: { communityId },
        query: {
          ...filterQuery(filter),
          q: words || undefined,
          cursor: pageParam,
        },
        signal,
      }),
    ...(words ? { ...unsaved, placeholderData: keepPreviousData } : {}),
  });
}
