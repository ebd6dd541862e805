import type { QueryKey } from '@tanstack/react-query';
import {
  communityKey,
  useDraft,
  useDraftFile,
  type LocalFile,
} from '~/services';
import type { Peer } from '../service';

const keyOf = ({ communityId, userId }: Peer): QueryKey =>
  communityKey(communityId, 'messages', userId);

export function useThreadDraft(
  peer: Peer,
): [draft: string, setDraft: (text: string) => void] {
  const [draft, setDraft, clearDraft] = useDraft(keyOf(peer), '');
  return [draft, text => (text ? setDraft(text) : clearDraft())];
}

export function useThreadPhoto(
  peer: Peer,
): [photo: LocalFile | null, setPhoto: (photo: LocalFile | null) => void] {
  const [photo = null, setPhoto] = useDraftFile(keyOf(peer));
  return [photo, picked => setPhoto(picked ?? undefined)];
}
