import { limits, type HelpReply } from '@doorstep/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '~/services';
import { helpKeys } from '../service/keys';

/** All of a request's replies, so that a new one always lands below the last. */
export function useReplies(requestId: string): UseQueryResult<HelpReply[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: helpKeys.replies(requestId),
    async queryFn({ signal }) {
      const replies: HelpReply[] = [];
      let cursor: string | undefined;
      do {
        const page = await api.call('listReplies', {
          params: { requestId },
          query: { cursor, limit: limits.pageSizeMax },
          signal,
        });
        replies.push(...page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return replies;
    },
  });
}
