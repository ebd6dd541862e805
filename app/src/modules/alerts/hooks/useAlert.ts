import type { Alert } from '@doorstep/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useActiveCommunity, useServices } from '~/services';
import { alertKeys, findAlert } from '../service/alertCache';

export function useAlert(alertId: string): UseQueryResult<Alert> {
  const { api, queryClient } = useServices();
  const { community } = useActiveCommunity();
  return useQuery({
    queryKey: alertKeys.detail(alertId),
    queryFn: ({ signal }) =>
      api.call('getAlert', { params: { alertId }, signal }),
    initialData: () => findAlert(queryClient, community.id, alertId),
    staleTime: 0,
  });
}
