import { useMemo, useSyncExternalStore } from 'react';
import type { OutboxItem, OutboxKind } from '../outbox/types';
import { useServices } from '../ServicesProvider';
import { select } from '../util/select';
import { useWatched } from './useWatched';

/** The unsent items of one kind, oldest first. */
export function useOutboxItems<Payload>({
  name,
}: OutboxKind<Payload>): OutboxItem<Payload>[] {
  const { outbox } = useServices();
  const items = useMemo(
    () => select(outbox.items, item => item.kind === name),
    [outbox, name],
  );
  return useWatched(items) as OutboxItem<Payload>[];
}

/** How many of the user's own writes a sign-out would lose. */
export function useUnsentCount(): number {
  const { outbox } = useServices();
  return useSyncExternalStore(
    outbox.items.subscribe,
    () => outbox.items.get().filter(item => !outbox.isQuiet(item)).length,
  );
}
