import { hashKey, type QueryKey } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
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
