import { type HelpReply } from '@doorstep/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchEveryPage, useServices } from '~/services';
import { helpKeys } from '../service/keys';

/** All of a request's replies, so that a new one always lands below the last. */
export function useReplies(requestId: string): UseQueryResult<HelpReply[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: helpKeys.replies(requestId),
    queryFn: ({ signal }) =>
      fetchEveryPage(query =>
        api.call('listReplies', { params: { requestId }, query, signal }),
      ),
  });
}
