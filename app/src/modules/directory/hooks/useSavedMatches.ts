import type { DirectoryEntry } from '@doorstep/contract';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { unsaved } from '~/services';
import type { DirectoryFilter } from './useDirectoryPages';

/** Searches the entries on the device. Null while it is off, or not yet ready. */
export function useSavedMatches(
  entries: DirectoryEntry[],
  { q = '', role }: DirectoryFilter,
  enabled: boolean,
): DirectoryEntry[] | null {
  // Folding carries a large table, which only this search needs.
  const { data: indexEntries } = useQuery({
    queryKey: ['directorySearchCode'],
    queryFn: async () => (await import('../service/indexEntries')).indexEntries,
    staleTime: 'static',
    enabled,
    ...unsaved,
  });
  const search = useMemo(
    () => (enabled ? indexEntries?.(entries) : null),
    [enabled, indexEntries, entries],
  );
  return useMemo(
    () => search?.(q).filter(entry => !role || entry.role === role) ?? null,
    [search, q, role],
  );
}
