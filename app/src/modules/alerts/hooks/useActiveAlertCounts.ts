import { useQuery } from '@tanstack/react-query';
import { useMemberships, useServices } from '~/services';
import { alertKeys } from '../service/alertCache';

/** By community. Someone who has only one already sees its alerts, so nothing is fetched. */
export function useActiveAlertCounts(): Map<string, number> {
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: alertKeys.counts(),
    queryFn: ({ signal }) => api.call('countActiveAlerts', { signal }),
    enabled: useMemberships().length > 1,
  });
  return new Map(
    data?.items.map(({ communityId, count }) => [communityId, count]),
  );
}
