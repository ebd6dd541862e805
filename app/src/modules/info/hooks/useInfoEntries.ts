import { type InfoEntry } from '@doorstep/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchEveryPage, useServices } from '~/services';
import { infoKey } from '../service/infoSync';

/** Every entry, not a page: all of it must be readable offline. */
export function useInfoEntries(
  communityId: string,
): UseQueryResult<InfoEntry[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: infoKey(communityId),
    queryFn: ({ signal }) =>
      fetchEveryPage(query =>
        api.call('listInfo', { params: { communityId }, query, signal }),
      ),
  });
}
