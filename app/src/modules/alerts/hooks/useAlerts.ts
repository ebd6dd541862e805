import type { Alert, Page } from '@doorstep/contract';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { byCursor, useServices } from '~/services';
import { alertKeys, type AlertGroup } from '../service/alertCache';

export function useAlerts(
  communityId: string,
  status: AlertGroup,
): UseInfiniteQueryResult<InfiniteData<Page<Alert>>> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...byCursor,
    queryKey: alertKeys.list(communityId, status),
    queryFn: ({ pageParam, signal }) =>
      api.call('listAlerts', {
        params: { communityId },
        query: { status, cursor: pageParam },
        signal,
      }),
  });
}
