import type { QueryKey } from '@tanstack/react-query';
import {
  communityKey,
  useDraft,
  useDraftFile,
  useServices,
  type LocalFile,
} from '~/services';
import type { Peer } from '../service';
import { useWatchedInFront } from './useWatchedInFront';

const keyOf = ({ communityId, userId }: Peer): QueryKey =>
  communityKey(communityId, 'messages', userId);

export function useThreadDraft(
  peer: Peer,
): [draft: string, setDraft: (text: string) => void] {
  const [draft, setDraft, clearDraft] = useDraft(keyOf(peer), '');
  return [draft, text => (text ? setDraft(text) : clearDraft())];
}

/** For the list of conversations, which lies behind the thread while its draft is typed. */
export function useDraftPreview(peer: Peer): string {
  const draft = useWatchedInFront(useServices().drafts.watch(keyOf(peer)));
  return typeof draft === 'string' ? draft.trim() : '';
}

export function useThreadPhoto(
  peer: Peer,
): [photo: LocalFile | null, setPhoto: (photo: LocalFile | null) => void] {
  const [photo = null, setPhoto] = useDraftFile(keyOf(peer));
  return [photo, picked => setPhoto(picked ?? undefined)];
}
