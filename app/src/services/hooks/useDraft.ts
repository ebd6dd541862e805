import { hashKey, type QueryKey } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import type { DraftFile } from '../drafts/DraftFiles';
import { useServices } from '../ServicesProvider';
import { useWatched } from './useWatched';

/** Like `useState`, but kept on the device until cleared. The value must be JSON. */
export function useDraft<T>(
  key: QueryKey,
  initial: T,
): [draft: T, setDraft: (value: T) => void, clearDraft: () => void] {
  const { drafts } = useServices();
  const hash = hashKey(key);
  const stableKey = useMemo((): QueryKey => JSON.parse(hash), [hash]);
  const draft = useWatched(drafts.watch(stableKey)) as T | undefined;
  const setDraft = useCallback(
    (value: T | undefined) => drafts.set(stableKey, value),
    [drafts, stableKey],
  );
  const clearDraft = useCallback(() => setDraft(undefined), [setDraft]);
  return [draft === undefined ? initial : draft, setDraft, clearDraft];
}

/** A draft's photo or document: undefined until one is picked or removed, and to clear it. */
export function useDraftFile(
  key: QueryKey,
): [file: DraftFile, setFile: (file: DraftFile) => void] {
  const { drafts } = useServices();
  return [useWatched(drafts.watchFile(key)), file => drafts.setFile(key, file)];
}
