import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { refreshQueries, useServices } from '~/services';
import { directoryKey } from '../service/keys';

export function useSaveSkills(
  communityId: string,
): UseMutationResult<void, Error, string[]> {
  const { api, queryClient, session } = useServices();
  return useMutation({
    async mutationFn(skills) {
      await api.call('updateMembership', {
        params: { communityId },
        body: { skills },
      });
      await session.refresh();
      void refreshQueries(queryClient, directoryKey(communityId));
    },
  });
}
