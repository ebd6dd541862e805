import type { DirectoryEntry, Page, Role } from '@doorstep/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { byCursor, unsaved, useServices } from '~/services';
import { directoryKey } from '../service/keys';

export interface DirectoryFilter {
  q?: string;
  role?: Role;
}

export type DirectoryPages = InfiniteData<Page<DirectoryEntry>>;

// Most buildings fit one page, and so can be searched whole while offline.
const browsePageSize = 200;
const searchPageSize = 40;

/** With no filter, the pages that are kept on the device. */
export function useDirectoryPages(
  communityId: string,
  filter: DirectoryFilter = {},
): UseInfiniteQueryResult<DirectoryPages> {
  const { api } = useServices();
  const filtered = Boolean(filter.q ?? filter.role);
  return useInfiniteQuery({
    ...byCursor,
    queryKey: filtered
      ? directoryKey(communityId, 'search', filter)
      : directoryKey(communityId, 'all'),
    queryFn: ({ pageParam, signal }) =>
      api.call('listDirectory', {
        params: { communityId },
        query: {
          ...filter,
          cursor: pageParam,
          limit: filtered ? searchPageSize : browsePageSize,
        },
        signal,
      }),
    ...(filtered
      ? { ...unsaved, placeholderData: keepPreviousData }
      : { meta: { savesEveryPage: true } }),
  });
}
