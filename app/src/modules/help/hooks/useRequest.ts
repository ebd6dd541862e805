import type { HelpDetail } from '@doorstep/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '~/services';
import { helpKeys } from '../service/keys';

export function useRequest(requestId: string): UseQueryResult<HelpDetail> {
  const { api } = useServices();
  return useQuery({
    queryKey: helpKeys.request(requestId),
    queryFn: ({ signal }) =>
      api.call('getHelp', { params: { requestId }, signal }),
    staleTime: 0,
  });
}
