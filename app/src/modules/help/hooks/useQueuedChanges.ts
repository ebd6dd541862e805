import { useMemo } from 'react';
import { useOutboxItems } from '~/services';
import { changeRequest } from '../service/outboxKinds';
import type { RequestChange } from '../types';

/** The changes on their way to the server, oldest first. Screens show them as already made. */
export function useQueuedChanges(): RequestChange[] {
  const items = useOutboxItems(changeRequest);
  return useMemo(
    () =>
      items.filter(item => item.state !== 'refused').map(item => item.payload),
    [items],
  );
}
