import { communityKey, useDraft } from '~/services';
import type { Peer } from '../service';

export function useThreadDraft({
  communityId,
  userId,
}: Peer): [draft: string, setDraft: (text: string) => void] {
  const [draft, setDraft, clearDraft] = useDraft(
    communityKey(communityId, 'messages', userId),
    '',
  );
  return [draft, text => (text ? setDraft(text) : clearDraft())];
}
