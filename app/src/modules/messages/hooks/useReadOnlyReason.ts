import type { Conversation, ReadOnlyReason } from '@doorstep/contract';
import { useIsBlocked, useNeighbour } from '~/modules/directory';
import type { Peer } from '../service';

/** Why nothing can be written to this person, also before a conversation exists. */
export function useReadOnlyReason(
  { communityId, userId }: Peer,
  conversation: Conversation | null,
): ReadOnlyReason | null {
  const isBlocked = useIsBlocked(userId);
  const profile = useNeighbour(communityId, userId, !conversation).data;
  if (conversation?.readOnly) return conversation.readOnly;
  if (isBlocked) return 'person_blocked';
  return !conversation && profile?.unavailable ? 'person_unavailable' : null;
}
