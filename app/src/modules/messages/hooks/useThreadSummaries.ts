import { useMemo } from 'react';
import { useMemberships, useServices } from '~/services';
import { sendMessage } from '../service';
import { summariseThreads, type ThreadSummary } from '../utils/threadSummaries';
import { useMessaging } from './useMessaging';
import { useWatchedInFront } from './useWatchedInFront';

/** Threads in your communities, and `past` ones in those that you left. */
export function useThreadSummaries(): {
  current: ThreadSummary[];
  past: ThreadSummary[];
} {
  const conversations = useWatchedInFront(useMessaging().conversations);
  const { outbox } = useServices();
  const outgoing = useWatchedInFront(
    useMemo(() => outbox.itemsOf(sendMessage), [outbox]),
  );
  const memberships = useMemberships();
  return useMemo(() => {
    const mine = new Set(memberships.map(({ community }) => community.id));
    const all = summariseThreads(conversations, outgoing);
    return {
      current: all.filter(({ communityId }) => mine.has(communityId)),
      past: all.filter(({ communityId }) => !mine.has(communityId)),
    };
  }, [conversations, outgoing, memberships]);
}
