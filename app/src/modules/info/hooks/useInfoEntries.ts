import { limits, type InfoEntry, type Page } from '@doorstep/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '~/services';
import { infoKey } from '../service/infoSync';

/** Every entry, not a page: all of it must be readable offline. */
export function useInfoEntries(
  communityId: string,
): UseQueryResult<InfoEntry[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: infoKey(communityId),
    async queryFn({ signal }) {
      const entries: InfoEntry[] = [];
      let cursor: string | null = null;
      do {
        const page: Page<InfoEntry> = await api.call('listInfo', {
          params: { communityId },
          query: { cursor, limit: limits.pageSizeMax },
          signal,
        });
        entries.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return entries;
    },
  });
}
