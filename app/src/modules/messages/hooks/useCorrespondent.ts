import type { Conversation, Person } from '@doorstep/contract';
import { useTranslation } from 'react-i18next';
import { useNeighbour } from '~/modules/directory';
import type { Peer } from '../service';

/** The other person, from whatever is known of them before a conversation exists. */
export function useCorrespondent(
  { communityId, userId }: Peer,
  conversation: Conversation | null,
  givenName?: string,
): Person {
  const { t } = useTranslation('messages');
  const listed = useNeighbour(communityId, userId, !conversation).data;
  return (
    conversation?.other ?? {
      id: userId,
      displayName: listed?.displayName ?? givenName ?? t('thread.unnamed'),
      photoUrl: listed?.photoUrl ?? null,
      deleted: false,
    }
  );
}
