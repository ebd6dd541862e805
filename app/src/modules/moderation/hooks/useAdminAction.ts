import { useMutation } from '@tanstack/react-query';
import { useFailureToast } from '~/common/ui';
import { refreshQueries, useServices } from '~/services';
import { adminKeys } from '../service/adminKeys';

interface AdminAction {
  run(action: () => Promise<unknown>): void;
  isRunning: boolean;
}

/** Admin's actions need a connection: each runs at once, says why it failed, and refreshes the lists. */
export function useAdminAction(communityId: string): AdminAction {
  const { queryClient } = useServices();
  const showFailure = useFailureToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (action: () => Promise<unknown>) => action(),
    onError: showFailure,
    onSettled: () =>
      void refreshQueries(queryClient, adminKeys.all(communityId)),
  });
  return { run: mutate, isRunning: isPending };
}
