import type { ReportCase, Page } from '@doorstep/contract';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { byCursor, unsaved, useServices } from '~/services';
import { adminKeys } from '../service/adminKeys';

export function useReports(
  communityId: string,
  status: 'open' | 'handled',
): UseInfiniteQueryResult<InfiniteData<Page<ReportCase>>> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...byCursor,
    ...unsaved,
    queryKey: [...adminKeys.reports(communityId), status],
    queryFn: ({ pageParam, signal }) =>
      api.call('listReports', {
        params: { communityId },
        query: { status, cursor: pageParam },
        signal,
      }),
    staleTime: 0,
  });
}
