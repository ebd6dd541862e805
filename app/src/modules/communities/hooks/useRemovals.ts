import type { Removal } from '@doorstep/contract';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '~/services';
import { removalsKey } from '../service/keys';

export function useRemovals(): Removal[] {
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: removalsKey,
    queryFn: ({ signal }) => api.call('listRemovals', { signal }),
  });
  return data?.items ?? [];
}
