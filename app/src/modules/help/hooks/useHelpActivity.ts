import type { HelpActivity } from '@doorstep/contract';
import { useQuery } from '@tanstack/react-query';
import { useActiveCommunity, useOutboxItems, useServices } from '~/services';
import { helpKeys } from '../service/keys';
import { markListSeen, markRequestRead } from '../service/outboxKinds';

/** What is new in the active community. Marks still in the outbox count as made. */
export function useHelpActivity(): HelpActivity {
  const { api } = useServices();
  const communityId = useActiveCommunity().community.id;
  const seen = useOutboxItems(markListSeen);
  const read = useOutboxItems(markRequestRead);
  const { data } = useQuery({
    queryKey: helpKeys.activity(communityId),
    queryFn: ({ signal }) =>
      api.call('getHelpActivity', { params: { communityId }, signal }),
  });
  if (!data) return { unseenRequests: 0, unreadReplies: [] };
  return {
    unseenRequests: seen.some(mark => mark.payload.communityId === communityId)
      ? 0
      : data.unseenRequests,
    unreadReplies: data.unreadReplies.filter(
      ({ requestId }) =>
        !read.some(mark => mark.payload.requestId === requestId),
    ),
  };
}

export function countUnreadReplies({ unreadReplies }: HelpActivity): number {
  return unreadReplies.reduce((sum, { count }) => sum + count, 0);
}

/** The number on the Help tab: requests not yet seen, and unread replies to yours. */
export function useHelpBadge(): number {
  const activity = useHelpActivity();
  return activity.unseenRequests + countUnreadReplies(activity);
}
