import type { Page, Person } from '@doorstep/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useOutboxItems, useServices } from '~/services';
import { changeBlock, withBlockChange } from '../service/changeBlock';
import { blocksKey } from '../service/keys';

/** The people you blocked, counting changes that are still in the outbox. */
export function useBlockedPeople(): {
  query: UseQueryResult<Page<Person>>;
  people: Person[];
} {
  const { api } = useServices();
  const query = useQuery({
    queryKey: blocksKey,
    queryFn: ({ signal }) => api.call('listBlocks', { signal }),
  });
  const queued = useOutboxItems(changeBlock);
  const people = useMemo(
    () =>
      queued
        .filter(({ state }) => state !== 'refused')
        .reduce(
          (list, { payload }) => withBlockChange(list, payload),
          query.data?.items ?? [],
        ),
    [queued, query.data],
  );
  return { query, people };
}

export function useIsBlocked(userId: string): boolean {
  return useBlockedPeople().people.some(({ id }) => id === userId);
}
