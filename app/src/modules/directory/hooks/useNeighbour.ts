import type { DirectoryEntry } from '@doorstep/contract';
import {
  useQuery,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '~/services';
import { directoryKey } from '../service/keys';
import type { DirectoryPages } from './useDirectoryPages';

/** A row does not say whether its person is available. */
type Profile = DirectoryEntry & { unavailable?: boolean };

function findListed(
  queryClient: QueryClient,
  communityId: string,
  userId: string,
): DirectoryEntry | undefined {
  return ['search', 'all']
    .flatMap(list =>
      queryClient.getQueriesData<DirectoryPages>({
        queryKey: directoryKey(communityId, list),
      }),
    )
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.items)
    .find(entry => entry.userId === userId);
}

/** A visible member's profile. It starts from their row, so it opens at once, and offline. */
export function useNeighbour(
  communityId: string,
  userId: string,
  enabled = true,
): UseQueryResult<Profile> {
  const { api, queryClient } = useServices();
  return useQuery({
    queryKey: directoryKey(communityId, 'entry', userId),
    queryFn: ({ signal }): Promise<Profile> =>
      api.call('getDirectoryEntry', {
        params: { communityId, userId },
        signal,
      }),
    initialData: () => findListed(queryClient, communityId, userId),
    initialDataUpdatedAt: 0,
    enabled,
  });
}
