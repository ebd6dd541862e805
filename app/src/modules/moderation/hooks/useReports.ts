import type { ReportCase, Page } from '@doorstep/contract';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { unsaved, useServices } from '~/services';
import { adminKeys } from '../service/adminKeys';

export function useReports(
  communityId: string,
  status: 'open' | 'handled',
): UseInfiniteQueryResult<InfiniteData<Page<ReportCase>>> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...unsaved,
    queryKey: [...adminKeys.reports(communityId), status],
    queryFn: ({ pageParam, signal }) =>
      api.call('listReports', {
        params: { communityId },
        query: { status, cursor: pageParam },
        signal,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    staleTime: 0,
  });
}
