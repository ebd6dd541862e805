import { useMemo } from 'react';
import { useMemberships, useOutboxItems, useWatched } from '~/services';
import { sendMessage } from '../service';
import { summariseThreads, type ThreadSummary } from '../utils/threadSummaries';
import { useMessaging } from './useMessaging';

/** Threads in your communities, and `past` ones in those that you left. */
export function useThreadSummaries(): {
  current: ThreadSummary[];
  past: ThreadSummary[];
} {
  const conversations = useWatched(useMessaging().conversations);
  const outgoing = useOutboxItems(sendMessage);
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
