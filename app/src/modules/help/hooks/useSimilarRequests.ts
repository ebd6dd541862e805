import { fitsCharacters, limits, type HelpRequest } from '@doorstep/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useSettled } from '~/common/ui';
import { unsaved, useServices } from '~/services';
import { helpKeys } from '../service/keys';

const SHORTEST_TITLE = 3;

/** Suggestions only: where they cannot be fetched, there are none. */
export function useSimilarRequests(
  communityId: string,
  typed: string,
): HelpRequest[] {
  const { api } = useServices();
  const title = useSettled(typed.trim(), 300);
  const enabled =
    title.length >= SHORTEST_TITLE && fitsCharacters(title, limits.search);
  const { data } = useQuery({
    queryKey: [...helpKeys.searches(communityId), 'similar', title],
    queryFn: ({ signal }) =>
      api.call('listSimilarHelp', {
        params: { communityId },
        query: { title },
        signal,
      }),
    enabled,
    placeholderData: keepPreviousData,
    ...unsaved,
  });
  return (enabled && data?.items) || [];
}
