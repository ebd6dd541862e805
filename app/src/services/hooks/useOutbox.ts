import { useMemo, useSyncExternalStore } from 'react';
import type { OutboxItem } from '../outbox/types';
import { useServices } from '../ServicesProvider';
import type { OutboxKind } from '../types';
import { derive, sameOrNext } from '../util/derive';
import { useWatched } from './useWatched';

/** The unsent items of one kind, oldest first. */
export function useOutboxItems<Payload>(
  kind: OutboxKind<Payload>,
): OutboxItem<Payload>[] {
  const { outbox } = useServices();
  return useWatched(useMemo(() => outbox.itemsOf(kind), [outbox, kind]));
}

/** How many of the user's own writes a sign-out would lose. */
export function useUnsentCount(): number {
  const { outbox } = useServices();
  return useSyncExternalStore(
    outbox.items.subscribe,
    () => outbox.items.get().filter(item => !outbox.isQuiet(item)).length,
  );
}

/** The items of every kind that the server refused, oldest first. */
export function useRefusedItems(): OutboxItem[] {
  const { items } = useServices().outbox;
  return useWatched(
    useMemo(
      () =>
        derive<OutboxItem[]>([items], (previous = []) =>
          sameOrNext(
            previous,
            items.get().filter(item => item.state === 'refused'),
          ),
        ),
      [items],
    ),
  );
}
