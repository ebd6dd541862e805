import type { RouteResponse } from '@doorstep/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '~/services';

/** Whether this server sends mail, which decides the ways to sign in. */
export function useAuthOptions(): UseQueryResult<
  RouteResponse<'getAuthOptions'>
> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['accounts', 'options'],
    queryFn: ({ signal }) => api.call('getAuthOptions', { signal }),
  });
}
